import PlusIcon from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { Button } from '../../components/Button/Button';
import { CharacterMessage } from '../../components/CharacterMessage/CharacterMessage';
import { ListRow } from '../../components/ListRow/ListRow';
import { RowGroup } from '../../components/RowGroup/RowGroup';
import { Screen } from '../../components/Screen/Screen';
import { ScreenScrollView } from '../../components/Screen/ScreenScrollView';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';
import { getTaskTypeAppearance } from '../../components/TaskTypeChip/taskTypeAppearance';
import { useAppSelector } from '../../redux/hooks';
import { selectTaskTypes } from '../../redux/selectors';
import { CustomTypeRow } from './components/CustomTypeRow';
import { TypeNameSheet } from './components/TypeNameSheet';

export function TaskTypesScreen() {
  const taskTypes = useAppSelector(selectTaskTypes);
  const [isAdding, setIsAdding] = useState(false);

  return (
    <Screen
      header={<ScreenHeader title="Task types" />}
      footer={
        <Button
          label="Add a type"
          icon={PlusIcon}
          onPress={() => setIsAdding(true)}
        />
      }
    >
      <ScreenScrollView>
        <CharacterMessage
          pose="catWrite"
          message="Give a task one of your own types, and I’ll remember it next time."
        />
        <RowGroup>
          {taskTypes.map(taskType =>
            taskType.isDefault ? (
              <ListRow
                key={taskType.id}
                title={taskType.name}
                {...getTaskTypeAppearance(taskType.id)}
              />
            ) : (
              <CustomTypeRow key={taskType.id} taskType={taskType} />
            ),
          )}
        </RowGroup>
      </ScreenScrollView>
      {isAdding && <TypeNameSheet onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
