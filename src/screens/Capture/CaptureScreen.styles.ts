import { StyleSheet } from 'react-native';
import { RADII } from '../../constants/layout';
import type { Theme } from '../../constants/theme';

export const createCaptureStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    field: {
      flexGrow: 1,
      minHeight: 120,
      borderWidth: 2,
      borderRadius: RADII.card,
      borderColor: colors.primary,
      backgroundColor: colors.surface,
    },
    input: {
      flex: 1,
      paddingHorizontal: 18,
      paddingTop: 16,
      paddingBottom: 16,
    },
  });
