import type { EditorForm } from '../../hooks/useEditorForm';
import { TextField } from '../TextField/TextField';

export function TitleField({
  editor,
}: {
  editor: Pick<
    EditorForm<{ title: string }>,
    'form' | 'titleError' | 'changeTitle'
  >;
}) {
  return (
    <TextField
      label="Title"
      placeholder="One small thing"
      multiline
      scrollEnabled={false}
      submitBehavior="blurAndSubmit"
      enterKeyHint="done"
      autoFocus={editor.form.title === ''}
      value={editor.form.title}
      error={editor.titleError}
      onChangeText={editor.changeTitle}
    />
  );
}
