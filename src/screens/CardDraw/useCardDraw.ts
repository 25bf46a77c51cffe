import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useState } from 'react';
import { useToast } from '../../context/ToastContext';
import type { Charm } from '../../domain/charms/charm';
import type { Task } from '../../domain/tasks/task';
import { useAsyncHandler, useSubmitHandler } from '../../hooks/useAsyncHandler';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectTodayTasks } from '../../redux/selectors';
import { drawTask, endCardSession } from '../../redux/thunks/cardThunks';
import { completeTask, reopenTask } from '../../redux/thunks/taskThunks';

export type CardEntrance = 'turn' | 'slide';

type CardDrawView =
  | { kind: 'faceDown' }
  | { kind: 'faceUp'; task: Task; entrance: CardEntrance }
  | { kind: 'charmEarned'; charm: Charm }
  | { kind: 'dayComplete' };

interface CardDraw {
  view: CardDrawView;
  turnCard: () => void;
  completeDrawnTask: (task: Task) => void;
  undoCompletion: (charm: Charm) => void;
  drawAnotherTask: () => void;
  endSession: () => void;
}

export function useCardDraw(): CardDraw {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const todayTasks = useAppSelector(selectTodayTasks);
  const [drawnTask, setDrawnTask] = useState(() => dispatch(drawTask()));
  // null while the card is face down.
  const [entrance, setEntrance] = useState<CardEntrance | null>(null);
  const [isCompleting, setIsCompleting] = useState(false);
  const [charm, setCharm] = useState<Charm | null>(null);

  // Draw again when the task leaves Today, or when an empty Today gets a task.
  const isDrawStale = drawnTask
    ? todayTasks.every(({ id }) => id !== drawnTask.id)
    : todayTasks.length > 0;
  useLayoutEffect(() => {
    if (isDrawStale && !isCompleting && !charm) {
      setDrawnTask(dispatch(drawTask()));
    }
  }, [dispatch, isDrawStale, isCompleting, charm]);

  const completeDrawnTask = useAsyncHandler(async (task: Task) => {
    setIsCompleting(true);
    try {
      setCharm(await dispatch(completeTask(task.id)));
    } finally {
      setIsCompleting(false);
    }
  });

  const undoCompletion = useAsyncHandler(async ({ taskId }: Charm) => {
    await dispatch(reopenTask(taskId));
    setCharm(null);
  });

  function drawAnotherTask(): void {
    if (todayTasks.length === 1) {
      showToast({
        message: 'This is the only one for today. Resting is fine too.',
      });
      return;
    }
    setDrawnTask(dispatch(drawTask()));
    setEntrance('slide');
  }

  const endSession = useSubmitHandler(async () => {
    await dispatch(endCardSession());
    navigation.goBack();
  });

  function getView(): CardDrawView {
    if (charm) {
      return { kind: 'charmEarned', charm };
    }
    if (!drawnTask) {
      return { kind: 'dayComplete' };
    }
    return entrance
      ? { kind: 'faceUp', task: drawnTask, entrance }
      : { kind: 'faceDown' };
  }

  return {
    view: getView(),
    turnCard: () => setEntrance('turn'),
    completeDrawnTask,
    undoCompletion,
    drawAnotherTask,
    endSession,
  };
}
