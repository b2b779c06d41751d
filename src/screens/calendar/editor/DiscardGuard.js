import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useFormState } from 'react-hook-form';

import { useLeaveConfirmation } from '../../../components/useLeaveConfirmation.js';

/** Asks before any way of leaving the screen would lose changes, unless isFinishedRef is set. */
export function DiscardGuard({ control, isFinishedRef }) {
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control });
  const { confirmAction, dialog } = useLeaveConfirmation({
    title: 'Discard your changes?',
    message: 'What you have entered has not been saved.',
    leaveLabel: 'Discard',
  });

  usePreventRemove(isDirty, ({ data: { action } }) => {
    if (isFinishedRef.current) {
      navigation.dispatch(action);
    } else {
      confirmAction(action);
    }
  });

  return dialog;
}
