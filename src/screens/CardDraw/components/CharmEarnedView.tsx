import SparkleIcon from 'lucide-react-native/icons/sparkle';
import { Animated, View } from 'react-native';
import { AppText } from '../../../components/AppText/AppText';
import { Button } from '../../../components/Button/Button';
import { CharacterIllustration } from '../../../components/CharacterIllustration/CharacterIllustration';
import { CharmImage } from '../../../components/CharmImage/CharmImage';
import { Screen } from '../../../components/Screen/Screen';
import { ScreenScrollView } from '../../../components/Screen/ScreenScrollView';
import { ScreenHeader } from '../../../components/ScreenHeader/ScreenHeader';
import { ShelfRow } from '../../../components/ShelfRow/ShelfRow';
import { SurfaceCard } from '../../../components/SurfaceCard/SurfaceCard';
import { useTheme } from '../../../context/ThemeContext';
import { getCharmName, type Charm } from '../../../domain/charms/charm';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useCloseScreen } from '../../../hooks/useCloseScreen';
import { useEntranceProgress } from '../../../hooks/useEntranceProgress';
import { useStyles } from '../../../hooks/useStyles';
import { useAppSelector } from '../../../redux/hooks';
import { selectRecentCharms } from '../../../redux/selectors';
import { useAutoClose } from '../useAutoClose';
import {
  createCharmEarnedStyles,
  SPARKLE_COLOR,
} from './CharmEarnedView.styles';

const RETURN_DELAY_MS = 2500;
const ANIMATION_DURATION_MS = 900;
/** The share of the animation in which the charm grows. It lands on the plank in the rest. */
const GROWTH_FRACTION = 4 / 9;
const PREVIOUS_CHARM_COUNT = 2;

interface CharmEarnedViewProps {
  charm: Charm;
  onUndo: (charm: Charm) => void;
}

export function CharmEarnedView({ charm, onUndo }: CharmEarnedViewProps) {
  const styles = useStyles(createCharmEarnedStyles);
  const { isReducedMotion } = useTheme();
  const progress = useEntranceProgress(ANIMATION_DURATION_MS);
  const previousCharms = useAppSelector(selectRecentCharms)
    .filter(({ id }) => id !== charm.id)
    .slice(-PREVIOUS_CHARM_COUNT);
  const closeScreen = useCloseScreen();
  useAutoClose(RETURN_DELAY_MS);
  const message = `A little ${getCharmName(charm.shape)} for your shelf.`;
  useAnnouncement(`One thing, done. ${message}`);

  const inputRange = [0, GROWTH_FRACTION, 1];
  const fadeStyle = { opacity: progress };
  const growthStyle = {
    transform: [
      { scale: progress.interpolate({ inputRange, outputRange: [0.6, 1, 1] }) },
    ],
  };
  const landingStyle = {
    opacity: progress.interpolate({ inputRange, outputRange: [0, 0, 1] }),
    transform: [
      {
        translateY: progress.interpolate({
          inputRange,
          outputRange: [-48, -48, 0],
        }),
      },
    ],
  };

  return (
    <Screen
      header={
        <ScreenHeader
          navigationButton="none"
          trailing={
            <Button label="Undo" variant="text" onPress={() => onUndo(charm)} />
          }
        />
      }
      footer={<Button label="Back to Home" onPress={closeScreen} />}
    >
      <ScreenScrollView>
        <View style={styles.summary}>
          <View style={styles.outerCircle}>
            <View style={styles.innerCircle}>
              <Animated.View
                style={[
                  styles.fullWidth,
                  isReducedMotion ? fadeStyle : growthStyle,
                ]}
              >
                <CharmImage charm={charm} />
              </Animated.View>
            </View>
            {[
              styles.sparkleTopLeft,
              styles.sparkleTopRight,
              styles.sparkleBottomLeft,
              styles.sparkleBottomRight,
            ].map((position, index) => (
              <View key={index} aria-hidden style={position}>
                <SparkleIcon
                  size={22}
                  color={SPARKLE_COLOR}
                  fill={SPARKLE_COLOR}
                />
              </View>
            ))}
          </View>
          <AppText role="heading" variant="title" align="center">
            One thing, done
          </AppText>
          <AppText color="textSecondary" align="center">
            {message}
          </AppText>
        </View>
        <SurfaceCard aria-hidden variant="warm" style={styles.shelfCard}>
          <CharacterIllustration pose="tanukiCheer" size={108} />
          <View style={styles.shelf}>
            <ShelfRow slotCount={PREVIOUS_CHARM_COUNT + 1}>
              {previousCharms.map(previousCharm => (
                <CharmImage key={previousCharm.id} charm={previousCharm} />
              ))}
              <Animated.View
                style={[
                  styles.fullWidth,
                  isReducedMotion ? fadeStyle : landingStyle,
                ]}
              >
                <CharmImage charm={charm} />
              </Animated.View>
            </ShelfRow>
          </View>
        </SurfaceCard>
      </ScreenScrollView>
    </Screen>
  );
}
