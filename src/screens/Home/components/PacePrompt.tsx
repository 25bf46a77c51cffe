import { View } from 'react-native';
import { Button } from '../../../components/Button/Button';
import { CharacterMessage } from '../../../components/CharacterMessage/CharacterMessage';
import { useAsyncHandler } from '../../../hooks/useAsyncHandler';
import { useStyles } from '../../../hooks/useStyles';
import { createHomeStyles } from '../HomeScreen.styles';

interface PacePromptProps {
  message: string;
  acceptLabel: string;
  onAccept: () => Promise<unknown>;
  declineLabel: string;
  onDecline: () => Promise<unknown>;
}

export function PacePrompt({
  message,
  acceptLabel,
  onAccept,
  declineLabel,
  onDecline,
}: PacePromptProps) {
  const styles = useStyles(createHomeStyles);
  const runAnswer = useAsyncHandler((answer: () => Promise<unknown>) =>
    answer(),
  );

  return (
    <CharacterMessage pose="dogIdle" message={message}>
      <View style={styles.noticeActions}>
        <Button
          label={acceptLabel}
          variant="text"
          isCompact
          onPress={() => runAnswer(onAccept)}
        />
        <Button
          label={declineLabel}
          variant="text"
          isCompact
          onPress={() => runAnswer(onDecline)}
        />
      </View>
    </CharacterMessage>
  );
}
