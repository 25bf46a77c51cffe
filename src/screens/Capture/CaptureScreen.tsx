import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { CharacterIllustration } from '../../components/CharacterIllustration/CharacterIllustration';
import { CharacterMessage } from '../../components/CharacterMessage/CharacterMessage';
import { Screen } from '../../components/Screen/Screen';
import { ScreenScrollView } from '../../components/Screen/ScreenScrollView';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useStyles } from '../../hooks/useStyles';
import { createCaptureStyles } from './CaptureScreen.styles';
import { CaptureActions } from './components/CaptureActions';
import { ConsentDialog } from './components/ConsentDialog';
import { DictationHint } from './components/DictationHint';
import { DraftField } from './components/DraftField';
import { LiveTranscript } from './components/LiveTranscript';
import { useDictation } from './useDictation';
import { useSortFlow } from './useSortFlow';

export function CaptureScreen() {
  const styles = useStyles(createCaptureStyles);
  const isCompactLayout = useIsCompactLayout();
  const dictation = useDictation();
  const {
    isSorting,
    isConsentPending,
    requestSort,
    answerConsent,
    dismissConsent,
  } = useSortFlow(dictation.stopListening);
  const isListening = dictation.status === 'listening';

  return (
    <Screen
      header={<ScreenHeader title="Tell the cat" />}
      footer={
        <CaptureActions
          dictation={dictation}
          isSorting={isSorting}
          onSort={requestSort}
        />
      }
    >
      <ScreenScrollView contentContainerStyle={styles.content}>
        {isListening && (
          <View style={styles.listeningHeader}>
            {!isCompactLayout && (
              <CharacterIllustration
                pose="catListen"
                size={184}
                circleColor="primaryContainer"
                isAnimated
              />
            )}
            <AppText variant="heading" align="center">
              I’m listening. Take your time.
            </AppText>
          </View>
        )}
        {!isListening && !isCompactLayout && (
          <CharacterMessage
            pose={isSorting ? 'catWrite' : 'catIdle'}
            message={
              isSorting
                ? 'One moment.\nI’m tidying it up.'
                : 'Any order is fine.\nI’ll tidy it up for you.'
            }
          />
        )}
        {isListening ? (
          <LiveTranscript audioLevel={dictation.audioLevel} />
        ) : (
          <DraftField readOnly={isSorting} />
        )}
        <DictationHint status={dictation.status} />
      </ScreenScrollView>
      {isConsentPending && (
        <ConsentDialog onAnswer={answerConsent} onClose={dismissConsent} />
      )}
    </Screen>
  );
}
