import { useNavigation } from '@react-navigation/native';
import GiftIcon from 'lucide-react-native/icons/gift';
import LockIcon from 'lucide-react-native/icons/lock';
import MailIcon from 'lucide-react-native/icons/mail';
import { ListRow } from '../../../components/ListRow/ListRow';
import { PlusBadge } from '../../../components/PlusBadge/PlusBadge';
import { SurfaceCard } from '../../../components/SurfaceCard/SurfaceCard';
import { formatWeekRange } from '../../../domain/dates/formatDate';
import type { WeeklyLetter } from '../../../domain/letters/weeklyLetter';
import { useAsyncHandler } from '../../../hooks/useAsyncHandler';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import {
  selectIsPlusActive,
  selectSettings,
  selectToday,
} from '../../../redux/selectors';
import { unlockLetter } from '../../../redux/thunks/letterThunks';
import { lettersStyles } from '../LettersScreen.styles';

export function LetterRow({
  letter: { weekStart, unlockedAt },
}: {
  letter: WeeklyLetter;
}) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const today = useAppSelector(selectToday);
  const isPlusActive = useAppSelector(selectIsPlusActive);
  const { freeLetterUsed } = useAppSelector(selectSettings);
  const isLocked = unlockedAt === null && !isPlusActive;
  const title = formatWeekRange(weekStart, today);

  const openLetter = useAsyncHandler(async () => {
    if (unlockedAt === null) {
      await dispatch(unlockLetter(weekStart));
    }
    navigation.navigate('Letter', { weekStart, isFreeLetter: isLocked });
  });

  return (
    <SurfaceCard style={lettersStyles.card}>
      {isLocked && freeLetterUsed ? (
        <ListRow
          icon={LockIcon}
          tint="gray"
          title={title}
          subtitle="Kept for you"
          trailing={<PlusBadge />}
          onPress={() => navigation.navigate('Paywall')}
        />
      ) : (
        <ListRow
          icon={isLocked ? GiftIcon : MailIcon}
          tint="lime"
          title={title}
          subtitle={isLocked ? 'Open as your free letter' : undefined}
          onPress={openLetter}
        />
      )}
    </SurfaceCard>
  );
}
