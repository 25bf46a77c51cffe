import { useNavigation } from '@react-navigation/native';
import HistoryIcon from 'lucide-react-native/icons/history';
import ListChecksIcon from 'lucide-react-native/icons/list-checks';
import MailIcon from 'lucide-react-native/icons/mail';
import NotebookPenIcon from 'lucide-react-native/icons/notebook-pen';
import RepeatIcon from 'lucide-react-native/icons/repeat';
import SparkleIcon from 'lucide-react-native/icons/sparkle';
import { AppText } from '../../../components/AppText/AppText';
import { IconTile } from '../../../components/IconTile/IconTile';
import { ListRow } from '../../../components/ListRow/ListRow';
import { RowGroup } from '../../../components/RowGroup/RowGroup';
import { SurfaceCard } from '../../../components/SurfaceCard/SurfaceCard';
import { Touchable } from '../../../components/Touchable/Touchable';
import { useTheme } from '../../../context/ThemeContext';
import { useStyles } from '../../../hooks/useStyles';
import { createHomeStyles } from '../HomeScreen.styles';

const SHORTCUTS = [
  { routeName: 'Lists', title: 'Lists', icon: ListChecksIcon, tint: 'mint' },
  {
    routeName: 'Recurrings',
    title: 'Recurring',
    icon: RepeatIcon,
    tint: 'sky',
  },
  { routeName: 'History', title: 'History', icon: HistoryIcon, tint: 'lilac' },
  {
    routeName: 'Report',
    title: 'Report',
    icon: NotebookPenIcon,
    tint: 'peach',
  },
  { routeName: 'Letters', title: 'Letters', icon: MailIcon, tint: 'lime' },
  { routeName: 'Paywall', title: 'Plus', icon: SparkleIcon, tint: 'plus' },
] as const;

export function ShortcutGrid() {
  const styles = useStyles(createHomeStyles);
  const navigation = useNavigation();
  const { isLargeText } = useTheme();

  return isLargeText ? (
    <RowGroup>
      {SHORTCUTS.map(({ routeName, ...rowProps }) => (
        <ListRow
          key={routeName}
          {...rowProps}
          onPress={() => navigation.navigate(routeName)}
        />
      ))}
    </RowGroup>
  ) : (
    <SurfaceCard style={styles.shortcutGrid}>
      {SHORTCUTS.map(({ routeName, title, icon, tint }) => (
        <Touchable
          key={routeName}
          style={styles.shortcut}
          onPress={() => navigation.navigate(routeName)}
        >
          <IconTile icon={icon} tint={tint} size={48} />
          <AppText variant="caption">{title}</AppText>
        </Touchable>
      ))}
    </SurfaceCard>
  );
}
