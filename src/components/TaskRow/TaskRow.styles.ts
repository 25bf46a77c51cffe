import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../constants/layout';

export const taskRowStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minHeight: 60,
    paddingHorizontal: 8,
  },
  leading: { width: MIN_TOUCH_SIZE, alignItems: 'center' },
  noLeading: { width: 4 },
  texts: { flex: 1, gap: 4, paddingVertical: 13 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    rowGap: 4,
  },
});
