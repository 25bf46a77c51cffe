import { StyleSheet } from 'react-native';
import { SCREEN_MARGIN } from '../../constants/layout';
import type { Theme } from '../../constants/theme';

export const createModalLayerStyles = ({ colors, shadows }: Theme) =>
  StyleSheet.create({
    layer: { flex: 1, backgroundColor: colors.scrim },
    center: { justifyContent: 'center' },
    bottom: { justifyContent: 'flex-end' },
    toast: { marginHorizontal: SCREEN_MARGIN },
    panel: {
      flexShrink: 1,
      marginTop: 12,
      backgroundColor: colors.surface,
      boxShadow: shadows.raised,
    },
  });
