import ListChecksIcon from 'lucide-react-native/icons/list-checks';
import { View } from 'react-native';
import { Button } from '../../../components/Button/Button';
import { Notice } from '../../../components/Notice/Notice';
import { useStyles } from '../../../hooks/useStyles';
import { createReviewStyles } from '../ReviewScreen.styles';

interface DuplicateNoticeProps {
  isDuplicateAllowed: boolean;
  onChange: (isDuplicateAllowed: boolean) => void;
}

export function DuplicateNotice({
  isDuplicateAllowed,
  onChange,
}: DuplicateNoticeProps) {
  const styles = useStyles(createReviewStyles);

  return (
    <View style={styles.duplicateNotice}>
      <Notice
        icon={ListChecksIcon}
        message={
          isDuplicateAllowed ? 'Adding a second one' : 'Already on your list'
        }
      />
      <Button
        label={isDuplicateAllowed ? 'Keep just one' : 'Add it again'}
        variant="text"
        isCompact
        onPress={() => onChange(!isDuplicateAllowed)}
      />
    </View>
  );
}
