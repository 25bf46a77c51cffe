import { useMemo } from 'react';
import { Animated, View } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { useTheme } from '../../context/ThemeContext';
import { CHARACTER_ARTWORK, type CharacterPose } from './characterArtwork';
import { characterIllustrationStyles } from './CharacterIllustration.styles';
import { useIdleScale } from './useIdleScale';

const ARTWORK_TO_CIRCLE_RATIO = 0.86;

interface CharacterIllustrationProps {
  pose: CharacterPose;
  size: number;
  /** Draws a circle behind the character. */
  circleColor?: ColorName;
  isAnimated?: boolean;
}

export function CharacterIllustration({
  pose,
  size,
  circleColor,
  isAnimated = false,
}: CharacterIllustrationProps) {
  const { colors } = useTheme();
  const scale = useIdleScale(isAnimated);
  const Artwork = CHARACTER_ARTWORK[pose];
  const artworkSize = circleColor ? size * ARTWORK_TO_CIRCLE_RATIO : size;
  // The artwork has dozens of SVG elements, which need not render with the parent.
  const artwork = useMemo(
    () => <Artwork width={artworkSize} height={artworkSize} />,
    [Artwork, artworkSize],
  );

  return (
    <View
      aria-hidden
      style={[
        characterIllustrationStyles.frame,
        {
          width: size,
          height: size,
          backgroundColor: circleColor && colors[circleColor],
        },
      ]}
    >
      <Animated.View style={{ transform: [{ scale }] }}>
        {artwork}
      </Animated.View>
    </View>
  );
}
