import { StyleSheet } from 'react-native';
import { RADII } from '../../constants/layout';
import type { Theme } from '../../constants/theme';

export const createSwitchRowStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    track: {
      width: 50,
      height: 30,
      justifyContent: 'center',
      borderWidth: 2,
      borderRadius: RADII.pill,
      borderColor: colors.outline,
      backgroundColor: colors.surfaceMuted,
    },
    trackOn: {
      alignItems: 'flex-end',
      borderColor: colors.primary,
      backgroundColor: colors.primary,
    },
    thumbOff: {
      width: 18,
      height: 18,
      marginLeft: 4,
      borderRadius: RADII.pill,
      backgroundColor: colors.outline,
    },
    thumbOn: {
      width: 24,
      height: 24,
      marginRight: 1,
      borderRadius: RADII.pill,
      backgroundColor: colors.onPrimary,
    },
  });
