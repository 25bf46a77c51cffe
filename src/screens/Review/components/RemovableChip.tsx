import type { LucideIcon } from 'lucide-react-native';
import XIcon from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { AppIcon } from '../../../components/AppIcon/AppIcon';
import { AppText } from '../../../components/AppText/AppText';
import { Touchable } from '../../../components/Touchable/Touchable';
import { useStyles } from '../../../hooks/useStyles';
import { createReviewStyles } from '../ReviewScreen.styles';

interface RemovableChipProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  onRemove: () => void;
}

export function RemovableChip({
  icon,
  label,
  onPress,
  onRemove,
}: RemovableChipProps) {
  const styles = useStyles(createReviewStyles);

  return (
    <View style={styles.chip}>
      <View style={styles.chipOutline} />
      <Touchable
        aria-label={`Change ${label}`}
        style={styles.chipLabel}
        onPress={onPress}
      >
        <AppIcon icon={icon} size={15} color="textSecondary" />
        <AppText variant="caption" color="textSecondary">
          {label}
        </AppText>
      </Touchable>
      <Touchable
        aria-label={`Remove ${label}`}
        style={styles.chipRemove}
        onPress={onRemove}
      >
        <AppIcon icon={XIcon} size={16} color="textSecondary" />
      </Touchable>
    </View>
  );
}
