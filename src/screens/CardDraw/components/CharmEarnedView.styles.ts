import { StyleSheet } from 'react-native';
import { RADII } from '../../../constants/layout';
import type { Theme } from '../../../constants/theme';

export const SPARKLE_COLOR = '#F6C350';

export const createCharmEarnedStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    summary: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 8,
    },
    outerCircle: {
      width: '72%',
      maxWidth: 256,
      marginBottom: 12,
      padding: 28,
      borderRadius: RADII.pill,
      backgroundColor: colors.primaryHighlight,
    },
    innerCircle: {
      padding: 28,
      borderRadius: RADII.pill,
      backgroundColor: colors.primaryContainer,
    },
    sparkleTopLeft: { position: 'absolute', top: '12%', left: '6%' },
    sparkleTopRight: {
      position: 'absolute',
      top: '6%',
      right: '8%',
      transform: [{ scale: 0.7 }],
    },
    sparkleBottomLeft: {
      position: 'absolute',
      top: '68%',
      left: 0,
      transform: [{ scale: 0.7 }],
    },
    sparkleBottomRight: { position: 'absolute', top: '58%', right: 0 },
    fullWidth: { width: '100%' },
    shelfCard: { flexDirection: 'row', alignItems: 'center', gap: 12 },
    shelf: { flex: 1 },
  });
