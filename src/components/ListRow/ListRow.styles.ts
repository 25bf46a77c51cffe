import { StyleSheet } from 'react-native';
import type { Theme } from '../../constants/theme';

export const createListRowStyles = ({ isLargeText }: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 12,
      minHeight: 56,
      paddingVertical: 10,
    },
    texts: isLargeText
      ? { flex: 1 }
      : { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 8 },
    titles: isLargeText ? {} : { flex: 1 },
    destructiveIcon: { padding: 8 },
  });
