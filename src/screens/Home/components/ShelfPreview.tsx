import { useNavigation } from '@react-navigation/native';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { AppIcon } from '../../../components/AppIcon/AppIcon';
import { AppText } from '../../../components/AppText/AppText';
import { CharacterIllustration } from '../../../components/CharacterIllustration/CharacterIllustration';
import { CharmRow } from '../../../components/ShelfRow/CharmRow';
import { ShelfRow } from '../../../components/ShelfRow/ShelfRow';
import { SurfaceCard } from '../../../components/SurfaceCard/SurfaceCard';
import { Touchable } from '../../../components/Touchable/Touchable';
import { useStyles } from '../../../hooks/useStyles';
import { useAppSelector } from '../../../redux/hooks';
import {
  selectRecentCharms,
  selectWeekCharmCount,
} from '../../../redux/selectors';
import { createHomeStyles } from '../HomeScreen.styles';

export function ShelfPreview() {
  const styles = useStyles(createHomeStyles);
  const navigation = useNavigation();
  const charms = useAppSelector(selectRecentCharms);
  const weekCharmCount = useAppSelector(selectWeekCharmCount);
  const detail =
    weekCharmCount > 0 ? `${weekCharmCount} this week` : 'No hurry to fill it';

  return (
    <Touchable
      aria-label={`Your shelf, ${detail}`}
      onPress={() => navigation.navigate('Shelf')}
    >
      <SurfaceCard variant="warm" style={styles.shelf}>
        <View style={styles.shelfHeading}>
          <AppText variant="button" color="onSurfaceWarm">
            Your shelf
          </AppText>
          <View style={styles.shelfDetail}>
            <AppText variant="label" color="onSurfaceWarm">
              {detail}
            </AppText>
            <AppIcon icon={ChevronRightIcon} size={16} color="onSurfaceWarm" />
          </View>
        </View>
        {charms.length > 0 ? (
          <CharmRow charms={charms} />
        ) : (
          <ShelfRow>
            <View />
            <View />
            <CharacterIllustration pose="dogRest" size={76} />
          </ShelfRow>
        )}
      </SurfaceCard>
    </Touchable>
  );
}
