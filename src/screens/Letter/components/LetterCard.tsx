import { View } from 'react-native';
import { AppText } from '../../../components/AppText/AppText';
import { CharacterIllustration } from '../../../components/CharacterIllustration/CharacterIllustration';
import { CharmRow } from '../../../components/ShelfRow/CharmRow';
import { CHARMS_PER_ROW } from '../../../components/ShelfRow/ShelfRow';
import { SurfaceCard } from '../../../components/SurfaceCard/SurfaceCard';
import type { Charm } from '../../../domain/charms/charm';
import { PARAGRAPH_SEPARATOR } from '../../../domain/letters/weeklyLetter';
import { letterStyles } from '../LetterScreen.styles';

interface LetterCardProps {
  body: string;
  charms: Charm[];
}

export function LetterCard({ body, charms }: LetterCardProps) {
  const [salutation, ...paragraphs] = body.split(PARAGRAPH_SEPARATOR);

  return (
    <>
      <View style={letterStyles.character}>
        <CharacterIllustration pose="dogLetter" size={120} />
      </View>
      <SurfaceCard variant="warm" style={letterStyles.card}>
        <AppText variant="heading" color="onSurfaceWarm">
          {salutation}
        </AppText>
        {paragraphs.map(paragraph => (
          <AppText
            key={paragraph}
            color="onSurfaceWarm"
            style={letterStyles.paragraph}
          >
            {paragraph}
          </AppText>
        ))}
        <AppText
          variant="button"
          color="onSurfaceWarm"
          style={letterStyles.signature}
        >
          The dog
        </AppText>
        <CharmRow charms={charms.slice(-CHARMS_PER_ROW)} />
      </SurfaceCard>
    </>
  );
}
