import { useState } from 'react';
import { getWeekdaysError } from '../domain/recurring/recurring';
import { getTitleError } from '../domain/tasks/taskValidation';
import type { TaskForm } from '../redux/thunks/taskEditorThunks';
import { useTypeSuggestion } from './useTypeSuggestion';

type BaseForm = Pick<TaskForm, 'title' | 'typeId' | 'weekdays'>;

export interface EditorForm<Form> {
  form: Form;
  changeForm: (changes: Partial<Form>) => void;
  changeTitle: (title: string) => void;
  changeType: (typeId: string) => void;
  isTypeEdited: boolean;
  hasChanges: boolean;
  titleError: string | null;
  /** Returns true when the form can be saved, and reveals its errors otherwise. */
  validateForm: () => boolean;
}

/** The state of the task and recurring editors. In a new form, the type follows the title until it is chosen. */
export function useEditorForm<Form extends BaseForm>(
  initialValues: Form,
  isNew: boolean,
): EditorForm<Form> {
  const [initialForm] = useState(initialValues);
  const [form, setForm] = useState(initialValues);
  const [isTypeEdited, setIsTypeEdited] = useState(false);
  const [isValidated, setIsValidated] = useState(false);
  const suggestTypeId = useTypeSuggestion();
  const titleError = getTitleError(form.title);

  return {
    form,
    changeForm: changes => setForm({ ...form, ...changes }),
    changeTitle: title =>
      setForm({
        ...form,
        title,
        typeId: isNew && !isTypeEdited ? suggestTypeId(title) : form.typeId,
      }),
    changeType(typeId) {
      setForm({ ...form, typeId });
      setIsTypeEdited(true);
    },
    isTypeEdited,
    hasChanges: JSON.stringify(form) !== JSON.stringify(initialForm),
    titleError: form.title !== '' || isValidated ? titleError : null,
    validateForm() {
      setIsValidated(true);
      return titleError === null && getWeekdaysError(form.weekdays) === null;
    },
  };
}
