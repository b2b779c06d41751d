import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Dialog } from '../../../components/Dialog.js';
import { IconButton } from '../../../components/IconButton.js';
import { deleteBindRune } from '../../../utils/database/bindRuneRepository.js';
import { useRuntime } from '../../../utils/hooks/useRuntime.js';
import { useActionRunner, useToast } from '../../../utils/hooks/useToast.js';

export function DeleteButton({ bindRune }) {
  const navigation = useNavigation();
  const { userDatabase } = useRuntime();
  const runAction = useActionRunner();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion() {
    setIsConfirming(false);
    return runAction(async () => {
      await deleteBindRune(userDatabase, bindRune.id);
      navigation.goBack();
      showToast('Bind rune deleted');
    }, 'The bind rune could not be deleted. Please try again.');
  }

  return (
    <>
      <IconButton
        label="Delete bind rune"
        icon="trash-outline"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          title="Delete this bind rune?"
          message={`“${bindRune.name}” will be removed for good.`}
          actions={[{ label: 'Delete', variant: 'danger', onPress: confirmDeletion }]}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
