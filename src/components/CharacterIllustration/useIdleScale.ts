import { useEffect, useState } from 'react';
import { Animated } from 'react-native';
import { useTheme } from '../../context/ThemeContext';

const HALF_CYCLE_MS = 1500;

/** Loops between 1 and 1.02. Stays at 1 with reduced motion. */
export function useIdleScale(isEnabled: boolean): Animated.Value {
  const { isReducedMotion } = useTheme();
  const [scale] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (!isEnabled || isReducedMotion) {
      return;
    }
    const animation = Animated.loop(
      Animated.sequence(
        [1.02, 1].map(toValue =>
          Animated.timing(scale, {
            toValue,
            duration: HALF_CYCLE_MS,
            useNativeDriver: true,
            isInteraction: false,
          }),
        ),
      ),
    );
    animation.start();
    return () => animation.stop();
  }, [isEnabled, isReducedMotion, scale]);

  return scale;
}
