import { StyleSheet } from 'react-native';
import { RADII, SCREEN_MARGIN } from '../../constants/layout';
import type { Theme } from '../../constants/theme';

export const createScreenStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    body: { flex: 1 },
    tintedHeader: {
      marginBottom: 8,
      backgroundColor: colors.primaryContainer,
      borderBottomLeftRadius: RADII.sheet,
      borderBottomRightRadius: RADII.sheet,
    },
    toast: {
      position: 'absolute',
      left: SCREEN_MARGIN,
      right: SCREEN_MARGIN,
      bottom: 4,
    },
    footer: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 8 },
  });

export const screenContentStyles = StyleSheet.create({
  /** The `contentContainerStyle` of the scroll view or list inside a `Screen`. */
  container: {
    flexGrow: 1,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 8,
    paddingBottom: 16,
  },
  spaced: { gap: 16 },
});
