import PencilIcon from 'lucide-react-native/icons/pencil';
import { FlatList } from 'react-native';
import { Button } from '../../components/Button/Button';
import { CharacterIllustration } from '../../components/CharacterIllustration/CharacterIllustration';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { Notice } from '../../components/Notice/Notice';
import { Screen } from '../../components/Screen/Screen';
import { SCREEN_LIST_PROPS } from '../../components/Screen/screenListProps';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';
import { useToast } from '../../context/ToastContext';
import { getTitleError } from '../../domain/tasks/taskValidation';
import { formatCount } from '../../domain/text/text';
import { useSubmitHandler } from '../../hooks/useAsyncHandler';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import type { ScreenPropsOf } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import {
  selectProposalIds,
  selectProposals,
} from '../../redux/slices/reviewSlice';
import { saveProposals } from '../../redux/thunks/reviewThunks';
import { ProposedTaskCard } from './components/ProposedTaskCard';
import { ReviewNotices } from './components/ReviewNotices';

export function ReviewScreen({ navigation }: ScreenPropsOf<'Review'>) {
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  const isCompactLayout = useIsCompactLayout();
  const proposalIds = useAppSelector(selectProposalIds);
  const hasInvalidTitle = useAppSelector(state =>
    selectProposals(state).some(({ title }) => getTitleError(title)),
  );
  const isCloudSorted = useAppSelector(state =>
    selectProposals(state).some(({ sortSource }) => sortSource === 'cloud'),
  );
  const handleSave = useSubmitHandler(async () => {
    await dispatch(saveProposals());
    navigation.popTo('Home');
    showToast({ message: 'Saved. You can let it go for now.' });
  });

  return (
    <Screen
      header={
        <ScreenHeader
          label={isCloudSorted ? 'Sorted in the cloud' : 'Sorted on this phone'}
          title={`I heard ${formatCount(proposalIds.length, 'thing')}`}
          trailing={
            !isCompactLayout && (
              <CharacterIllustration pose="catWrite" size={56} />
            )
          }
        />
      }
      footer={
        <>
          {hasInvalidTitle && (
            <Notice
              icon={PencilIcon}
              message="One of the titles needs a change first."
              isCentered
            />
          )}
          <Button
            label="Save"
            disabled={hasInvalidTitle || proposalIds.length === 0}
            onPress={handleSave}
          />
        </>
      }
    >
      <FlatList
        {...SCREEN_LIST_PROPS}
        data={proposalIds}
        keyExtractor={proposalId => proposalId}
        renderItem={({ item, index }) => (
          <ProposedTaskCard proposalId={item} isFirst={index === 0} />
        )}
        ListHeaderComponent={ReviewNotices}
        ListEmptyComponent={
          <EmptyState
            pose="catIdle"
            title="Nothing to save"
            message="Your words are still there. Go back to change them or add more."
          />
        }
        // Android detaches clipped rows by default, which takes the focus from their text fields.
        removeClippedSubviews={false}
      />
    </Screen>
  );
}
