import { StyleSheet } from 'react-native';
import { RADII } from '../../constants/layout';
import type { Theme } from '../../constants/theme';

export const createTextFieldStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    input: {
      minHeight: 52,
      paddingHorizontal: 16,
      paddingTop: 10,
      paddingBottom: 10,
      borderWidth: 1,
      borderRadius: RADII.row,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
    },
  });
