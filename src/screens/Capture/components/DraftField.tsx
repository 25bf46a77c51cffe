import { View } from 'react-native';
import { AppTextInput } from '../../../components/AppTextInput/AppTextInput';
import { FieldError } from '../../../components/FieldError/FieldError';
import { MAX_CAPTURE_LENGTH } from '../../../domain/sorting/sortOnDevice';
import { getLengthError } from '../../../domain/tasks/taskValidation';
import { useErrorHandler } from '../../../hooks/useErrorHandler';
import { useStyles } from '../../../hooks/useStyles';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import { selectDraftText } from '../../../redux/selectors';
import { updateDraft } from '../../../redux/thunks/captureThunks';
import { createCaptureStyles } from '../CaptureScreen.styles';

export function DraftField() {
  const styles = useStyles(createCaptureStyles);
  const dispatch = useAppDispatch();
  const handleError = useErrorHandler();
  const draftText = useAppSelector(selectDraftText);

  return (
    <>
      <View style={styles.field}>
        <AppTextInput
          label="What’s on your mind?"
          placeholder="What’s on your mind?"
          multiline
          autoFocus
          value={draftText}
          style={styles.input}
          onChangeText={text => dispatch(updateDraft(text)).catch(handleError)}
        />
      </View>
      <FieldError message={getLengthError(draftText, MAX_CAPTURE_LENGTH)} />
    </>
  );
}
