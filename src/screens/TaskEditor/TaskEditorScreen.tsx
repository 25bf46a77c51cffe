import PawPrintIcon from 'lucide-react-native/icons/paw-print';
import Trash2Icon from 'lucide-react-native/icons/trash-2';
import { Button } from '../../components/Button/Button';
import { IconButton } from '../../components/IconButton/IconButton';
import { Notice } from '../../components/Notice/Notice';
import { RowGroup } from '../../components/RowGroup/RowGroup';
import { Screen } from '../../components/Screen/Screen';
import { ScreenScrollView } from '../../components/Screen/ScreenScrollView';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';
import { Section } from '../../components/Section/Section';
import { SegmentedControl } from '../../components/SegmentedControl/SegmentedControl';
import { TaskTypePicker } from '../../components/TaskTypePicker/TaskTypePicker';
import { TitleField } from '../../components/TitleField/TitleField';
import type { Recurring } from '../../domain/recurring/recurring';
import type { Bucket, Task } from '../../domain/tasks/task';
import { BUCKET_OPTIONS } from '../../domain/tasks/taskLabels';
import { DEFAULT_TYPE_IDS } from '../../domain/taskTypes/taskType';
import { useAsyncHandler, useSubmitHandler } from '../../hooks/useAsyncHandler';
import { useDeleteTask } from '../../hooks/useDeleteTask';
import { useEditorExit } from '../../hooks/useEditorExit';
import { useEditorForm } from '../../hooks/useEditorForm';
import type { ScreenPropsOf } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectOpenTask, selectRecurrings } from '../../redux/selectors';
import {
  saveTaskForm,
  type TaskForm,
} from '../../redux/thunks/taskEditorThunks';
import { DeadlineRow } from './components/DeadlineRow';
import { MinutesRow } from './components/MinutesRow';
import { RepeatRow } from './components/RepeatRow';
import { SuggestedStartCard } from './components/SuggestedStartCard';

type FormValues = Omit<TaskForm, 'isTypeEdited'>;

function getInitialValues(
  task: Task | undefined,
  bucket: Bucket,
  recurrings: Recurring[],
): FormValues {
  return {
    title: task?.title ?? '',
    bucket: task?.bucket ?? bucket,
    typeId: task?.typeId ?? DEFAULT_TYPE_IDS.Other,
    deadline: task?.deadline ?? null,
    remainingMinutes: task?.remainingMinutes ?? null,
    weekdays:
      recurrings.find(({ id }) => id === task?.recurringId)?.weekdays ?? null,
  };
}

export function TaskEditorScreen({ route }: ScreenPropsOf<'TaskEditor'>) {
  const { taskId, bucket: initialBucket = 'today' } = route.params;
  const dispatch = useAppDispatch();
  const task = useAppSelector(state => selectOpenTask(state, taskId));
  const recurrings = useAppSelector(selectRecurrings);
  const editor = useEditorForm(
    getInitialValues(task, initialBucket, recurrings),
    !taskId,
  );
  const { form, changeForm } = editor;
  const { closeEditor, discardDialog } = useEditorExit(editor.hasChanges);
  const deleteWithUndo = useDeleteTask();

  const submitForm = useSubmitHandler(async () => {
    await dispatch(
      saveTaskForm(taskId, { ...form, isTypeEdited: editor.isTypeEdited }),
    );
    closeEditor();
  });
  const handleDelete = useAsyncHandler(async (openTask: Task) => {
    await deleteWithUndo(openTask);
    closeEditor();
  });

  return (
    <Screen
      header={
        <ScreenHeader
          title={taskId ? 'Edit task' : 'New task'}
          trailing={
            task && (
              <IconButton
                icon={Trash2Icon}
                label="Delete task"
                color="danger"
                onPress={() => handleDelete(task)}
              />
            )
          }
        />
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
        <Section title="When">
          <SegmentedControl
            label="When"
            options={BUCKET_OPTIONS}
            value={form.bucket}
            onChange={bucket => changeForm({ bucket })}
          />
        </Section>
        <TaskTypePicker typeId={form.typeId} onChange={editor.changeType} />
        <RowGroup>
          <DeadlineRow
            deadline={form.deadline}
            onChange={deadline => changeForm({ deadline })}
          />
          <MinutesRow
            minutes={form.remainingMinutes}
            onChange={remainingMinutes => changeForm({ remainingMinutes })}
          />
          <RepeatRow
            weekdays={form.weekdays}
            onChange={weekdays => changeForm({ weekdays })}
          />
        </RowGroup>
        {form.deadline !== null && (
          <>
            <Notice
              icon={PawPrintIcon}
              message="The dog will bring this up before it’s due."
            />
            <SuggestedStartCard
              deadline={form.deadline}
              remainingMinutes={form.remainingMinutes}
            />
          </>
        )}
      </ScreenScrollView>
      {discardDialog}
    </Screen>
  );
}
