import SmartphoneIcon from 'lucide-react-native/icons/smartphone';
import { View } from 'react-native';
import { CharacterMessage } from '../../../components/CharacterMessage/CharacterMessage';
import { Notice } from '../../../components/Notice/Notice';
import {
  MAX_ITEMS_PER_CALL,
  type FallbackReason,
} from '../../../domain/cloud/cloudSorting';
import { DAILY_CALL_LIMIT } from '../../../domain/cloud/quota';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useStyles } from '../../../hooks/useStyles';
import { useAppSelector } from '../../../redux/hooks';
import { selectAnswers } from '../../../redux/selectors';
import { selectProposals } from '../../../redux/slices/reviewSlice';
import type { RootState } from '../../../redux/store';
import { createReviewStyles } from '../ReviewScreen.styles';

const FALLBACK_MESSAGES: Record<FallbackReason, string> = {
  offline: 'You’re offline, so I sorted these on this phone.',
  limitReached: `Today’s ${DAILY_CALL_LIMIT} cloud sorts are used, so I sorted these on this phone.`,
  noAnswer: 'The cloud didn’t answer, so I sorted these on this phone.',
  tooManyItems: `The cloud takes up to ${MAX_ITEMS_PER_CALL} things at a time, so I sorted the rest on this phone.`,
};

const selectDeferredCount = (state: RootState): number =>
  selectProposals(state).filter(
    proposal => proposal.isDeferredByLimit && proposal.statedBucket === null,
  ).length;

export function ReviewNotices() {
  const styles = useStyles(createReviewStyles);
  const fallbackReason = useAppSelector(state => state.review.fallbackReason);
  const deferredCount = useAppSelector(selectDeferredCount);
  const { dailyTaskLimit } = useAppSelector(selectAnswers);
  const fallbackMessage = fallbackReason && FALLBACK_MESSAGES[fallbackReason];
  useAnnouncement(fallbackMessage);

  return (
    <>
      {fallbackMessage !== null && (
        <View style={styles.notice}>
          <Notice icon={SmartphoneIcon} message={fallbackMessage} />
        </View>
      )}
      {deferredCount > 0 && (
        <View style={styles.notice}>
          <CharacterMessage
            pose="dogIdle"
            message={`${dailyTaskLimit} things are enough for a day, so I kept ${deferredCount} for later. Change any you like.`}
          />
        </View>
      )}
    </>
  );
}
