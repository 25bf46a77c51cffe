import { ProfileQuestionnaire } from '../../components/ProfileQuestionnaire/ProfileQuestionnaire';
import type { ProfileAnswers } from '../../domain/profile/profile';
import { useAsyncHandler } from '../../hooks/useAsyncHandler';
import type { ScreenPropsOf } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectAnswers } from '../../redux/selectors';
import { saveProfile } from '../../redux/thunks/preferenceThunks';

export function ProfileEditorScreen({
  navigation,
}: ScreenPropsOf<'ProfileEditor'>) {
  const dispatch = useAppDispatch();
  const savedAnswers = useAppSelector(selectAnswers);
  const closeScreen = () => navigation.popTo('Settings');
  const saveAnswers = useAsyncHandler(async (answers: ProfileAnswers) => {
    await dispatch(saveProfile(answers));
    closeScreen();
  });

  return (
    <ProfileQuestionnaire
      initialAnswers={savedAnswers}
      submitLabel="Save"
      onSubmit={saveAnswers}
      exitLabel="Done"
      onExit={saveAnswers}
    />
  );
}
