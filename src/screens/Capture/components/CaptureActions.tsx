import CircleStopIcon from 'lucide-react-native/icons/circle-stop';
import MicIcon from 'lucide-react-native/icons/mic';
import MicOffIcon from 'lucide-react-native/icons/mic-off';
import { View } from 'react-native';
import { AppIcon } from '../../../components/AppIcon/AppIcon';
import { Button } from '../../../components/Button/Button';
import { Touchable } from '../../../components/Touchable/Touchable';
import { useStyles } from '../../../hooks/useStyles';
import { useAppSelector } from '../../../redux/hooks';
import { selectDraftError } from '../../../redux/selectors';
import type { RootState } from '../../../redux/store';
import { createCaptureStyles } from '../CaptureScreen.styles';
import type { Dictation } from '../useDictation';

interface CaptureActionsProps {
  dictation: Dictation;
  isSorting: boolean;
  onSort: () => void;
}

function selectCanSort(state: RootState): boolean {
  const { draftText, partialText } = state.capture;
  return (
    (draftText + partialText).trim() !== '' && selectDraftError(state) === null
  );
}

export function CaptureActions({
  dictation: { status, startListening, stopListening },
  isSorting,
  onSort,
}: CaptureActionsProps) {
  const styles = useStyles(createCaptureStyles);
  const canSort = useAppSelector(selectCanSort);
  const isMicrophoneBlocked =
    status === 'permissionDenied' || status === 'unavailable';

  return (
    <View style={styles.actions}>
      {status === 'listening' ? (
        <Button
          label="Stop"
          icon={CircleStopIcon}
          variant="tonal"
          onPress={stopListening}
        />
      ) : (
        <Touchable
          aria-label="Speak to the cat"
          disabled={isMicrophoneBlocked || isSorting}
          style={[
            styles.microphone,
            isMicrophoneBlocked && styles.disabledMicrophone,
          ]}
          onPress={startListening}
        >
          <AppIcon
            icon={isMicrophoneBlocked ? MicOffIcon : MicIcon}
            size={24}
            color={isMicrophoneBlocked ? 'textSecondary' : 'onPrimaryContainer'}
          />
        </Touchable>
      )}
      <Button
        label="Sort"
        disabled={!canSort}
        isBusy={isSorting}
        style={styles.sortButton}
        onPress={onSort}
      />
    </View>
  );
}
