import ArchiveRestoreIcon from 'lucide-react-native/icons/archive-restore';
import CalendarCheckIcon from 'lucide-react-native/icons/calendar-check';
import CloudIcon from 'lucide-react-native/icons/cloud';
import MailIcon from 'lucide-react-native/icons/mail';
import TimerIcon from 'lucide-react-native/icons/timer';
import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { IconTile } from '../../components/IconTile/IconTile';
import { Screen } from '../../components/Screen/Screen';
import { ScreenScrollView } from '../../components/Screen/ScreenScrollView';
import { DAILY_CALL_LIMIT } from '../../domain/cloud/quota';
import { useAppSelector } from '../../redux/hooks';
import { selectIsPlusActive } from '../../redux/selectors';
import { PaywallHeader } from './components/PaywallHeader';
import { PaywallLinks } from './components/PaywallLinks';
import { PlanOffer } from './components/PlanOffer';
import { SubscriberCard } from './components/SubscriberCard';
import { paywallStyles } from './PaywallScreen.styles';

const BENEFITS = [
  {
    text: 'Stored tasks back, and all your history',
    icon: ArchiveRestoreIcon,
    tint: 'peach',
  },
  { text: '3-minute companion and bookmarks', icon: TimerIcon, tint: 'mint' },
  { text: 'A suggested day to start', icon: CalendarCheckIcon, tint: 'lilac' },
  { text: 'Daily reports and weekly letters', icon: MailIcon, tint: 'lime' },
  {
    text: `Cloud AI sorting, up to ${DAILY_CALL_LIMIT} uses a day`,
    icon: CloudIcon,
    tint: 'sky',
  },
] as const;

export function PaywallScreen() {
  const isPlusActive = useAppSelector(selectIsPlusActive);

  return (
    <Screen isHeaderTinted header={<PaywallHeader />}>
      <ScreenScrollView contentContainerStyle={paywallStyles.content}>
        <View style={paywallStyles.benefits}>
          {BENEFITS.map(({ text, icon, tint }) => (
            <View key={text} style={paywallStyles.benefit}>
              <IconTile icon={icon} tint={tint} size={32} />
              <AppText variant="bodyStrong">{text}</AppText>
            </View>
          ))}
        </View>
        {isPlusActive ? <SubscriberCard /> : <PlanOffer />}
        <PaywallLinks />
      </ScreenScrollView>
    </Screen>
  );
}
