import { StyleSheet } from 'react-native';
import { RADII } from '../../constants/layout';
import type { Theme } from '../../constants/theme';

export const createSegmentedControlStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      borderRadius: RADII.card,
      backgroundColor: colors.surfaceMuted,
    },
    target: { flexGrow: 1, minWidth: 76, padding: 4 },
    segment: {
      alignItems: 'center',
      justifyContent: 'center',
      minHeight: 40,
      paddingHorizontal: 4,
      borderWidth: 1.5,
      borderRadius: RADII.pill,
      borderColor: colors.surfaceMuted,
    },
    selected: {
      borderColor: colors.primary,
      backgroundColor: colors.primaryContainer,
    },
  });
