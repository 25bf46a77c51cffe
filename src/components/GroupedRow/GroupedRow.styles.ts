import { StyleSheet } from 'react-native';
import { RADII } from '../../constants/layout';
import type { Theme } from '../../constants/theme';

export const createGroupedRowStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    // A border replaces the card shadow, which would show a seam between rows.
    row: {
      borderLeftWidth: 1,
      borderRightWidth: 1,
      borderColor: colors.surfaceMuted,
      backgroundColor: colors.surface,
    },
    firstRow: {
      marginTop: 8,
      borderTopWidth: 1,
      borderTopLeftRadius: RADII.row,
      borderTopRightRadius: RADII.row,
    },
    lastRow: {
      marginBottom: 20,
      borderBottomWidth: 1,
      borderBottomLeftRadius: RADII.row,
      borderBottomRightRadius: RADII.row,
    },
    divider: {
      height: 1,
      marginLeft: 60,
      marginRight: 16,
      backgroundColor: colors.divider,
    },
  });
