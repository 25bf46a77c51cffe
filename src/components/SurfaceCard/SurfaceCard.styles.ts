import { StyleSheet } from 'react-native';
import { RADII } from '../../constants/layout';
import type { Theme } from '../../constants/theme';

export const createSurfaceCardStyles = ({ colors, shadows }: Theme) =>
  StyleSheet.create({
    card: { padding: 16, borderRadius: RADII.card },
    plain: { backgroundColor: colors.surface, boxShadow: shadows.card },
    warm: { backgroundColor: colors.surfaceWarm },
  });
