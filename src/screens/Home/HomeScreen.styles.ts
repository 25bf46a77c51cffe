import { StyleSheet } from 'react-native';
import { RADII } from '../../constants/layout';
import type { Theme } from '../../constants/theme';

export const createHomeStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    summary: {
      flexGrow: 1,
      justifyContent: 'center',
      gap: 8,
      minHeight: 192,
      paddingLeft: 24,
      paddingRight: 16,
      paddingVertical: 16,
      borderRadius: RADII.sheet,
      backgroundColor: colors.primaryContainer,
    },
    summaryRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
    summaryTexts: { flex: 1, gap: 12 },
    shelf: { gap: 4, paddingHorizontal: 20 },
    shelfHeading: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      columnGap: 12,
    },
    shelfDetail: {
      flexShrink: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 2,
    },
  });
