import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import type { ColorName } from '../../constants/colors';
import type { TextVariant } from '../../constants/typography';
import { AppIcon } from '../AppIcon/AppIcon';
import { AppText } from '../AppText/AppText';
import { stepNoteStyles } from './StepNote.styles';

interface StepNoteProps {
  icon: LucideIcon;
  label: string;
  text: string;
  variant?: TextVariant;
  color?: ColorName;
}

/** A labelled line about a task's progress, on the card and in the companion. */
export function StepNote({
  icon,
  label,
  text,
  variant = 'bodyStrong',
  color = 'onPrimaryContainer',
}: StepNoteProps) {
  return (
    <View accessible style={stepNoteStyles.note}>
      <View style={stepNoteStyles.label}>
        <AppIcon icon={icon} size={14} color="onPrimaryContainer" />
        <AppText variant="overline" color="onPrimaryContainer">
          {label}
        </AppText>
      </View>
      <AppText variant={variant} color={color} align="center">
        {text}
      </AppText>
    </View>
  );
}
