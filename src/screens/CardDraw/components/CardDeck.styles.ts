import { StyleSheet } from 'react-native';
import { RADII } from '../../../constants/layout';
import type { Theme } from '../../../constants/theme';

const CHARACTER_VISIBLE_HEIGHT = 88;

export const createCardDeckStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    deck: {
      alignSelf: 'center',
      maxWidth: '100%',
      marginTop: CHARACTER_VISIBLE_HEIGHT,
    },
    plainDeck: { marginTop: 56 },
    character: {
      position: 'absolute',
      top: -CHARACTER_VISIBLE_HEIGHT,
      alignSelf: 'center',
    },
    backgroundCard: {
      position: 'absolute',
      width: '100%',
      height: '100%',
      maxHeight: 420,
      borderRadius: RADII.sheet,
      backgroundColor: colors.primaryContainer,
    },
    rotatedLeft: { transform: [{ rotate: '-5deg' }] },
    rotatedRight: { transform: [{ rotate: '5deg' }] },
  });
