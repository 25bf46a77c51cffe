import { useFocusEffect, useNavigation } from '@react-navigation/native';
import SettingsIcon from 'lucide-react-native/icons/settings';
import { useCallback, useState } from 'react';
import { IconButton } from '../../../components/IconButton/IconButton';
import { ScreenHeader } from '../../../components/ScreenHeader/ScreenHeader';
import { useDependencies } from '../../../context/DependenciesContext';
import type { Timestamp } from '../../../domain/dates/localDate';
import { useForegroundListener } from '../../../hooks/useForegroundListener';

function getGreeting(timestamp: Timestamp): string {
  const hour = new Date(timestamp).getHours();
  if (hour >= 5 && hour < 12) {
    return 'Good morning';
  }
  return hour >= 12 && hour < 18 ? 'Good afternoon' : 'Good evening';
}

export function HomeHeader() {
  const navigation = useNavigation();
  const { clock } = useDependencies();
  const [greeting, setGreeting] = useState(() =>
    getGreeting(clock.getTimestamp()),
  );
  const updateGreeting = useCallback(
    () => setGreeting(getGreeting(clock.getTimestamp())),
    [clock],
  );
  useFocusEffect(updateGreeting);
  useForegroundListener(updateGreeting);

  return (
    <ScreenHeader
      label={greeting}
      title="One thing at a time"
      navigationButton="none"
      trailing={
        <IconButton
          icon={SettingsIcon}
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      }
    />
  );
}
