import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../constants/layout';
import type { Theme } from '../../constants/theme';

export const createTaskRowStyles = ({ isLargeText }: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      flexWrap: isLargeText ? 'wrap' : 'nowrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: 4,
      minHeight: 60,
      paddingHorizontal: 8,
      paddingBottom: isLargeText ? 8 : 0,
    },
    leading: { width: MIN_TOUCH_SIZE, alignItems: 'center' },
    noLeading: { width: 4 },
    texts: isLargeText
      ? { width: '100%', gap: 4, paddingHorizontal: 8, paddingTop: 13 }
      : { flex: 1, gap: 4, paddingVertical: 13 },
    details: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: 8,
      rowGap: 4,
    },
  });
