import type { PropsWithChildren } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { CharacterIllustration } from '../../../components/CharacterIllustration/CharacterIllustration';
import { useTheme } from '../../../context/ThemeContext';
import { clamp } from '../../../domain/numbers/clamp';
import { useStyles } from '../../../hooks/useStyles';
import { createCardDeckStyles } from './CardDeck.styles';

const CARD_ASPECT_RATIO = 280 / 392;
const CARD_MAX_HEIGHT = 392;
const CARD_MIN_HEIGHT = 220;
const HEIGHT_WITHOUT_CARD = 452;

export function useCardSize(): { width: number; height: number } {
  const height = clamp(
    useWindowDimensions().height - HEIGHT_WITHOUT_CARD,
    CARD_MIN_HEIGHT,
    CARD_MAX_HEIGHT,
  );
  return { width: height * CARD_ASPECT_RATIO, height };
}

/** Draws the tanuki and two more cards behind its child. With large text, only the child shows. */
export function CardDeck({ children }: PropsWithChildren) {
  const styles = useStyles(createCardDeckStyles);
  const { isLargeText } = useTheme();

  return isLargeText ? (
    <View style={styles.plainDeck}>{children}</View>
  ) : (
    <View style={styles.deck}>
      <View style={[styles.backgroundCard, styles.rotatedLeft]} />
      <View style={[styles.backgroundCard, styles.rotatedRight]} />
      <View style={styles.character}>
        <CharacterIllustration pose="tanukiIdle" size={150} />
      </View>
      {children}
    </View>
  );
}
