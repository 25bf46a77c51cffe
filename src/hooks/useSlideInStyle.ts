import { useMemo } from 'react';
import { Animated, type ViewStyle } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { useEntranceProgress } from './useEntranceProgress';

const SLIDE_DURATION_MS = 250;
const SLIDE_DISTANCE = 24;

/** The entrance of a sheet, dialog or toast. With reduced motion it only fades. */
export function useSlideInStyle(): Animated.WithAnimatedValue<ViewStyle> {
  const progress = useEntranceProgress(SLIDE_DURATION_MS);
  const distance = useTheme().isReducedMotion ? 0 : SLIDE_DISTANCE;

  return useMemo(
    () => ({
      opacity: progress,
      transform: [
        {
          translateY: progress.interpolate({
            inputRange: [0, 1],
            outputRange: [distance, 0],
          }),
        },
      ],
    }),
    [progress, distance],
  );
}
