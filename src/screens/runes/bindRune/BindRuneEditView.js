import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { Dialog } from '../../../components/Dialog.js';
import { Screen, ScreenScrollView } from '../../../components/Screen.js';
import { formatRuneNames } from '../../../utils/runes/bindRuneLayers.js';
import { BindRuneEditor } from './BindRuneEditor.js';

/** Going back calls onClose in place of leaving the screen, after a question if there are changes. */
export function BindRuneEditView({ bindRune, onClose }) {
  // A bind rune that is named after its runes goes on following them.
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
