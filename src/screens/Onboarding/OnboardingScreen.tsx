import { useState } from 'react';
import { ProfileQuestionnaire } from '../../components/ProfileQuestionnaire/ProfileQuestionnaire';
import { DEFAULT_ANSWERS } from '../../domain/profile/profile';
import { useAsyncHandler } from '../../hooks/useAsyncHandler';
import { useAppDispatch } from '../../redux/hooks';
import { saveProfile } from '../../redux/thunks/preferenceThunks';

export function OnboardingScreen() {
  const dispatch = useAppDispatch();
  const [answers, setAnswers] = useState(DEFAULT_ANSWERS);
  const finishOnboarding = useAsyncHandler(() =>
    dispatch(saveProfile(answers)),
  );

  return (
    <ProfileQuestionnaire
      answers={answers}
      onChange={setAnswers}
      submitLabel="Let’s begin"
      exitLabel="Skip"
      onSubmit={finishOnboarding}
    />
  );
}
