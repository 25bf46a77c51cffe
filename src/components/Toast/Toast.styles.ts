import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, RADII } from '../../constants/layout';
import type { Theme } from '../../constants/theme';

export const createToastStyles = ({ colors, shadows }: Theme) =>
  StyleSheet.create({
    toast: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 12,
      minHeight: 56,
      paddingHorizontal: 16,
      borderRadius: RADII.row,
      backgroundColor: colors.inverseSurface,
      boxShadow: shadows.raised,
    },
    message: { flex: 1, paddingVertical: 12 },
    action: {
      alignItems: 'center',
      justifyContent: 'center',
      minWidth: MIN_TOUCH_SIZE,
      minHeight: MIN_TOUCH_SIZE,
    },
  });
