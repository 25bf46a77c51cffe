import { AppText } from '../../../components/AppText/AppText';
import { SurfaceCard } from '../../../components/SurfaceCard/SurfaceCard';
import { formatLongDate } from '../../../domain/dates/formatDate';
import { getLocalDate } from '../../../domain/dates/localDate';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useAppSelector } from '../../../redux/hooks';
import { selectSettings, selectToday } from '../../../redux/selectors';
import { paywallStyles } from '../PaywallScreen.styles';

export function SubscriberCard() {
  const today = useAppSelector(selectToday);
  const { plusExpiresAt } = useAppSelector(selectSettings);
  useAnnouncement('Plus is on');

  return (
    <SurfaceCard style={paywallStyles.stack}>
      <AppText role="heading" variant="heading">
        Plus is on. Thank you.
      </AppText>
      {plusExpiresAt !== null && (
        <AppText color="textSecondary">
          This period runs until{' '}
          {formatLongDate(getLocalDate(plusExpiresAt, 0), today)}.
        </AppText>
      )}
      <AppText color="textSecondary">
        You can change or cancel it in your store account. What you’ve saved
        stays readable either way.
      </AppText>
    </SurfaceCard>
  );
}
