import XIcon from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMaxHeaderScale } from '../../hooks/useIsCompactLayout';
import { AppText } from '../AppText/AppText';
import { IconButton } from '../IconButton/IconButton';
import { ModalLayer } from '../ModalLayer/ModalLayer';
import { bottomSheetStyles } from './BottomSheet.styles';

export interface BottomSheetProps {
  title: string;
  /** A short line above the title. */
  label?: string;
  footer?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** Open while it is mounted. */
export function BottomSheet({
  title,
  label,
  footer,
  onClose,
  children,
}: BottomSheetProps) {
  const maxScale = useMaxHeaderScale();
  const insets = useSafeAreaInsets();

  return (
    <ModalLayer
      label={title}
      position="bottom"
      panelStyle={[bottomSheetStyles.sheet, { paddingBottom: insets.bottom }]}
      onClose={onClose}
    >
      <View style={bottomSheetStyles.header}>
        <View style={bottomSheetStyles.titles}>
          {label ? (
            <AppText
              maxScale={maxScale}
              variant="label"
              color="textSecondary"
              numberOfLines={1}
            >
              {label}
            </AppText>
          ) : null}
          <AppText
            maxScale={maxScale}
            role="heading"
            variant="heading"
            numberOfLines={2}
          >
            {title}
          </AppText>
        </View>
        <IconButton
          icon={XIcon}
          label="Dismiss"
          variant="muted"
          onPress={onClose}
        />
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={bottomSheetStyles.content}
      >
        {children}
      </ScrollView>
      {footer ? <View style={bottomSheetStyles.footer}>{footer}</View> : null}
    </ModalLayer>
  );
}
