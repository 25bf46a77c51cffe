import { FlatList } from 'react-native';
import { Button } from '../../components/Button/Button';
import { CharacterIllustration } from '../../components/CharacterIllustration/CharacterIllustration';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { Screen } from '../../components/Screen/Screen';
import { screenContentStyles } from '../../components/Screen/Screen.styles';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';
import { useTheme } from '../../context/ThemeContext';
import { getTitleError } from '../../domain/tasks/taskValidation';
import { formatCount } from '../../domain/text/text';
import { useSubmitHandler } from '../../hooks/useAsyncHandler';
import { useStyles } from '../../hooks/useStyles';
import type { ScreenPropsOf } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import {
  selectProposalIds,
  selectProposals,
} from '../../redux/slices/reviewSlice';
import { saveProposals } from '../../redux/thunks/reviewThunks';
import { ProposedTaskCard } from './components/ProposedTaskCard';
import { createReviewStyles } from './ReviewScreen.styles';

export function ReviewScreen({ navigation }: ScreenPropsOf<'Review'>) {
  const styles = useStyles(createReviewStyles);
  const dispatch = useAppDispatch();
  const { isLargeText } = useTheme();
  const proposalIds = useAppSelector(selectProposalIds);
  const hasInvalidTitle = useAppSelector(state =>
    selectProposals(state).some(({ title }) => getTitleError(title)),
  );
  const handleSave = useSubmitHandler(async () => {
    await dispatch(saveProposals());
    navigation.popTo('Home');
  });

  return (
    <Screen
      header={
        <ScreenHeader
          label="Sorted on this phone"
          title={`I heard ${formatCount(proposalIds.length, 'thing')}`}
          trailing={
            !isLargeText && <CharacterIllustration pose="catWrite" size={56} />
          }
        />
      }
      footer={
        <Button
          label="Save"
          disabled={hasInvalidTitle || proposalIds.length === 0}
          onPress={handleSave}
        />
      }
    >
      <FlatList
        data={proposalIds}
        keyExtractor={proposalId => proposalId}
        renderItem={({ item, index }) => (
          <ProposedTaskCard proposalId={item} isFirst={index === 0} />
        )}
        ListEmptyComponent={
          <EmptyState
            pose="catIdle"
            title="Nothing to save"
            message="Your words are still there. Go back to change them or add more."
          />
        }
        keyboardShouldPersistTaps="handled"
        // Android detaches clipped rows by default, which takes the focus from their text fields.
        removeClippedSubviews={false}
        contentContainerStyle={[screenContentStyles.container, styles.list]}
      />
    </Screen>
  );
}
