import { usePreventRemove } from '@react-navigation/native';

import { useLeaveConfirmation } from '../../components/useLeaveConfirmation.js';

/** While mounted, it asks before the header, a gesture or Android's back button leaves the screen. */
export function LeaveQuizGuard() {
  const { confirmAction, dialog } = useLeaveConfirmation({
    title: 'Leave the quiz?',
    message: 'Your answers so far will not be kept.',
    leaveLabel: 'Leave quiz',
    closeLabel: 'Keep playing',
  });
  usePreventRemove(true, ({ data }) => confirmAction(data.action));
  return dialog;
}
