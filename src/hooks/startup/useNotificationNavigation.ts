import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDependencies } from '../../context/DependenciesContext';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectIsOnboarded } from '../../redux/selectors';
import { loadCompanionRound } from '../../redux/thunks/companionThunks';
import type { NotificationKind } from '../../services/notifications/NotificationScheduler';

/** Opens the screen of a tapped notification, from a cold start too. */
export function useNotificationNavigation(): void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { notificationScheduler, logError } = useDependencies();
  const isOnboarded = useAppSelector(selectIsOnboarded);

  useEffect(() => {
    async function openScreen(kind: NotificationKind): Promise<void> {
      const hasRound =
        kind === 'companion' && (await dispatch(loadCompanionRound())) !== null;
      navigation.navigate(hasRound ? 'Companion' : 'Home', undefined, {
        pop: true,
      });
    }

    return isOnboarded
      ? notificationScheduler.onPress(kind => openScreen(kind).catch(logError))
      : undefined;
  }, [dispatch, navigation, notificationScheduler, isOnboarded, logError]);
}
