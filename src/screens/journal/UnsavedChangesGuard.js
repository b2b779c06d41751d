import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { Dialog } from '../../components/Dialog.js';

/** Delays leaving the editor until the pending text is stored, and asks the user if that fails. */
export function UnsavedChangesGuard({ session }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  useEffect(() => {
    let isLeaving = false;
    return navigation.addListener('beforeRemove', async (event) => {
      if (!session.hasPendingValue()) {
        return;
      }
      event.preventDefault();
      // A second tap on Back during the write must not close the screen below too.
      if (isLeaving) {
        return;
      }
      isLeaving = true;
      const isStored = await session.flush();
      isLeaving = false;
      if (isStored) {
        navigation.dispatch(event.data.action);
      } else {
        setBlockedAction(event.data.action);
      }
    });
  }, [navigation, session]);

  function leaveWithoutSaving() {
    session.discardPendingValue();
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  return (
    blockedAction && (
      <Dialog
        title="Your changes are not saved"
        message="Stay to try again or to copy your text. If you leave now, the latest changes will be lost."
        actions={[
          { label: 'Leave without saving', variant: 'danger', onPress: leaveWithoutSaving },
        ]}
        closeLabel="Keep editing"
        onClose={() => setBlockedAction(null)}
      />
    )
  );
}
