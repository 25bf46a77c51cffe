import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { BottomSheet, type BottomSheetProps } from '../BottomSheet/BottomSheet';
import { ListRow } from '../ListRow/ListRow';

export interface SheetAction {
  title: string;
  icon: LucideIcon;
  isDestructive?: boolean;
  onPress: () => void;
}

interface ActionSheetProps
  extends Pick<BottomSheetProps, 'title' | 'label' | 'onClose'> {
  actions: SheetAction[];
}

/** The more menu of a row. It closes before it runs the chosen action. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps) {
  function runAction(action: SheetAction): void {
    sheetProps.onClose();
    action.onPress();
  }

  return (
    <BottomSheet {...sheetProps}>
      <View>
        {actions.map(action => (
          <ListRow
            key={action.title}
            {...action}
            trailing={null}
            onPress={() => runAction(action)}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
