import { useNavigation } from '@react-navigation/native';

import { DeleteButton } from '../../components/DeleteButton.js';
import { useActionRunner } from '../../utils/hooks/useActionRunner.js';
import { useToast } from '../../utils/hooks/useToast.js';

export function DeleteNoteButton({ session }) {
  const navigation = useNavigation();
  const runAction = useActionRunner();
  const showToast = useToast();

  async function deleteEntry() {
    if (await runAction(session.remove, 'The entry could not be deleted. Please try again.')) {
      showToast('Entry deleted', { icon: 'trash' });
      navigation.goBack();
    }
  }

  return (
    <DeleteButton
      noun="entry"
      message="It will be removed from this phone for good."
      onDelete={deleteEntry}
    />
  );
}
