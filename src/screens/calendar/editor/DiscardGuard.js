import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { Dialog } from '../../../components/Dialog.js';

/** Asks before any way of leaving the screen would lose changes, unless isFinishedRef is set. */
export function DiscardGuard({ control, isFinishedRef }) {
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control });
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(isDirty, ({ data: { action } }) => {
    if (isFinishedRef.current) {
      navigation.dispatch(action);
    } else {
      Keyboard.dismiss();
      setBlockedAction(action);
    }
  });

  function discardChanges() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  return (
    blockedAction && (
      <Dialog
        title="Discard your changes?"
        message="What you have entered has not been saved."
        actions={[{ label: 'Discard', variant: 'danger', onPress: discardChanges }]}
        closeLabel="Keep editing"
        onClose={() => setBlockedAction(null)}
      />
    )
  );
}
