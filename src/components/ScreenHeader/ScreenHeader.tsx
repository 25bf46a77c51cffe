import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import XIcon from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useMaxHeaderScale } from '../../hooks/useIsCompactLayout';
import { AppText } from '../AppText/AppText';
import { IconButton } from '../IconButton/IconButton';
import { screenHeaderStyles } from './ScreenHeader.styles';

const NAVIGATION_BUTTONS = {
  back: { icon: ChevronLeftIcon, label: 'Back' },
  close: { icon: XIcon, label: 'Close' },
};

export interface ScreenHeaderProps {
  title?: string;
  /** A short line above the title. */
  label?: string;
  titleColor?: ColorName;
  navigationButton?: 'back' | 'close' | 'none';
  trailing?: ReactNode;
}

export function ScreenHeader({
  title,
  label,
  titleColor,
  navigationButton = 'back',
  trailing,
}: ScreenHeaderProps) {
  const maxScale = useMaxHeaderScale();
  const closeScreen = useCloseScreen();

  return (
    <View style={screenHeaderStyles.header}>
      {navigationButton !== 'none' && (
        <IconButton
          {...NAVIGATION_BUTTONS[navigationButton]}
          onPress={closeScreen}
        />
      )}
      <View style={screenHeaderStyles.titles}>
        {label ? (
          <AppText
            maxScale={maxScale}
            variant="label"
            color="textSecondary"
            numberOfLines={2}
          >
            {label}
          </AppText>
        ) : null}
        {title ? (
          <AppText
            maxScale={maxScale}
            role="heading"
            variant="title"
            color={titleColor}
          >
            {title}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}
