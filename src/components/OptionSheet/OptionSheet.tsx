import { View } from 'react-native';
import { BottomSheet, type BottomSheetProps } from '../BottomSheet/BottomSheet';
import { CheckCircle } from '../CheckCircle/CheckCircle';
import { ListRow, type ListRowProps } from '../ListRow/ListRow';
import type { Option } from '../SegmentedControl/SegmentedControl';
import { Touchable } from '../Touchable/Touchable';

interface OptionSheetProps<Value>
  extends Pick<BottomSheetProps, 'title' | 'label' | 'onClose'> {
  options: (Option<Value> & Pick<ListRowProps, 'icon' | 'tint'>)[];
  value: Value;
  onSelect: (value: Value) => void;
}

/** A single-choice picker that closes on selection. */
export function OptionSheet<Value>({
  options,
  value,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>) {
  function selectValue(selectedValue: Value): void {
    sheetProps.onClose();
    onSelect(selectedValue);
  }

  return (
    <BottomSheet {...sheetProps}>
      <View role="radiogroup">
        {options.map(option => (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={option.value === value}
            onPress={() => selectValue(option.value)}
          >
            <ListRow
              title={option.label}
              icon={option.icon}
              tint={option.tint}
              trailing={<CheckCircle isChecked={option.value === value} />}
            />
          </Touchable>
        ))}
      </View>
    </BottomSheet>
  );
}
