import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { useStyles } from '../../hooks/useStyles';
import { AppIcon } from '../AppIcon/AppIcon';
import { AppText } from '../AppText/AppText';
import { Touchable } from '../Touchable/Touchable';
import { createChipStyles } from './Chip.styles';

interface ChipProps {
  label: string;
  accessibilityLabel?: string;
  icon?: LucideIcon;
  color?: ColorName;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

export function Chip({
  label,
  accessibilityLabel,
  icon,
  color = 'textSecondary',
  trailing,
  style,
  onPress,
}: ChipProps) {
  const styles = useStyles(createChipStyles);

  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      style={[styles.target, style]}
      onPress={onPress}
    >
      <View style={styles.chip}>
        {icon && <AppIcon icon={icon} size={16} color={color} />}
        <AppText variant="label" color={color}>
          {label}
        </AppText>
        {trailing}
      </View>
    </Touchable>
  );
}
