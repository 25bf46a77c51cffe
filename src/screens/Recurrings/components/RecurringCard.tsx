import { useNavigation } from '@react-navigation/native';
import PauseIcon from 'lucide-react-native/icons/pause';
import PencilIcon from 'lucide-react-native/icons/pencil';
import PlayIcon from 'lucide-react-native/icons/play';
import Trash2Icon from 'lucide-react-native/icons/trash-2';
import type { SheetAction } from '../../../components/ActionSheet/ActionSheet';
import { MoreMenu } from '../../../components/MoreMenu/MoreMenu';
import { SurfaceCard } from '../../../components/SurfaceCard/SurfaceCard';
import { TaskRow } from '../../../components/TaskRow/TaskRow';
import { WeekdayPicker } from '../../../components/WeekdayPicker/WeekdayPicker';
import { useToast } from '../../../context/ToastContext';
import type { Weekday } from '../../../domain/dates/localDate';
import { formatWeekdays } from '../../../domain/dates/weekdayNames';
import type { Recurring } from '../../../domain/recurring/recurring';
import { useAsyncHandler } from '../../../hooks/useAsyncHandler';
import { useAppDispatch } from '../../../redux/hooks';
import {
  changeRecurringSchedule,
  deleteRecurring,
  revertRecurringDeletion,
} from '../../../redux/thunks/recurringThunks';
import { recurringsStyles } from '../RecurringsScreen.styles';

export function RecurringCard({ recurring }: { recurring: Recurring }) {
  const { id, title, typeId, weekdays, active } = recurring;
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { showToast } = useToast();

  const toggleActive = useAsyncHandler(() =>
    dispatch(changeRecurringSchedule(id, { active: !active })),
  );
  const changeWeekdays = useAsyncHandler(async (nextWeekdays: Weekday[]) => {
    if (nextWeekdays.length === 0) {
      showToast({
        message: 'Keep at least one day. You can pause it from its menu.',
      });
    } else {
      await dispatch(changeRecurringSchedule(id, { weekdays: nextWeekdays }));
    }
  });
  const handleDelete = useAsyncHandler(async () => {
    const deletedRecurring = await dispatch(deleteRecurring(recurring));
    showToast({
      message: 'Deleted. Its tasks and charms stay.',
      onUndo: () => dispatch(revertRecurringDeletion(deletedRecurring)),
    });
  });

  const actions: SheetAction[] = [
    {
      title: 'Edit',
      icon: PencilIcon,
      onPress: () =>
        navigation.navigate('RecurringEditor', { recurringId: id }),
    },
    {
      title: active ? 'Pause' : 'Resume',
      icon: active ? PauseIcon : PlayIcon,
      onPress: toggleActive,
    },
    {
      title: 'Delete',
      icon: Trash2Icon,
      isDestructive: true,
      onPress: handleDelete,
    },
  ];

  return (
    <SurfaceCard style={recurringsStyles.card}>
      <TaskRow
        title={title}
        typeId={typeId}
        details={active ? formatWeekdays(weekdays) : 'Paused'}
        trailing={<MoreMenu title={title} actions={actions} />}
      />
      <WeekdayPicker weekdays={weekdays} onChange={changeWeekdays} />
    </SurfaceCard>
  );
}
