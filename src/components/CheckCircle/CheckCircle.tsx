import CheckIcon from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import { AppIcon } from '../AppIcon/AppIcon';
import { createCheckCircleStyles } from './CheckCircle.styles';

/** Decoration only: its parent carries the role and the state. */
export function CheckCircle({ isChecked }: { isChecked: boolean }) {
  const styles = useStyles(createCheckCircleStyles);

  return (
    <View style={[styles.circle, isChecked && styles.checked]}>
      {isChecked && <AppIcon icon={CheckIcon} size={16} color="onPrimary" />}
    </View>
  );
}
