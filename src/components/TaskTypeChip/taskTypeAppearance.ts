import type { LucideIcon } from 'lucide-react-native';
import BriefcaseIcon from 'lucide-react-native/icons/briefcase';
import HouseIcon from 'lucide-react-native/icons/house';
import MessageCircleIcon from 'lucide-react-native/icons/message-circle';
import ShapesIcon from 'lucide-react-native/icons/shapes';
import ShoppingBagIcon from 'lucide-react-native/icons/shopping-bag';
import TagIcon from 'lucide-react-native/icons/tag';
import type { TintName } from '../../constants/colors';
import { DEFAULT_TYPE_IDS } from '../../domain/taskTypes/taskType';

interface TaskTypeAppearance {
  icon: LucideIcon;
  tint: TintName;
}

const DEFAULT_TYPE_APPEARANCES: Record<string, TaskTypeAppearance> = {
  [DEFAULT_TYPE_IDS.Chores]: { icon: HouseIcon, tint: 'lime' },
  [DEFAULT_TYPE_IDS.Work]: { icon: BriefcaseIcon, tint: 'sky' },
  [DEFAULT_TYPE_IDS.Contact]: { icon: MessageCircleIcon, tint: 'lilac' },
  [DEFAULT_TYPE_IDS.Errands]: { icon: ShoppingBagIcon, tint: 'peach' },
  [DEFAULT_TYPE_IDS.Other]: { icon: ShapesIcon, tint: 'gray' },
};

const CUSTOM_TYPE_APPEARANCE: TaskTypeAppearance = {
  icon: TagIcon,
  tint: 'mint',
};

export function getTaskTypeAppearance(typeId: string): TaskTypeAppearance {
  return DEFAULT_TYPE_APPEARANCES[typeId] ?? CUSTOM_TYPE_APPEARANCE;
}
