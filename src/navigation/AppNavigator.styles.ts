import { StyleSheet } from 'react-native';
import type { Theme } from '../constants/theme';

export const createAppNavigatorStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    // Hides the native launch screen, which would show through a fade transition.
    backdrop: { flex: 1, backgroundColor: colors.background },
  });
