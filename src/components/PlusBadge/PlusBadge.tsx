import { View } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import { AppText } from '../AppText/AppText';
import { createPlusBadgeStyles } from './PlusBadge.styles';

export function PlusBadge() {
  const styles = useStyles(createPlusBadgeStyles);

  return (
    <View style={styles.badge}>
      <AppText variant="badge" color="onPlusContainer">
        Plus
      </AppText>
    </View>
  );
}
