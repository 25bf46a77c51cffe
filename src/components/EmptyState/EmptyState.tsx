import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { AppText } from '../AppText/AppText';
import type { CharacterPose } from '../CharacterIllustration/characterArtwork';
import { CharacterIllustration } from '../CharacterIllustration/CharacterIllustration';
import { emptyStateStyles } from './EmptyState.styles';

interface EmptyStateProps {
  pose: CharacterPose;
  title: string;
  message: string;
  hasCircle?: boolean;
  children?: ReactNode;
}

/** A centered illustration with text. Fills the remaining height of its parent. */
export function EmptyState({
  pose,
  title,
  message,
  hasCircle = true,
  children,
}: EmptyStateProps) {
  const isCompact = useIsCompactLayout();

  return (
    <View style={emptyStateStyles.container}>
      <CharacterIllustration
        pose={pose}
        size={isCompact ? 140 : 220}
        circleColor={hasCircle ? 'primaryContainer' : undefined}
      />
      <AppText
        role="heading"
        variant="title"
        align="center"
        style={emptyStateStyles.title}
      >
        {title}
      </AppText>
      <AppText color="textSecondary" align="center">
        {message}
      </AppText>
      {children}
    </View>
  );
}
