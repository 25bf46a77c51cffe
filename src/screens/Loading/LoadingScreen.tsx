import { View } from 'react-native';
import { CharacterIllustration } from '../../components/CharacterIllustration/CharacterIllustration';
import { useStyles } from '../../hooks/useStyles';
import { createLoadingStyles } from './LoadingScreen.styles';

export function LoadingScreen() {
  const styles = useStyles(createLoadingStyles);

  return (
    <View
      accessible
      role="progressbar"
      aria-label="Opening Hitotsu"
      style={styles.screen}
    >
      <CharacterIllustration pose="tanukiIdle" size={160} />
    </View>
  );
}
