import { Animated, type ViewStyle } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useEntranceProgress } from '../../hooks/useEntranceProgress';
import type { CardEntrance } from './useCardDraw';

export const CARD_ENTRANCE_DURATIONS_MS: Record<CardEntrance, number> = {
  turn: 450,
  slide: 300,
};

export function useCardEntranceStyle(
  entrance: CardEntrance,
): Animated.WithAnimatedValue<ViewStyle> {
  const { isReducedMotion } = useTheme();
  const progress = useEntranceProgress(CARD_ENTRANCE_DURATIONS_MS[entrance]);
  const inputRange = [0, 1];

  if (isReducedMotion) {
    return { opacity: progress };
  }
  if (entrance === 'turn') {
    const rotateY = progress.interpolate({
      inputRange,
      outputRange: ['-90deg', '0deg'],
    });
    return { transform: [{ perspective: 1000 }, { rotateY }] };
  }
  const translateX = progress.interpolate({
    inputRange,
    outputRange: [120, 0],
  });
  return { opacity: progress, transform: [{ translateX }] };
}
