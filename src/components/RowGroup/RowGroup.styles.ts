import { StyleSheet } from 'react-native';
import type { Theme } from '../../constants/theme';

export const createRowGroupStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    group: { paddingVertical: 4 },
    divider: { height: 1, backgroundColor: colors.divider },
  });
