import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useStyles } from '../../hooks/useStyles';
import { AppText } from '../AppText/AppText';
import { CheckCircle } from '../CheckCircle/CheckCircle';
import { IconTile } from '../IconTile/IconTile';
import { RadioCard } from '../RadioCard/RadioCard';
import { createProfileQuestionnaireStyles } from './ProfileQuestionnaire.styles';
import type { AnswerOption } from './profileQuestions';

interface AnswerCardProps {
  option: AnswerOption;
  isSelected: boolean;
  onPress: () => void;
}

export function AnswerCard({ option, isSelected, onPress }: AnswerCardProps) {
  const styles = useStyles(createProfileQuestionnaireStyles);
  const { isLargeText } = useTheme();

  return (
    <RadioCard
      label={`${option.title}, ${option.subtitle}`}
      isSelected={isSelected}
      onPress={onPress}
    >
      {!isLargeText && (
        <IconTile icon={option.icon} tint={option.tint} size={48} />
      )}
      <View style={styles.answerTexts}>
        <AppText variant="button">{option.title}</AppText>
        <AppText variant="label" color="textSecondary">
          {option.subtitle}
        </AppText>
      </View>
      <CheckCircle isChecked={isSelected} />
    </RadioCard>
  );
}
