import { useNavigation } from '@react-navigation/native';
import dayjs from 'dayjs';
import CloudIcon from 'lucide-react-native/icons/cloud';
import GaugeIcon from 'lucide-react-native/icons/gauge';
import { ListRow } from '../../../components/ListRow/ListRow';
import { PlusBadge } from '../../../components/PlusBadge/PlusBadge';
import { RowGroup } from '../../../components/RowGroup/RowGroup';
import { Section } from '../../../components/Section/Section';
import { SwitchRow } from '../../../components/SwitchRow/SwitchRow';
import { useDependencies } from '../../../context/DependenciesContext';
import {
  DAILY_CALL_LIMIT,
  getQuotaResetTimestamp,
} from '../../../domain/cloud/quota';
import { useAsyncHandler } from '../../../hooks/useAsyncHandler';
import { useQuery } from '../../../hooks/useQuery';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import { selectIsPlusActive, selectSettings } from '../../../redux/selectors';
import {
  loadRemainingCallCount,
  setCloudConsent,
} from '../../../redux/thunks/cloudThunks';

const CONSENT_ROW_PROPS = {
  icon: CloudIcon,
  tint: 'sky',
  title: 'Allow cloud sorting',
  subtitle: 'Never sends your saved tasks',
} as const;

export function CloudSection() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { clock } = useDependencies();
  const { cloudConsent } = useAppSelector(selectSettings);
  const isPlusActive = useAppSelector(selectIsPlusActive);
  const { data: remainingCallCount } = useQuery(loadRemainingCallCount);
  const changeConsent = useAsyncHandler((isGiven: boolean) =>
    dispatch(setCloudConsent(isGiven)),
  );
  const resetTime = dayjs(getQuotaResetTimestamp(clock.getTimestamp())).format(
    'HH:mm',
  );

  return (
    <Section title="Cloud sorting">
      <RowGroup>
        {isPlusActive || cloudConsent ? (
          <SwitchRow
            {...CONSENT_ROW_PROPS}
            isOn={cloudConsent}
            onChange={changeConsent}
          />
        ) : (
          <ListRow
            {...CONSENT_ROW_PROPS}
            trailing={<PlusBadge />}
            onPress={() => navigation.navigate('Paywall')}
          />
        )}
        {isPlusActive && remainingCallCount !== undefined && (
          <ListRow
            icon={GaugeIcon}
            tint="sky"
            title="Uses left today"
            subtitle={`Resets at ${resetTime}, your time`}
            value={`${remainingCallCount} of ${DAILY_CALL_LIMIT}`}
          />
        )}
      </RowGroup>
    </Section>
  );
}
