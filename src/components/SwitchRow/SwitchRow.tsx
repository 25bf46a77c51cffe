import { View } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import { ListRow, type ListRowProps } from '../ListRow/ListRow';
import { Touchable } from '../Touchable/Touchable';
import { createSwitchRowStyles } from './SwitchRow.styles';

interface SwitchRowProps
  extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'tint'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, for touch and for screen readers. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
  const styles = useStyles(createSwitchRowStyles);

  return (
    <Touchable
      role="switch"
      aria-label={rowProps.title}
      aria-checked={isOn}
      accessibilityHint={rowProps.subtitle}
      onPress={() => onChange(!isOn)}
    >
      <ListRow
        {...rowProps}
        trailing={
          <View style={[styles.track, isOn && styles.trackOn]}>
            <View style={isOn ? styles.thumbOn : styles.thumbOff} />
          </View>
        }
      />
    </Touchable>
  );
}
