import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { TINTS, type TintName } from '../../constants/colors';
import { useTheme } from '../../context/ThemeContext';
import { AppIcon } from '../AppIcon/AppIcon';

interface IconTileProps {
  icon: LucideIcon;
  tint?: TintName;
  size?: 32 | 36 | 48;
}

export function IconTile({ icon, tint = 'mint', size = 36 }: IconTileProps) {
  const { colors } = useTheme();
  const { fill, text } = TINTS[tint];
  const iconSize = size / 2;

  return (
    <View
      style={{
        padding: (size - iconSize) / 2,
        borderRadius: size / 3,
        backgroundColor: colors[fill],
      }}
    >
      <AppIcon icon={icon} size={iconSize} color={text} />
    </View>
  );
}
