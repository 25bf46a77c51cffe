import { Button } from '../Button/Button';
import { Dialog } from '../Dialog/Dialog';

interface ConfirmDialogProps {
  title: string;
  message: string;
  cancelLabel: string;
  confirmLabel: string;
  onCancel: () => void;
  onConfirm: () => void;
}

/** Confirms a destructive action. Cancelling is the primary button. */
export function ConfirmDialog({
  title,
  message,
  cancelLabel,
  confirmLabel,
  onCancel,
  onConfirm,
}: ConfirmDialogProps) {
  return (
    <Dialog
      title={title}
      message={message}
      onClose={onCancel}
      actions={
        <>
          <Button label={cancelLabel} onPress={onCancel} />
          <Button label={confirmLabel} variant="danger" onPress={onConfirm} />
        </>
      }
    />
  );
}
