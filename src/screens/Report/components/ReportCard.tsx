import PencilIcon from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppIcon } from '../../../components/AppIcon/AppIcon';
import { AppText } from '../../../components/AppText/AppText';
import { CharacterIllustration } from '../../../components/CharacterIllustration/CharacterIllustration';
import { CharmImage } from '../../../components/CharmImage/CharmImage';
import { TINTS } from '../../../constants/colors';
import { useTheme } from '../../../context/ThemeContext';
import type { Charm } from '../../../domain/charms/charm';
import { formatLongDate } from '../../../domain/dates/formatDate';
import type { LocalDate } from '../../../domain/dates/localDate';
import type { ReportColor } from '../../../domain/reports/report';
import { useAppSelector } from '../../../redux/hooks';
import { selectToday } from '../../../redux/selectors';
import { reportStyles } from '../ReportScreen.styles';

const MAX_CHARM_COUNT = 8;

interface ReportCardProps {
  date: LocalDate;
  color: ReportColor;
  charms: Charm[];
  isEditable?: boolean;
  children: ReactNode;
}

export function ReportCard({
  date,
  color,
  charms,
  isEditable,
  children,
}: ReportCardProps) {
  const { colors } = useTheme();
  const today = useAppSelector(selectToday);
  const { fill, text } = TINTS[color];

  return (
    <View style={[reportStyles.card, { backgroundColor: colors[fill] }]}>
      <View style={reportStyles.cardHeading}>
        <AppText variant="overline" color={text}>
          {formatLongDate(date, today)}
        </AppText>
        {isEditable && <AppIcon icon={PencilIcon} size={18} color={text} />}
      </View>
      {children}
      <View aria-hidden style={reportStyles.cardArtwork}>
        <View style={reportStyles.charms}>
          {charms.slice(-MAX_CHARM_COUNT).map(charm => (
            <CharmImage key={charm.id} charm={charm} size={48} />
          ))}
        </View>
        <CharacterIllustration pose="catWrite" size={104} />
      </View>
    </View>
  );
}
