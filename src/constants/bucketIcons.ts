import type { LucideIcon } from 'lucide-react-native';
import InboxIcon from 'lucide-react-native/icons/inbox';
import SunIcon from 'lucide-react-native/icons/sun';
import SunriseIcon from 'lucide-react-native/icons/sunrise';
import type { Bucket } from '../domain/tasks/task';

export const BUCKET_ICONS: Record<Bucket, LucideIcon> = {
  today: SunIcon,
  tomorrow: SunriseIcon,
  later: InboxIcon,
};
