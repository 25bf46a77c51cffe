import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../constants/layout';
import type { Theme } from '../../constants/theme';

export const createButtonStyles = ({ colors, shadows }: Theme) =>
  StyleSheet.create({
    base: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 8,
      minHeight: 56,
      paddingHorizontal: 16,
      paddingVertical: 6,
      borderRadius: 32,
    },
    primary: { backgroundColor: colors.primary, boxShadow: shadows.button },
    tonal: { backgroundColor: colors.primaryContainer },
    text: {
      minHeight: MIN_TOUCH_SIZE,
      minWidth: MIN_TOUCH_SIZE,
      paddingHorizontal: 8,
    },
    danger: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 8 },
    compact: { minHeight: MIN_TOUCH_SIZE },
    disabled: { backgroundColor: colors.divider, boxShadow: [] },
  });
