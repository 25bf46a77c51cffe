import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button/Button';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { ScreenScrollView } from '../../components/Screen/ScreenScrollView';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useStyles } from '../../hooks/useStyles';
import { createRecoveryStyles } from './RecoveryScreen.styles';

interface RecoveryScreenProps {
  title: string;
  onRetry: () => void;
}

/** Renders without the store and the navigator, so it also works when they have failed. */
export function RecoveryScreen({ title, onRetry }: RecoveryScreenProps) {
  const styles = useStyles(createRecoveryStyles);
  const insets = useSafeAreaInsets();
  useAnnouncement(title);

  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <ScreenScrollView>
        <EmptyState
          pose="dogIdle"
          title={title}
          message="Nothing was deleted. Try again when you like. If it keeps happening, check that your phone has free space."
        />
        <Button label="Retry" onPress={onRetry} />
      </ScreenScrollView>
    </View>
  );
}
