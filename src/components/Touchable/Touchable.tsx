import { useMemo, useState } from 'react';
import {
  Animated,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useTheme } from '../../context/ThemeContext';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESS_DURATION_MS = 100;

export interface TouchableProps
  extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

/** A `Pressable` with the app's press feedback. Its default role is `button`. */
export function Touchable({
  style,
  onPress,
  ...pressableProps
}: TouchableProps) {
  const { isReducedMotion } = useTheme();
  const [pressProgress] = useState(() => new Animated.Value(0));

  const feedbackStyle = useMemo(() => {
    const interpolateTo = (pressedValue: number) =>
      pressProgress.interpolate({
        inputRange: [0, 1],
        outputRange: [1, pressedValue],
      });
    return isReducedMotion
      ? { opacity: interpolateTo(0.8) }
      : { transform: [{ scale: interpolateTo(0.97) }] };
  }, [isReducedMotion, pressProgress]);

  function animatePress(toValue: number): void {
    Animated.timing(pressProgress, {
      toValue,
      duration: PRESS_DURATION_MS,
      useNativeDriver: true,
    }).start();
  }

  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      style={[style, feedbackStyle]}
      onPress={() => onPress()}
      onPressIn={() => animatePress(1)}
      onPressOut={() => animatePress(0)}
    />
  );
}
