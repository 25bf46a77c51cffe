import { StyleSheet } from 'react-native';
import type { Theme } from '../../constants/theme';

export const createRecoveryStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
  });
