import { StyleSheet } from 'react-native';
import type { Theme } from '../../constants/theme';

export const createRadioCardStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 14,
      padding: 14,
      borderWidth: 2,
      borderColor: colors.surface,
    },
    selected: { borderColor: colors.primary },
  });
