import type { LucideIcon } from 'lucide-react-native';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { TintName } from '../../constants/colors';
import { AppIcon } from '../AppIcon/AppIcon';
import { AppText } from '../AppText/AppText';
import { IconTile } from '../IconTile/IconTile';
import { Touchable } from '../Touchable/Touchable';
import { listRowStyles } from './ListRow.styles';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  /** The current value of a setting. */
  value?: string;
  icon?: LucideIcon;
  tint?: TintName;
  isDestructive?: boolean;
  /** Replaces the chevron of a pressable row. null hides it. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  tint,
  isDestructive,
  trailing,
  onPress,
}: ListRowProps) {
  const hasChevron = onPress && trailing === undefined && !isDestructive;

  const content = (
    <>
      {icon && !isDestructive && <IconTile icon={icon} tint={tint} />}
      {icon && isDestructive && (
        <View style={listRowStyles.destructiveIcon}>
          <AppIcon icon={icon} color="danger" />
        </View>
      )}
      <View style={listRowStyles.texts}>
        <View style={listRowStyles.titles}>
          <AppText
            variant="bodyStrong"
            color={isDestructive ? 'danger' : 'textPrimary'}
          >
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" color="textSecondary">
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {value ? (
          <AppText variant="label" color="textSecondary">
            {value}
          </AppText>
        ) : null}
      </View>
      {trailing}
      {hasChevron && (
        <AppIcon icon={ChevronRightIcon} size={18} color="textSecondary" />
      )}
    </>
  );

  return onPress ? (
    <Touchable
      aria-label={[title, value, subtitle].filter(Boolean).join(', ')}
      style={listRowStyles.row}
      onPress={onPress}
    >
      {content}
    </Touchable>
  ) : (
    <View style={listRowStyles.row}>{content}</View>
  );
}
