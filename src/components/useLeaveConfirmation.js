import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Dialog } from './Dialog.js';

/**
 * Returns { confirmAction, dialog }. confirmAction(navigationAction) opens the dialog, and confirming
 * it calls onLeave and dispatches the action. The caller renders dialog.
 */
export function useLeaveConfirmation({
  leaveLabel,
  onLeave,
  closeLabel = 'Keep editing',
  ...dialogProps
}) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  function leaveScreen() {
    onLeave?.();
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  const dialog = blockedAction && (
    <Dialog
      {...dialogProps}
      actions={[{ label: leaveLabel, variant: 'danger', onPress: leaveScreen }]}
      closeLabel={closeLabel}
      onClose={() => setBlockedAction(null)}
    />
  );
  return { confirmAction: setBlockedAction, dialog };
}
