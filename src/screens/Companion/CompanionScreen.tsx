import { useEffect } from 'react';
import { QueryStatus } from '../../components/QueryStatus/QueryStatus';
import { Screen } from '../../components/Screen/Screen';
import { ScreenScrollView } from '../../components/Screen/ScreenScrollView';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useErrorHandler } from '../../hooks/useErrorHandler';
import { useQuery } from '../../hooks/useQuery';
import type { ScreenPropsOf } from '../../navigation/routes';
import { useAppDispatch } from '../../redux/hooks';
import {
  loadCompanionRound,
  stopCompanionRound,
} from '../../redux/thunks/companionThunks';
import { RoundView } from './components/RoundView';

export function CompanionScreen({ navigation }: ScreenPropsOf<'Companion'>) {
  const dispatch = useAppDispatch();
  const handleError = useErrorHandler();
  const closeScreen = useCloseScreen();
  const query = useQuery(loadCompanionRound);
  const round = query.data;

  // Every way of leaving the screen stops the round.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        dispatch(stopCompanionRound()).catch(handleError);
      }),
    [navigation, dispatch, handleError],
  );

  useEffect(() => {
    if (round === null) {
      closeScreen();
    }
  }, [round, closeScreen]);

  return round ? (
    <RoundView key={round.endsAt} {...round} />
  ) : (
    <Screen header={<ScreenHeader navigationButton="close" />}>
      <ScreenScrollView>
        <QueryStatus {...query} />
      </ScreenScrollView>
    </Screen>
  );
}
