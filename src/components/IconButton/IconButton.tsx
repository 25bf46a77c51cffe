import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { useStyles } from '../../hooks/useStyles';
import { AppIcon } from '../AppIcon/AppIcon';
import { Touchable, type TouchableProps } from '../Touchable/Touchable';
import { createIconButtonStyles } from './IconButton.styles';

interface IconButtonProps
  extends Pick<TouchableProps, 'onPress' | 'disabled' | 'aria-expanded'> {
  icon: LucideIcon;
  label: string;
  variant?: 'raised' | 'muted' | 'plain';
  color?: ColorName;
}

export function IconButton({
  icon,
  label,
  variant = 'raised',
  color = 'textPrimary',
  ...touchableProps
}: IconButtonProps) {
  const styles = useStyles(createIconButtonStyles);

  return (
    <Touchable aria-label={label} style={styles.target} {...touchableProps}>
      <View style={[styles.circle, variant !== 'plain' && styles[variant]]}>
        <AppIcon
          icon={icon}
          size={22}
          color={touchableProps.disabled ? 'outline' : color}
        />
      </View>
    </Touchable>
  );
}
