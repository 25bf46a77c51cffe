import { StyleSheet } from 'react-native';
import { RADII } from '../../constants/layout';
import type { Theme } from '../../constants/theme';

export const createCheckCircleStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    circle: {
      width: 26,
      height: 26,
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 2,
      borderRadius: RADII.pill,
      borderColor: colors.outline,
    },
    checked: { borderColor: colors.primary, backgroundColor: colors.primary },
  });
