import ChevronUpIcon from 'lucide-react-native/icons/chevron-up';
import EllipsisIcon from 'lucide-react-native/icons/ellipsis';
import PencilIcon from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { View } from 'react-native';
import { AppIcon } from '../../../components/AppIcon/AppIcon';
import { AppTextInput } from '../../../components/AppTextInput/AppTextInput';
import { FieldError } from '../../../components/FieldError/FieldError';
import { IconButton } from '../../../components/IconButton/IconButton';
import { SegmentedControl } from '../../../components/SegmentedControl/SegmentedControl';
import { SurfaceCard } from '../../../components/SurfaceCard/SurfaceCard';
import { getUpdatedFields } from '../../../domain/review/duplicates';
import type { Proposal } from '../../../domain/review/proposal';
import { BUCKET_OPTIONS } from '../../../domain/tasks/taskLabels';
import { getTitleError } from '../../../domain/tasks/taskValidation';
import { useStyles } from '../../../hooks/useStyles';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import { selectDuplicateFinder } from '../../../redux/selectors';
import {
  proposalChanged,
  selectProposalById,
} from '../../../redux/slices/reviewSlice';
import { createReviewStyles } from '../ReviewScreen.styles';
import { DuplicateNotice } from './DuplicateNotice';
import { InferredValueChips } from './InferredValueChips';
import { ProposalActions } from './ProposalActions';
import { ProposalTypeChip } from './ProposalTypeChip';

interface ProposedTaskCardProps {
  proposalId: string;
  isFirst: boolean;
}

export function ProposedTaskCard({
  proposalId,
  isFirst,
}: ProposedTaskCardProps) {
  const styles = useStyles(createReviewStyles);
  const dispatch = useAppDispatch();
  const proposal = useAppSelector(state =>
    selectProposalById(state, proposalId),
  );
  const match = useAppSelector(selectDuplicateFinder)(proposal);
  // A duplicate shows the values that its existing task will have after Save.
  const { bucket, typeId } =
    match?.task && !proposal.isDuplicateAllowed
      ? getUpdatedFields(match.task, proposal)
      : proposal;
  const [isExpanded, setIsExpanded] = useState(false);

  function changeProposal(changes: Partial<Proposal>): void {
    dispatch(proposalChanged({ id: proposalId, changes }));
  }

  return (
    <SurfaceCard testID="proposal" style={styles.card}>
      <View style={styles.cardHeader}>
        <View style={styles.titleField}>
          <AppTextInput
            label="Title"
            variant="button"
            multiline
            scrollEnabled={false}
            submitBehavior="blurAndSubmit"
            enterKeyHint="done"
            value={proposal.title}
            style={styles.titleInput}
            onChangeText={title => changeProposal({ title })}
          />
          <View pointerEvents="none" style={styles.titleIcon}>
            <AppIcon icon={PencilIcon} size={15} color="textSecondary" />
          </View>
        </View>
        <View style={styles.cardControls}>
          <ProposalTypeChip
            typeId={typeId}
            onChange={value =>
              changeProposal({ typeId: value, isTypeEdited: true })
            }
          />
          <IconButton
            icon={isExpanded ? ChevronUpIcon : EllipsisIcon}
            label={`More for ${proposal.title}`}
            aria-expanded={isExpanded}
            variant="plain"
            color="textSecondary"
            onPress={() => setIsExpanded(!isExpanded)}
          />
        </View>
      </View>
      <FieldError message={getTitleError(proposal.title)} />
      {!proposal.weekdays && (
        <SegmentedControl
          label={`When: ${proposal.title}`}
          options={BUCKET_OPTIONS}
          value={bucket}
          onChange={value =>
            changeProposal({ bucket: value, statedBucket: value })
          }
        />
      )}
      <InferredValueChips proposal={proposal} onChange={changeProposal} />
      {match && (
        <DuplicateNotice
          isDuplicateAllowed={proposal.isDuplicateAllowed}
          onChange={isDuplicateAllowed =>
            changeProposal({ isDuplicateAllowed })
          }
        />
      )}
      {isExpanded && (
        <ProposalActions proposalId={proposalId} canMerge={!isFirst} />
      )}
    </SurfaceCard>
  );
}
