import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import CardBack from '../../../assets/artwork/card-back.svg';
import { AppText } from '../../../components/AppText/AppText';
import { Button } from '../../../components/Button/Button';
import { Touchable } from '../../../components/Touchable/Touchable';
import { useStyles } from '../../../hooks/useStyles';
import { createCardDrawStyles } from '../CardDrawScreen.styles';
import { CardDeck, useCardSize } from './CardDeck';
import { CardLayout } from './CardLayout';

const SWIPE_DISTANCE = 24;

export function FaceDownView({ onTurn }: { onTurn: () => void }) {
  const styles = useStyles(createCardDrawStyles);
  const cardSize = useCardSize();
  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .onEnd(onTurn)
    .withTestId('card-swipe');

  return (
    <CardLayout footer={<Button label="Turn it over" onPress={onTurn} />}>
      <CardDeck>
        <GestureDetector gesture={swipeGesture}>
          <View collapsable={false} style={styles.cardBack}>
            <Touchable
              aria-label="Face-down card"
              accessibilityHint="Turns the card over"
              onPress={onTurn}
            >
              <CardBack {...cardSize} />
            </Touchable>
          </View>
        </GestureDetector>
      </CardDeck>
      <View style={styles.caption}>
        <AppText role="heading" variant="title" align="center">
          I picked one for you
        </AppText>
        <AppText color="textSecondary" align="center">
          Tap or swipe when you’re ready.
        </AppText>
      </View>
    </CardLayout>
  );
}
