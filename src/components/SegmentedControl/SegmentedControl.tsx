import { View } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import { AppText } from '../AppText/AppText';
import { Touchable } from '../Touchable/Touchable';
import { createSegmentedControlStyles } from './SegmentedControl.styles';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles(createSegmentedControlStyles);

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            style={styles.target}
            onPress={() => onChange(option.value)}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                variant={isSelected ? 'labelStrong' : 'label'}
                color={isSelected ? 'onPrimaryContainer' : 'textSecondary'}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
