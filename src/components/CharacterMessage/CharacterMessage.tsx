import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useStyles } from '../../hooks/useStyles';
import { AppText } from '../AppText/AppText';
import type { CharacterPose } from '../CharacterIllustration/characterArtwork';
import { CharacterIllustration } from '../CharacterIllustration/CharacterIllustration';
import { createCharacterMessageStyles } from './CharacterMessage.styles';

interface CharacterMessageProps {
  pose: CharacterPose;
  message: string;
  /** Buttons below the message. */
  children?: ReactNode;
}

export function CharacterMessage({
  pose,
  message,
  children,
}: CharacterMessageProps) {
  const styles = useStyles(createCharacterMessageStyles);
  const { isLargeText } = useTheme();

  return (
    <View style={styles.row}>
      <CharacterIllustration pose={pose} size={isLargeText ? 48 : 84} />
      <View style={styles.bubble}>
        <AppText variant="bodyStrong" color="onPrimaryContainer">
          {message}
        </AppText>
        {children}
      </View>
    </View>
  );
}
