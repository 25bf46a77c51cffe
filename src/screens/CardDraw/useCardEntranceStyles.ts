import { Animated, type ViewStyle } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useEntranceProgress } from '../../hooks/useEntranceProgress';
import type { CardEntrance } from './useCardDraw';

export const CARD_ENTRANCE_DURATIONS_MS: Record<CardEntrance, number> = {
  turn: 450,
  slide: 300,
};

const SLIDE_DISTANCE = 120;

type AnimatedStyle = Animated.WithAnimatedValue<ViewStyle>;

/** `backStyle` is set only when the back of the card takes part in the entrance. */
export function useCardEntranceStyles(entrance: CardEntrance): {
  frontStyle: AnimatedStyle;
  backStyle?: AnimatedStyle;
} {
  const { isReducedMotion } = useTheme();
  const progress = useEntranceProgress(CARD_ENTRANCE_DURATIONS_MS[entrance]);
  const inputRange = [0, 1];

  function createTurnStyle(outputRange: string[]): AnimatedStyle {
    return {
      backfaceVisibility: 'hidden',
      transform: [
        { perspective: 1000 },
        { rotateY: progress.interpolate({ inputRange, outputRange }) },
      ],
    };
  }

  if (isReducedMotion) {
    return { frontStyle: { opacity: progress } };
  }
  if (entrance === 'turn') {
    return {
      frontStyle: createTurnStyle(['-180deg', '0deg']),
      backStyle: createTurnStyle(['0deg', '180deg']),
    };
  }
  const translateX = progress.interpolate({
    inputRange,
    outputRange: [SLIDE_DISTANCE, 0],
  });
  return { frontStyle: { opacity: progress, transform: [{ translateX }] } };
}
