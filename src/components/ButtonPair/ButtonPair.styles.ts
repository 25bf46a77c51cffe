import { StyleSheet } from 'react-native';
import type { Theme } from '../../constants/theme';

export const createButtonPairStyles = ({ isLargeText }: Theme) =>
  StyleSheet.create({
    pair: {
      flexDirection: isLargeText ? 'column-reverse' : 'row',
      columnGap: 12,
      rowGap: 8,
    },
    slot: isLargeText ? {} : { flexGrow: 1, flexShrink: 1 },
  });
