import { useState } from 'react';
import { shallowEqual } from 'react-redux';
import { ProfileQuestionnaire } from '../../components/ProfileQuestionnaire/ProfileQuestionnaire';
import { useSubmitHandler } from '../../hooks/useAsyncHandler';
import { useEditorExit } from '../../hooks/useEditorExit';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectAnswers } from '../../redux/selectors';
import { saveProfile } from '../../redux/thunks/preferenceThunks';

export function ProfileEditorScreen() {
  const dispatch = useAppDispatch();
  const savedAnswers = useAppSelector(selectAnswers);
  const [answers, setAnswers] = useState(savedAnswers);
  const { closeEditor, discardDialog } = useEditorExit(
    !shallowEqual(answers, savedAnswers),
  );
  const saveAnswers = useSubmitHandler(async () => {
    await dispatch(saveProfile(answers));
    closeEditor();
  });

  return (
    <>
      <ProfileQuestionnaire
        answers={answers}
        onChange={setAnswers}
        submitLabel="Save"
        exitLabel="Done"
        onSubmit={saveAnswers}
      />
      {discardDialog}
    </>
  );
}
