import type { ReactNode } from 'react';
import {
  Animated,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSlideInStyle } from '../../hooks/useSlideInStyle';
import { useStyles } from '../../hooks/useStyles';
import { ToastHost } from '../Toast/ToastHost';
import { createModalLayerStyles } from './ModalLayer.styles';

interface ModalLayerProps {
  label: string;
  position: 'center' | 'bottom';
  panelStyle: StyleProp<ViewStyle>;
  /** Called for a tap outside the panel, Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
  children: ReactNode;
}

/** The backdrop, keyboard avoidance and entrance of `BottomSheet` and `Dialog`. */
export function ModalLayer({
  label,
  position,
  panelStyle,
  onClose,
  children,
}: ModalLayerProps) {
  const styles = useStyles(createModalLayerStyles);
  const insets = useSafeAreaInsets();
  const slideInStyle = useSlideInStyle();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.layer, styles[position], { paddingTop: insets.top }]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={onClose}
        />
        <ToastHost style={styles.toast} />
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[styles.panel, panelStyle, slideInStyle]}
        >
          {children}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
