import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { AppIcon } from '../AppIcon/AppIcon';
import { AppText } from '../AppText/AppText';
import { noticeStyles } from './Notice.styles';

interface NoticeProps {
  icon: LucideIcon;
  message: string;
  color?: ColorName;
  isCentered?: boolean;
}

/** One line of secondary information with an icon. */
export function Notice({
  icon,
  message,
  color = 'textSecondary',
  isCentered,
}: NoticeProps) {
  return (
    <View style={[noticeStyles.notice, isCentered && noticeStyles.centered]}>
      <AppIcon icon={icon} size={16} color={color} />
      <AppText variant="caption" color={color}>
        {message}
      </AppText>
    </View>
  );
}
