import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, RADII } from '../../constants/layout';
import type { Theme } from '../../constants/theme';

export const createIconButtonStyles = ({ colors, shadows }: Theme) =>
  StyleSheet.create({
    target: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, padding: 2 },
    circle: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.pill,
    },
    raised: { backgroundColor: colors.surface, boxShadow: shadows.card },
    muted: { backgroundColor: colors.surfaceMuted },
  });
