import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDependencies } from '../../context/DependenciesContext';
import { useAppDispatch } from '../../redux/hooks';
import { loadCompanionRound } from '../../redux/thunks/companionThunks';

/** Reopens the companion when the app launches during a round. */
export function useCompanionResume(): void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { clock, logError } = useDependencies();

  useEffect(() => {
    dispatch(loadCompanionRound()).then(round => {
      if (round && round.endsAt > clock.getTimestamp()) {
        navigation.navigate('Companion');
      }
    }, logError);
  }, [dispatch, navigation, clock, logError]);
}
