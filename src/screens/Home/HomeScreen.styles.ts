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
    banner: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 8,
      paddingVertical: 0,
      paddingRight: 4,
      borderRadius: RADII.row,
    },
    bannerContent: {
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
    },
    noticeActions: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      columnGap: 8,
      marginHorizontal: -8,
      marginVertical: -8,
    },
    shortcutGrid: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      paddingHorizontal: 8,
      paddingVertical: 10,
    },
    shortcut: {
      width: '33.3%',
      alignItems: 'center',
      gap: 4,
      paddingVertical: 5,
    },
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
