import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '../../hooks/useStyles';
import { ToastHost } from '../Toast/ToastHost';
import { createScreenStyles } from './Screen.styles';

interface ScreenProps {
  header?: ReactNode;
  /** Extends a tinted panel from the top edge to below the header. */
  isHeaderTinted?: boolean;
  /** Stays above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** One `ScreenScrollView` or one virtualized list. */
  children: ReactNode;
}

export function Screen({
  header,
  isHeaderTinted,
  footer,
  children,
}: ScreenProps) {
  const styles = useStyles(createScreenStyles);
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();

  return (
    <View
      style={[
        styles.screen,
        {
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.body}>
        <View
          style={[
            isHeaderTinted && styles.tintedHeader,
            { paddingTop: insets.top },
          ]}
        >
          {header}
        </View>
        <View style={styles.body}>
          {children}
          {isFocused && <ToastHost style={styles.toast} />}
        </View>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}
