import { Button } from '../../../components/Button/Button';
import { Dialog } from '../../../components/Dialog/Dialog';
import type { Task } from '../../../domain/tasks/task';
import { useMoveTasks } from '../../../hooks/useMoveTasks';

interface DeferralDialogProps {
  task: Task;
  onDecline: () => void;
}

export function DeferralDialog({ task, onDecline }: DeferralDialogProps) {
  const handleMove = useMoveTasks();

  return (
    <Dialog
      character="tanukiIdle"
      title="Maybe it’s not for today"
      message={`That’s fine. Shall I keep “${task.title}” for another day?`}
      onClose={onDecline}
      actions={
        <>
          <Button
            label="Tomorrow"
            variant="tonal"
            onPress={() => handleMove([task.id], 'tomorrow')}
          />
          <Button
            label="Set aside"
            variant="tonal"
            onPress={() => handleMove([task.id], 'later')}
          />
          <Button label="Keep it in Today" variant="text" onPress={onDecline} />
        </>
      }
    />
  );
}
