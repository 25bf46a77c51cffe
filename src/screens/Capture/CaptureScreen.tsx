import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button/Button';
import { CharacterMessage } from '../../components/CharacterMessage/CharacterMessage';
import { Screen } from '../../components/Screen/Screen';
import { ScreenScrollView } from '../../components/Screen/ScreenScrollView';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';
import { MAX_CAPTURE_LENGTH } from '../../domain/sorting/sortOnDevice';
import { getLengthError } from '../../domain/tasks/taskValidation';
import { useAsyncHandler } from '../../hooks/useAsyncHandler';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectDraftText } from '../../redux/selectors';
import { sortDraft } from '../../redux/thunks/captureThunks';
import { DraftField } from './components/DraftField';

export function CaptureScreen() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const canSort = useAppSelector(
    state =>
      selectDraftText(state).trim() !== '' &&
      !getLengthError(selectDraftText(state), MAX_CAPTURE_LENGTH),
  );
  const handleSort = useAsyncHandler(async () => {
    await dispatch(sortDraft());
    navigation.navigate('Review');
  });

  return (
    <Screen
      header={<ScreenHeader title="Tell the cat" />}
      footer={<Button label="Sort" disabled={!canSort} onPress={handleSort} />}
    >
      <ScreenScrollView>
        <CharacterMessage
          pose="catIdle"
          message={'Any order is fine.\nI’ll tidy it up for you.'}
        />
        <DraftField />
      </ScreenScrollView>
    </Screen>
  );
}
