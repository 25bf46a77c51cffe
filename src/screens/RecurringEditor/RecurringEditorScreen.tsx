import { Button } from '../../components/Button/Button';
import { Screen } from '../../components/Screen/Screen';
import { ScreenScrollView } from '../../components/Screen/ScreenScrollView';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';
import { Section } from '../../components/Section/Section';
import { SurfaceCard } from '../../components/SurfaceCard/SurfaceCard';
import { TaskTypePicker } from '../../components/TaskTypePicker/TaskTypePicker';
import { TitleField } from '../../components/TitleField/TitleField';
import { WeekdayPicker } from '../../components/WeekdayPicker/WeekdayPicker';
import { ALL_WEEKDAYS } from '../../domain/dates/localDate';
import { DEFAULT_TYPE_IDS } from '../../domain/taskTypes/taskType';
import { useSubmitHandler } from '../../hooks/useAsyncHandler';
import { useEditorExit } from '../../hooks/useEditorExit';
import { useEditorForm } from '../../hooks/useEditorForm';
import type { ScreenPropsOf } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectRecurrings } from '../../redux/selectors';
import {
  saveRecurringForm,
  type RecurringForm,
} from '../../redux/thunks/recurringThunks';
import { recurringEditorStyles } from './RecurringEditorScreen.styles';

const NEW_FORM: RecurringForm = {
  title: '',
  typeId: DEFAULT_TYPE_IDS.Chores,
  weekdays: ALL_WEEKDAYS,
};

export function RecurringEditorScreen({
  route,
}: ScreenPropsOf<'RecurringEditor'>) {
  const { recurringId } = route.params;
  const dispatch = useAppDispatch();
  const recurring = useAppSelector(selectRecurrings).find(
    ({ id }) => id === recurringId,
  );
  const editor = useEditorForm<RecurringForm>(
    recurring ?? NEW_FORM,
    !recurringId,
  );
  const { closeEditor, discardDialog } = useEditorExit(editor.hasChanges);
  const submitForm = useSubmitHandler(async () => {
    await dispatch(saveRecurringForm(recurringId, editor.form));
    closeEditor();
  });

  return (
    <Screen
      header={
        <ScreenHeader title={recurringId ? 'Edit errand' : 'New errand'} />
      }
      footer={
        <Button
          label="Save"
          onPress={() => editor.validateForm() && submitForm()}
        />
      }
    >
      <ScreenScrollView>
        <TitleField editor={editor} />
        <TaskTypePicker
          typeId={editor.form.typeId}
          onChange={editor.changeType}
        />
        <Section title="Days">
          <SurfaceCard style={recurringEditorStyles.weekdays}>
            <WeekdayPicker
              weekdays={editor.form.weekdays}
              onChange={weekdays => editor.changeForm({ weekdays })}
            />
          </SurfaceCard>
        </Section>
      </ScreenScrollView>
      {discardDialog}
    </Screen>
  );
}
