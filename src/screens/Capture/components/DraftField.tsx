import { View } from 'react-native';
import { AppTextInput } from '../../../components/AppTextInput/AppTextInput';
import { FieldError } from '../../../components/FieldError/FieldError';
import { useErrorHandler } from '../../../hooks/useErrorHandler';
import { useStyles } from '../../../hooks/useStyles';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import { selectDraftError, selectDraftText } from '../../../redux/selectors';
import { updateDraft } from '../../../redux/thunks/captureThunks';
import { createCaptureStyles } from '../CaptureScreen.styles';

/** Only this component subscribes to the draft text, so a keystroke renders nothing else. */
export function DraftField({ readOnly }: { readOnly: boolean }) {
  const styles = useStyles(createCaptureStyles);
  const dispatch = useAppDispatch();
  const handleError = useErrorHandler();
  const draftText = useAppSelector(selectDraftText);
  const draftError = useAppSelector(selectDraftError);

  return (
    <>
      <View style={styles.field}>
        <AppTextInput
          label="What’s on your mind?"
          placeholder="What’s on your mind?"
          multiline
          autoFocus={draftText === ''}
          readOnly={readOnly}
          value={draftText}
          style={[styles.fieldContent, styles.fieldText]}
          onChangeText={text => dispatch(updateDraft(text)).catch(handleError)}
        />
      </View>
      <FieldError
        message={
          draftError &&
          `${draftError} Your words are kept. Sort them a part at a time.`
        }
      />
    </>
  );
}
