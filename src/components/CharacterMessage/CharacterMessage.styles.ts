import { StyleSheet } from 'react-native';
import { RADII } from '../../constants/layout';
import type { Theme } from '../../constants/theme';

export const createCharacterMessageStyles = ({ colors, isLargeText }: Theme) =>
  StyleSheet.create({
    row: isLargeText
      ? { flexDirection: 'column-reverse' }
      : { flexDirection: 'row', alignItems: 'flex-end', gap: 12 },
    bubble: {
      flex: isLargeText ? undefined : 1,
      gap: 8,
      marginBottom: 6,
      paddingHorizontal: 16,
      paddingVertical: 14,
      borderRadius: RADII.row,
      borderBottomLeftRadius: 4,
      backgroundColor: colors.primaryContainer,
    },
  });
