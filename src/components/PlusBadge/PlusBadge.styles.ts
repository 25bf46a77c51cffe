import { StyleSheet } from 'react-native';
import { RADII } from '../../constants/layout';
import type { Theme } from '../../constants/theme';

export const createPlusBadgeStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    badge: {
      paddingHorizontal: 8,
      paddingVertical: 2,
      borderRadius: RADII.pill,
      backgroundColor: colors.plusContainer,
    },
  });
