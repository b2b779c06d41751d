import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { Dialog } from '../../components/Dialog.js';
import { IconButton } from '../../components/IconButton.js';
import { useActionRunner, useToast } from '../../utils/hooks/useToast.js';

export function DeleteNoteButton({ session }) {
  const navigation = useNavigation();
  const runAction = useActionRunner();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);

  function requestConfirmation() {
    Keyboard.dismiss();
    setIsConfirming(true);
  }

  async function deleteEntry() {
    setIsConfirming(false);
    if (await runAction(session.remove, 'The entry could not be deleted. Please try again.')) {
      showToast('Entry deleted', { icon: 'trash' });
      navigation.goBack();
    }
  }

  return (
    <>
      <IconButton label="Delete entry" icon="trash-outline" onPress={requestConfirmation} />
      {isConfirming && (
        <Dialog
          title="Delete this entry?"
          message="It will be removed from this phone for good."
          actions={[{ label: 'Delete', variant: 'danger', onPress: deleteEntry }]}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
