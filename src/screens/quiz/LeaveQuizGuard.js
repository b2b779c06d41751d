import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { Dialog } from '../../components/Dialog.js';

/** While mounted, it asks before the header, a gesture or Android's back button leaves the screen. */
export function LeaveQuizGuard() {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(true, ({ data }) => setBlockedAction(data.action));

  function leaveQuiz() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  return (
    blockedAction && (
      <Dialog
        title="Leave the quiz?"
        message="Your answers so far will not be kept."
        actions={[{ label: 'Leave quiz', variant: 'danger', onPress: leaveQuiz }]}
        closeLabel="Keep playing"
        onClose={() => setBlockedAction(null)}
      />
    )
  );
}
