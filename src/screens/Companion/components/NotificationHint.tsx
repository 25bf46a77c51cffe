import { View } from 'react-native';
import { AppText } from '../../../components/AppText/AppText';
import { Button } from '../../../components/Button/Button';
import { useDependencies } from '../../../context/DependenciesContext';
import { useAsyncHandler } from '../../../hooks/useAsyncHandler';
import type { RoundNotificationStatus } from '../../../redux/thunks/companionThunks';

const MESSAGES = {
  exact:
    'I’ll watch the time. If you leave the app, I’ll tell you when it’s up.',
  inexact:
    'I’ll watch the time. If you leave the app, your phone may let me tell you a little late.',
  denied:
    'I’ll watch the time here. Notifications are off, so I can’t tell you outside the app.',
};

/** `status` is null until the notification is scheduled, and after scheduling failed. */
export function NotificationHint({
  status,
}: {
  status: RoundNotificationStatus | null;
}) {
  const { notificationScheduler, permissionService } = useDependencies();
  const openAlarmSettings = useAsyncHandler(() =>
    notificationScheduler.openExactAlarmSettings(),
  );
  const openPhoneSettings = useAsyncHandler(() =>
    permissionService.openSettings(),
  );

  return (
    <View>
      <AppText color="textSecondary" align="center">
        {status ? MESSAGES[status] : 'I’ll watch the time here.'}
      </AppText>
      {status === 'inexact' && (
        <Button
          label="Allow on-time alerts"
          variant="text"
          isCompact
          onPress={openAlarmSettings}
        />
      )}
      {status === 'denied' && (
        <Button
          label="Open phone settings"
          variant="text"
          isCompact
          onPress={openPhoneSettings}
        />
      )}
    </View>
  );
}
