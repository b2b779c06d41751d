import { useNavigation } from '@react-navigation/native';

import { DeleteButton } from '../../../components/DeleteButton.js';
import { deleteBindRune } from '../../../utils/database/bindRuneRepository.js';
import { useActionRunner } from '../../../utils/hooks/useActionRunner.js';
import { useRuntime } from '../../../utils/hooks/useRuntime.js';
import { useToast } from '../../../utils/hooks/useToast.js';

export function DeleteBindRuneButton({ bindRune }) {
  const navigation = useNavigation();
  const { userDatabase } = useRuntime();
  const runAction = useActionRunner();
  const showToast = useToast();

  async function deleteAndLeave() {
    await deleteBindRune(userDatabase, bindRune.id);
    navigation.goBack();
    showToast('Bind rune deleted');
  }

  return (
    <DeleteButton
      noun="bind rune"
      message={`“${bindRune.name}” will be removed for good.`}
      onDelete={() =>
        runAction(deleteAndLeave, 'The bind rune could not be deleted. Please try again.')
      }
    />
  );
}
