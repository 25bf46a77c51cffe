import PlusIcon from 'lucide-react-native/icons/plus';
import SunriseIcon from 'lucide-react-native/icons/sunrise';
import { useState } from 'react';
import { View } from 'react-native';
import { AppIcon } from '../../../components/AppIcon/AppIcon';
import { BottomSheet } from '../../../components/BottomSheet/BottomSheet';
import { Button } from '../../../components/Button/Button';
import { EmptyState } from '../../../components/EmptyState/EmptyState';
import { ListRow } from '../../../components/ListRow/ListRow';
import { RowGroup } from '../../../components/RowGroup/RowGroup';
import { Screen } from '../../../components/Screen/Screen';
import { ScreenScrollView } from '../../../components/Screen/ScreenScrollView';
import { ScreenHeader } from '../../../components/ScreenHeader/ScreenHeader';
import { getTaskTypeAppearance } from '../../../components/TaskTypeChip/taskTypeAppearance';
import type { Task } from '../../../domain/tasks/task';
import { formatCount } from '../../../domain/text/text';
import { useAsyncHandler } from '../../../hooks/useAsyncHandler';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import {
  selectDoneTodayCount,
  selectTomorrowTasks,
} from '../../../redux/selectors';
import { moveTasks } from '../../../redux/thunks/taskThunks';

export function DayCompleteView({
  onEndSession,
}: {
  onEndSession: () => void;
}) {
  const dispatch = useAppDispatch();
  const hasDoneTasks = useAppSelector(selectDoneTodayCount) > 0;
  const tomorrowTasks = useAppSelector(selectTomorrowTasks);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const moveToToday = useAsyncHandler((task: Task) =>
    dispatch(moveTasks([task.id], 'today')),
  );

  return (
    <Screen
      header={<ScreenHeader navigationButton="close" />}
      footer={<Button label="Rest for today" onPress={onEndSession} />}
    >
      <ScreenScrollView>
        {hasDoneTasks ? (
          <EmptyState
            pose="dogRest"
            title="Today is complete"
            message={'That was enough.\nCome and rest with me.'}
          />
        ) : (
          <EmptyState
            pose="dogRest"
            title="Nothing for today"
            message={'It’s quiet here.\nCome and rest with me.'}
          />
        )}
        {tomorrowTasks.length > 0 && (
          <RowGroup>
            <ListRow
              icon={SunriseIcon}
              tint="peach"
              title={`See Tomorrow’s ${formatCount(
                tomorrowTasks.length,
                'thing',
              )}`}
              subtitle="Only if you feel like it"
              onPress={() => setIsSheetOpen(true)}
            />
          </RowGroup>
        )}
      </ScreenScrollView>
      {isSheetOpen && (
        <BottomSheet
          label="Only if you feel like it"
          title="Bring one to Today"
          onClose={() => setIsSheetOpen(false)}
        >
          <View>
            {tomorrowTasks.map(task => (
              <ListRow
                key={task.id}
                title={task.title}
                {...getTaskTypeAppearance(task.typeId)}
                trailing={<AppIcon icon={PlusIcon} color="primary" />}
                onPress={() => moveToToday(task)}
              />
            ))}
          </View>
        </BottomSheet>
      )}
    </Screen>
  );
}
