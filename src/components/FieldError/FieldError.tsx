import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Notice } from '../Notice/Notice';

/** Renders nothing without a message. */
export function FieldError({
  message,
}: {
  message: string | null | undefined;
}) {
  useAnnouncement(message);

  return message ? (
    <Notice icon={CircleAlertIcon} color="peachText" message={message} />
  ) : null;
}
