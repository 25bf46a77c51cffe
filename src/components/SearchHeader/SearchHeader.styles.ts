import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, RADII, SCREEN_MARGIN } from '../../constants/layout';
import type { Theme } from '../../constants/theme';

export const createSearchHeaderStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    input: {
      minHeight: MIN_TOUCH_SIZE,
      marginHorizontal: SCREEN_MARGIN,
      marginTop: 4,
      marginBottom: 16,
      paddingHorizontal: 20,
      borderWidth: 1,
      borderRadius: RADII.card,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
    },
  });
