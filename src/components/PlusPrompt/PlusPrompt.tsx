import { useNavigation } from '@react-navigation/native';
import SparkleIcon from 'lucide-react-native/icons/sparkle';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { AppText } from '../AppText/AppText';
import { Button } from '../Button/Button';
import { IconTile } from '../IconTile/IconTile';
import { SurfaceCard } from '../SurfaceCard/SurfaceCard';
import { plusPromptStyles } from './PlusPrompt.styles';

interface PlusPromptProps {
  title: string;
  message: string;
}

export function PlusPrompt({ title, message }: PlusPromptProps) {
  const navigation = useNavigation();
  const { isLargeText } = useTheme();

  return (
    <SurfaceCard style={plusPromptStyles.card}>
      <View style={plusPromptStyles.summary}>
        {!isLargeText && <IconTile icon={SparkleIcon} tint="plus" size={48} />}
        <View style={plusPromptStyles.texts}>
          <AppText variant="button">{title}</AppText>
          <AppText variant="label" color="textSecondary">
            {message}
          </AppText>
        </View>
      </View>
      <Button
        label="See Plus"
        variant="tonal"
        isCompact
        onPress={() => navigation.navigate('Paywall')}
      />
    </SurfaceCard>
  );
}
