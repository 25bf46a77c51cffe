import GiftIcon from 'lucide-react-native/icons/gift';
import { useCallback } from 'react';
import { Button } from '../../components/Button/Button';
import { Notice } from '../../components/Notice/Notice';
import { QueryStatus } from '../../components/QueryStatus/QueryStatus';
import { Screen } from '../../components/Screen/Screen';
import { ScreenScrollView } from '../../components/Screen/ScreenScrollView';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';
import { formatWeekRange } from '../../domain/dates/formatDate';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useQuery } from '../../hooks/useQuery';
import type { ScreenPropsOf } from '../../navigation/routes';
import { useAppSelector } from '../../redux/hooks';
import { selectToday } from '../../redux/selectors';
import { loadLetter } from '../../redux/thunks/letterThunks';
import { LetterCard } from './components/LetterCard';

export function LetterScreen({ route }: ScreenPropsOf<'Letter'>) {
  const { weekStart, isFreeLetter } = route.params;
  const closeScreen = useCloseScreen();
  const today = useAppSelector(selectToday);
  const query = useQuery(useCallback(() => loadLetter(weekStart), [weekStart]));

  return (
    <Screen
      header={
        <ScreenHeader
          label={formatWeekRange(weekStart, today)}
          title="A letter for you"
        />
      }
      footer={<Button label="Thank you" onPress={closeScreen} />}
    >
      <ScreenScrollView>
        {query.data ? (
          <LetterCard {...query.data} />
        ) : (
          <QueryStatus {...query} />
        )}
        {isFreeLetter && (
          <Notice
            icon={GiftIcon}
            message="Your first letter is free. More come with Plus."
            isCentered
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
