import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useLeaveConfirmation } from '../../components/useLeaveConfirmation.js';

/** Delays leaving the editor until the pending text is stored, and asks the user if that fails. */
export function UnsavedChangesGuard({ session }) {
  const navigation = useNavigation();
  const { confirmAction, dialog } = useLeaveConfirmation({
    title: 'Your changes are not saved',
    message:
      'Stay to try again or to copy your text. If you leave now, the latest changes will be lost.',
    leaveLabel: 'Leave without saving',
    onLeave: () => session.discardPendingValue(),
  });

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
        confirmAction(event.data.action);
      }
    });
  }, [confirmAction, navigation, session]);

  return dialog;
}
