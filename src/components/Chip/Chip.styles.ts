import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, RADII } from '../../constants/layout';
import type { Theme } from '../../constants/theme';

export const createChipStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    target: {
      justifyContent: 'center',
      minHeight: MIN_TOUCH_SIZE,
      maxWidth: '100%',
      paddingVertical: 4,
    },
    chip: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
      minHeight: 36,
      paddingHorizontal: 12,
      borderWidth: 1,
      borderRadius: RADII.card,
      borderColor: colors.divider,
      backgroundColor: colors.surface,
    },
  });
