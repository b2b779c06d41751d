import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { BindRuneEditor } from './BindRuneEditor.js';
import { Dialog } from '../../../components/Dialog.js';
import { Screen, ScreenScrollView } from '../../../components/Screen.js';
import { formatRuneNames } from '../../../utils/runes/bindRuneLayers.js';

/** Going back calls onClose instead of removing the screen, after a confirmation if there are changes. */
export function BindRuneEditView({ bindRune, onClose }) {
  // An empty name makes resolveBindRuneName derive it from layers again.
  const name = bindRune.name === formatRuneNames(bindRune.layers) ? '' : bindRune.name;
  const form = useForm({ defaultValues: { ...bindRune, name } });
  const [isConfirming, setIsConfirming] = useState(false);

  usePreventRemove(true, () => {
    const draft = form.getValues();
    if (draft.name === name && JSON.stringify(draft.layers) === JSON.stringify(bindRune.layers)) {
      onClose();
    } else {
      setIsConfirming(true);
    }
  });

  return (
    <Screen title="Edit bind rune">
      <ScreenScrollView hasInputs>
        <BindRuneEditor form={form} onSaved={onClose} />
      </ScreenScrollView>
      {isConfirming && (
        <Dialog
          title="Discard your changes?"
          message="The bind rune will stay as it was last saved."
          actions={[{ label: 'Discard', variant: 'danger', onPress: onClose }]}
          closeLabel="Keep editing"
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
