import { StyleSheet } from 'react-native';
import { RADII, SCREEN_MARGIN } from '../../constants/layout';

export const bottomSheetStyles = StyleSheet.create({
  sheet: {
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 16,
    paddingBottom: 4,
  },
  titles: { flex: 1 },
  content: {
    gap: 16,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 8,
    paddingBottom: 16,
  },
  footer: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8 },
});
