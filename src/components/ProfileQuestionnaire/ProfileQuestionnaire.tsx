import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { clamp } from '../../domain/numbers/clamp';
import type { ProfileAnswers } from '../../domain/profile/profile';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useStyles } from '../../hooks/useStyles';
import { AppText } from '../AppText/AppText';
import { Button } from '../Button/Button';
import { CharacterIllustration } from '../CharacterIllustration/CharacterIllustration';
import { IconButton } from '../IconButton/IconButton';
import { Screen } from '../Screen/Screen';
import { ScreenScrollView } from '../Screen/ScreenScrollView';
import { AnswerCard } from './AnswerCard';
import { createProfileQuestionnaireStyles } from './ProfileQuestionnaire.styles';
import { PROFILE_QUESTIONS } from './profileQuestions';

const ILLUSTRATION_MAX_SIZE = 184;
const ILLUSTRATION_MIN_SIZE = 72;
const HEIGHT_WITHOUT_ILLUSTRATION = 660;

interface ProfileQuestionnaireProps {
  answers: ProfileAnswers;
  onChange: (answers: ProfileAnswers) => void;
  submitLabel: string;
  /** The label of the button that submits before the last question. */
  exitLabel: string;
  onSubmit: () => void;
}

export function ProfileQuestionnaire({
  answers,
  onChange,
  submitLabel,
  exitLabel,
  onSubmit,
}: ProfileQuestionnaireProps) {
  const styles = useStyles(createProfileQuestionnaireStyles);
  const spareHeight =
    useWindowDimensions().height - HEIGHT_WITHOUT_ILLUSTRATION;

  const [questionIndex, setQuestionIndex] = useState(0);
  const { field, title, pose, options } = PROFILE_QUESTIONS[questionIndex];
  useAnnouncement(questionIndex > 0 ? title : null);
  const isLastQuestion = questionIndex === PROFILE_QUESTIONS.length - 1;

  return (
    <Screen
      header={
        <View style={styles.header}>
          {questionIndex > 0 && (
            <IconButton
              icon={ChevronLeftIcon}
              label="Previous question"
              onPress={() => setQuestionIndex(questionIndex - 1)}
            />
          )}
          <View style={styles.pageIndicator}>
            {PROFILE_QUESTIONS.map(question => (
              <View
                key={question.field}
                style={[
                  styles.dot,
                  question.field === field && styles.currentDot,
                ]}
              />
            ))}
          </View>
          <Button label={exitLabel} variant="text" onPress={onSubmit} />
        </View>
      }
      footer={
        isLastQuestion ? (
          <Button label={submitLabel} onPress={onSubmit} />
        ) : (
          <Button
            label="Next"
            onPress={() => setQuestionIndex(questionIndex + 1)}
          />
        )
      }
    >
      <ScreenScrollView key={field}>
        <View style={styles.illustration}>
          <CharacterIllustration
            pose={pose}
            size={clamp(
              spareHeight,
              ILLUSTRATION_MIN_SIZE,
              ILLUSTRATION_MAX_SIZE,
            )}
            circleColor="primaryContainer"
            isAnimated
          />
        </View>
        <View style={styles.question}>
          <AppText variant="label" color="textSecondary">
            Question {questionIndex + 1} of {PROFILE_QUESTIONS.length}
          </AppText>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
        </View>
        <View role="radiogroup" aria-label={title} style={styles.answers}>
          {options.map(option => (
            <AnswerCard
              key={option.title}
              option={option}
              isSelected={option.answer[field] === answers[field]}
              onPress={() => onChange({ ...answers, ...option.answer })}
            />
          ))}
        </View>
      </ScreenScrollView>
    </Screen>
  );
}
