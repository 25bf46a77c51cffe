import { StyleSheet } from 'react-native';
import { RADII } from '../../constants/layout';
import type { Theme } from '../../constants/theme';

export const createShelfStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    row: {
      paddingHorizontal: 16,
      paddingBottom: 16,
      backgroundColor: colors.surfaceWarm,
    },
    firstRow: {
      marginTop: 8,
      paddingTop: 16,
      borderTopLeftRadius: RADII.card,
      borderTopRightRadius: RADII.card,
    },
    lastRow: {
      marginBottom: 20,
      borderBottomLeftRadius: RADII.card,
      borderBottomRightRadius: RADII.card,
    },
    image: {
      aspectRatio: 4 / 5,
      padding: '5%',
      backgroundColor: colors.primaryContainer,
    },
    imagePanel: {
      flex: 1,
      justifyContent: 'space-evenly',
      paddingHorizontal: '6%',
      paddingVertical: '3%',
    },
  });
