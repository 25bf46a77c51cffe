import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { useTheme } from '../../context/ThemeContext';

interface AppIconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
}

export function AppIcon({
  icon: Icon,
  size = 20,
  color = 'textPrimary',
}: AppIconProps) {
  const { colors } = useTheme();

  return (
    <View aria-hidden>
      <Icon size={size} color={colors[color]} />
    </View>
  );
}
