import PlusIcon from 'lucide-react-native/icons/plus';
import { FlatList } from 'react-native';
import { Button } from '../../components/Button/Button';
import { CharacterMessage } from '../../components/CharacterMessage/CharacterMessage';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { Screen } from '../../components/Screen/Screen';
import { SCREEN_LIST_PROPS } from '../../components/Screen/screenListProps';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';
import type { ScreenPropsOf } from '../../navigation/routes';
import { useAppSelector } from '../../redux/hooks';
import { selectRecurrings } from '../../redux/selectors';
import { RecurringCard } from './components/RecurringCard';

export function RecurringsScreen({ navigation }: ScreenPropsOf<'Recurrings'>) {
  const recurrings = useAppSelector(selectRecurrings);

  return (
    <Screen
      header={<ScreenHeader title="Recurring errands" />}
      footer={
        <Button
          label="Add an errand"
          icon={PlusIcon}
          onPress={() => navigation.navigate('RecurringEditor', {})}
        />
      }
    >
      <FlatList
        {...SCREEN_LIST_PROPS}
        data={recurrings}
        renderItem={({ item }) => <RecurringCard recurring={item} />}
        ListHeaderComponent={
          recurrings.length > 0 ? (
            <CharacterMessage
              pose="dogIdle"
              message="I’ll bring these on their days. Skipping one is fine."
            />
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            pose="dogIdle"
            title="Nothing repeats yet"
            message="Add an errand that comes round each week, and I’ll bring it on its days."
          />
        }
      />
    </Screen>
  );
}
