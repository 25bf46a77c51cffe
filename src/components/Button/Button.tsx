import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import {
  ActivityIndicator,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import type { ColorName } from '../../constants/colors';
import { useTheme } from '../../context/ThemeContext';
import { useStyles } from '../../hooks/useStyles';
import { AppIcon } from '../AppIcon/AppIcon';
import { AppText } from '../AppText/AppText';
import { Touchable } from '../Touchable/Touchable';
import { createButtonStyles } from './Button.styles';

const LABEL_COLORS = {
  primary: 'onPrimary',
  tonal: 'onPrimaryContainer',
  text: 'primary',
  danger: 'danger',
} satisfies Record<string, ColorName>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  isCompact?: boolean;
  icon?: LucideIcon;
  /** Artwork to show instead of `icon`. */
  leading?: ReactNode;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  isCompact,
  icon,
  leading,
  disabled,
  isBusy,
  accessibilityLabel,
  style,
}: ButtonProps) {
  const styles = useStyles(createButtonStyles);
  const { colors } = useTheme();
  const color = disabled ? 'textSecondary' : LABEL_COLORS[variant];
  const isFilled = variant === 'primary' || variant === 'tonal';

  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={onPress}
      style={[
        styles.base,
        styles[variant],
        isCompact && styles.compact,
        disabled && isFilled && styles.disabled,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {leading}
      {icon && !isBusy && (
        <AppIcon icon={icon} color={color} size={isCompact ? 18 : 20} />
      )}
      <AppText
        variant={isCompact ? 'labelStrong' : 'button'}
        color={color}
        align="center"
      >
        {label}
      </AppText>
    </Touchable>
  );
}
