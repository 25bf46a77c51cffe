import { StyleSheet } from 'react-native';
import type { Theme } from '../../constants/theme';

export const createLoadingStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    screen: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.background,
    },
  });
