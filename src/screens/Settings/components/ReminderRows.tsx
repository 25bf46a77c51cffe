import BellIcon from 'lucide-react-native/icons/bell';
import BellOffIcon from 'lucide-react-native/icons/bell-off';
import ClockIcon from 'lucide-react-native/icons/clock';
import { useCallback, useState } from 'react';
import { ListRow } from '../../../components/ListRow/ListRow';
import { SwitchRow } from '../../../components/SwitchRow/SwitchRow';
import { useDependencies } from '../../../context/DependenciesContext';
import { useAsyncHandler } from '../../../hooks/useAsyncHandler';
import { useDateTimePicker } from '../../../hooks/useDateTimePicker';
import { useForegroundEffect } from '../../../hooks/useForegroundListener';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import { selectSettings } from '../../../redux/selectors';
import { updateSettings } from '../../../redux/thunks/preferenceThunks';

const DEFAULT_REMINDER_TIME = '09:00';

export function ReminderRows() {
  const dispatch = useAppDispatch();
  const { notificationScheduler, permissionService, logError } =
    useDependencies();
  const { reminderTime } = useAppSelector(selectSettings);
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);
  const saveTime = useAsyncHandler((time: string | null) =>
    dispatch(updateSettings({ reminderTime: time })),
  );
  const openPhoneSettings = useAsyncHandler(() =>
    permissionService.openSettings(),
  );
  const { openPicker, picker } = useDateTimePicker({
    title: 'Remind me at',
    mode: 'time',
    initialValue: reminderTime ?? DEFAULT_REMINDER_TIME,
    onConfirm: saveTime,
  });

  const enableReminder = useAsyncHandler(async () => {
    const isGranted = await notificationScheduler.requestPermission();
    setIsPermissionDenied(!isGranted);
    if (isGranted) {
      await saveTime(DEFAULT_REMINDER_TIME);
    }
  });

  // The permission can change in the phone's settings at any time.
  const needsPermission = reminderTime !== null || isPermissionDenied;
  const checkPermission = useCallback(() => {
    if (needsPermission) {
      notificationScheduler
        .hasPermission()
        .then(isGranted => setIsPermissionDenied(!isGranted), logError);
    }
  }, [needsPermission, notificationScheduler, logError]);
  useForegroundEffect(checkPermission);

  return (
    <>
      <SwitchRow
        icon={BellIcon}
        title="Daily reminder"
        subtitle="Silent once you’ve done something or called it a day"
        isOn={reminderTime !== null}
        onChange={isOn => (isOn ? enableReminder() : saveTime(null))}
      />
      {reminderTime !== null && (
        <ListRow
          icon={ClockIcon}
          title="Remind me at"
          value={reminderTime}
          onPress={openPicker}
        />
      )}
      {isPermissionDenied && (
        <ListRow
          icon={BellOffIcon}
          tint="peach"
          title="Notifications are off"
          subtitle="Allow them in your phone’s settings"
          onPress={openPhoneSettings}
        />
      )}
      {picker}
    </>
  );
}
