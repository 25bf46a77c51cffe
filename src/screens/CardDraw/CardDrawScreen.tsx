import { CharmEarnedView } from './components/CharmEarnedView';
import { DayCompleteView } from './components/DayCompleteView';
import { FaceDownView } from './components/FaceDownView';
import { FaceUpView } from './components/FaceUpView';
import { useCardDraw } from './useCardDraw';

export function CardDrawScreen() {
  const {
    view,
    turnCard,
    completeDrawnTask,
    undoCompletion,
    drawAnotherTask,
    endSession,
  } = useCardDraw();

  switch (view.kind) {
    case 'faceDown':
      return <FaceDownView onTurn={turnCard} />;
    case 'faceUp':
      return (
        <FaceUpView
          key={view.task.id}
          task={view.task}
          entrance={view.entrance}
          onDone={completeDrawnTask}
          onDrawAnother={drawAnotherTask}
          onEndSession={endSession}
        />
      );
    case 'charmEarned':
      return <CharmEarnedView charm={view.charm} onUndo={undoCompletion} />;
    case 'dayComplete':
      return <DayCompleteView onEndSession={endSession} />;
  }
}
