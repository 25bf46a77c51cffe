import { Button } from '../Button/Button';
import { Dialog } from '../Dialog/Dialog';

interface DiscardDialogProps {
  onKeepEditing: () => void;
  onDiscard: () => void;
}

export function DiscardDialog({
  onKeepEditing,
  onDiscard,
}: DiscardDialogProps) {
  return (
    <Dialog
      title="Leave without saving?"
      message="Your changes here aren’t saved yet."
      onClose={onKeepEditing}
      actions={
        <>
          <Button label="Keep editing" onPress={onKeepEditing} />
          <Button
            label="Discard changes"
            variant="danger"
            onPress={onDiscard}
          />
        </>
      }
    />
  );
}
