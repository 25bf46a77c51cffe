import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useTheme } from '../context/ThemeContext';

const REDUCED_MOTION_DURATION_MS = 150;

export function useMotionDuration(durationMs: number): number {
  return useTheme().isReducedMotion ? REDUCED_MOTION_DURATION_MS : durationMs;
}

/** Runs from 0 to 1 after mount. With reduced motion, use it for opacity only. */
export function useEntranceProgress(durationMs: number): Animated.Value {
  const [progress] = useState(() => new Animated.Value(0));
  const duration = useMotionDuration(durationMs);

  useEffect(() => {
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [progress, duration]);

  return progress;
}
