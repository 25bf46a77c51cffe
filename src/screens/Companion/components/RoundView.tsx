import FootprintsIcon from 'lucide-react-native/icons/footprints';
import { useCallback, useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText/AppText';
import { Button } from '../../../components/Button/Button';
import { ButtonPair } from '../../../components/ButtonPair/ButtonPair';
import { PlusPrompt } from '../../../components/PlusPrompt/PlusPrompt';
import { Screen } from '../../../components/Screen/Screen';
import { ScreenScrollView } from '../../../components/Screen/ScreenScrollView';
import { ScreenHeader } from '../../../components/ScreenHeader/ScreenHeader';
import { StepNote } from '../../../components/StepNote/StepNote';
import { SurfaceCard } from '../../../components/SurfaceCard/SurfaceCard';
import type { CompanionRound } from '../../../domain/companion/companionRound';
import { getSuggestedStep } from '../../../domain/suggestedSteps/getSuggestedStep';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useAsyncHandler } from '../../../hooks/useAsyncHandler';
import { useBookmark } from '../../../hooks/useBookmark';
import { useCloseScreen } from '../../../hooks/useCloseScreen';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import { selectIsPlusActive } from '../../../redux/selectors';
import { startCompanionRound } from '../../../redux/thunks/companionThunks';
import { companionStyles } from '../CompanionScreen.styles';
import { useRoundNotification } from '../useRoundNotification';
import { NotificationHint } from './NotificationHint';
import { TimerRing } from './TimerRing';

const ROUND_OVER_MESSAGE = 'That’s 3 minutes. Stopping here is fine too.';

export function RoundView({ task, endsAt }: CompanionRound) {
  const dispatch = useAppDispatch();
  const closeScreen = useCloseScreen();
  const isPlusActive = useAppSelector(selectIsPlusActive);
  const { data: bookmark } = useBookmark(task.id);
  const notificationStatus = useRoundNotification(endsAt);
  const [isOver, setIsOver] = useState(false);
  const markOver = useCallback(() => setIsOver(true), []);
  const startNextRound = useAsyncHandler(() =>
    dispatch(startCompanionRound(task.id)),
  );
  const stopButton = (
    <Button label="Stop" variant="tonal" onPress={closeScreen} />
  );
  useAnnouncement(isOver ? ROUND_OVER_MESSAGE : null);

  return (
    <Screen
      header={
        <ScreenHeader
          label={task.title}
          title="Just 3 minutes"
          navigationButton="close"
        />
      }
      footer={
        isOver && isPlusActive ? (
          <ButtonPair
            primary={<Button label="One more round" onPress={startNextRound} />}
            secondary={stopButton}
          />
        ) : (
          stopButton
        )
      }
    >
      <ScreenScrollView>
        <View style={companionStyles.timerArea}>
          <TimerRing endsAt={endsAt} onEnd={markOver} />
        </View>
        <SurfaceCard style={companionStyles.stepCard}>
          <StepNote
            icon={FootprintsIcon}
            label="Small step"
            text={bookmark?.nextStep || getSuggestedStep(task)}
            variant="heading"
            color="textPrimary"
          />
        </SurfaceCard>
        {isOver ? (
          <AppText color="textSecondary" align="center">
            {ROUND_OVER_MESSAGE}
          </AppText>
        ) : (
          <NotificationHint status={notificationStatus} />
        )}
        {isOver && !isPlusActive && (
          <PlusPrompt
            title="More rounds come with Plus"
            message="Your task is right where you left it."
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
