import ArrowUpToLineIcon from 'lucide-react-native/icons/arrow-up-to-line';
import Trash2Icon from 'lucide-react-native/icons/trash-2';
import { View } from 'react-native';
import { Button } from '../../../components/Button/Button';
import { useToast } from '../../../context/ToastContext';
import { MAX_TITLE_LENGTH } from '../../../domain/tasks/taskValidation';
import { useStyles } from '../../../hooks/useStyles';
import { useAppDispatch } from '../../../redux/hooks';
import { proposalRemoved } from '../../../redux/slices/reviewSlice';
import { mergeProposalUpward } from '../../../redux/thunks/reviewThunks';
import { createReviewStyles } from '../ReviewScreen.styles';

interface ProposalActionsProps {
  proposalId: string;
  canMerge: boolean;
}

export function ProposalActions({
  proposalId,
  canMerge,
}: ProposalActionsProps) {
  const styles = useStyles(createReviewStyles);
  const dispatch = useAppDispatch();
  const { showToast } = useToast();

  function handleMerge(): void {
    if (!dispatch(mergeProposalUpward(proposalId))) {
      showToast({
        message: `Together they’d be over ${MAX_TITLE_LENGTH} characters, so I kept them apart.`,
      });
    }
  }

  return (
    <View style={styles.cardActions}>
      {canMerge && (
        <Button
          label="Merge with the one above"
          icon={ArrowUpToLineIcon}
          variant="text"
          isCompact
          onPress={handleMerge}
        />
      )}
      <Button
        label="Delete"
        icon={Trash2Icon}
        variant="danger"
        isCompact
        onPress={() => dispatch(proposalRemoved(proposalId))}
      />
    </View>
  );
}
