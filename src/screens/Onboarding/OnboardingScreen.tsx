import { ProfileQuestionnaire } from '../../components/ProfileQuestionnaire/ProfileQuestionnaire';
import {
  DEFAULT_ANSWERS,
  type ProfileAnswers,
} from '../../domain/profile/profile';
import { useAsyncHandler } from '../../hooks/useAsyncHandler';
import { useAppDispatch } from '../../redux/hooks';
import { saveProfile } from '../../redux/thunks/preferenceThunks';

export function OnboardingScreen() {
  const dispatch = useAppDispatch();
  const finishOnboarding = useAsyncHandler((answers: ProfileAnswers) =>
    dispatch(saveProfile(answers)),
  );

  return (
    <ProfileQuestionnaire
      initialAnswers={DEFAULT_ANSWERS}
      submitLabel="Let’s begin"
      onSubmit={finishOnboarding}
      exitLabel="Skip"
      onExit={finishOnboarding}
    />
  );
}
