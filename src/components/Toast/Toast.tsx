import { Animated, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useToast, type ToastContent } from '../../context/ToastContext';
import { useAsyncHandler } from '../../hooks/useAsyncHandler';
import { useSlideInStyle } from '../../hooks/useSlideInStyle';
import { useStyles } from '../../hooks/useStyles';
import { AppText } from '../AppText/AppText';
import { CharmImage } from '../CharmImage/CharmImage';
import { Touchable } from '../Touchable/Touchable';
import { createToastStyles } from './Toast.styles';

interface ToastProps {
  toast: ToastContent;
  style: StyleProp<ViewStyle>;
}

export function Toast({
  toast: { message, charm, onUndo },
  style,
}: ToastProps) {
  const styles = useStyles(createToastStyles);
  const { isLargeText } = useTheme();
  const slideInStyle = useSlideInStyle();
  const { hideToast } = useToast();
  const handleUndo = useAsyncHandler(async () => {
    hideToast();
    await onUndo?.();
  });

  return (
    <Animated.View style={[styles.toast, style, slideInStyle]}>
      {charm && !isLargeText && <CharmImage charm={charm} size={32} />}
      <AppText variant="label" color="onInverseSurface" style={styles.message}>
        {message}
      </AppText>
      {onUndo && (
        <Touchable style={styles.action} onPress={handleUndo}>
          <AppText variant="button" color="inversePrimary">
            Undo
          </AppText>
        </Touchable>
      )}
    </Animated.View>
  );
}
