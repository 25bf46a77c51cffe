import { StyleSheet } from 'react-native';
import { SCREEN_MARGIN } from '../../constants/layout';

export const screenHeaderStyles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 68,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 6,
  },
  titles: { flex: 1 },
});
