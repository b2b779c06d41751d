import { AppText } from '../../../components/AppText.js';
import { Button } from '../../../components/Button.js';
import { useActionRunner } from '../../../utils/hooks/useActionRunner.js';
import { useServices } from '../../../utils/hooks/useRuntime.js';
import { NotificationsOffNotice } from '../reminders/NotificationsOffNotice.js';
import { useNotificationPermission } from '../reminders/useNotificationPermission.js';
import { StackedCard } from '../StackedCard.js';

function GrantedState() {
  const { openExactAlarmSettings } = useServices().notifications;
  const runAction = useActionRunner();
  return (
    <>
      <AppText preset="label" color="success">
        Notifications are on
      </AppText>
      <AppText preset="caption" color="textSecondary">
        Tap the bell beside an event to be reminded of it.
        {openExactAlarmSettings &&
          ' Android may deliver a reminder late unless Runestead is allowed under “Alarms & reminders”.'}
      </AppText>
      {openExactAlarmSettings && (
        <Button
          label="Alarms & reminders"
          variant="secondary"
          onPress={() => runAction(openExactAlarmSettings, 'That setting could not be opened.')}
        />
      )}
    </>
  );
}

function UndeterminedState({ onRequest }) {
  return (
    <>
      <AppText preset="label">Notifications are not on yet</AppText>
      <AppText preset="caption" color="textSecondary">
        Reminders are set on this phone and need no connection.
      </AppText>
      <Button label="Allow notifications" icon="notifications-outline" onPress={onRequest} />
    </>
  );
}

export function PermissionCard() {
  const { isGranted, isDenied, requestPermission } = useNotificationPermission();
  return (
    <StackedCard>
      {isGranted && <GrantedState />}
      {isDenied && <NotificationsOffNotice />}
      {!isGranted && !isDenied && <UndeterminedState onRequest={requestPermission} />}
    </StackedCard>
  );
}
