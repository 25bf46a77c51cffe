import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import { createButtonPairStyles } from './ButtonPair.styles';

interface ButtonPairProps {
  primary: ReactNode;
  secondary: ReactNode;
}

/** Two buttons side by side. With large text they stack, `primary` first. */
export function ButtonPair({ primary, secondary }: ButtonPairProps) {
  const styles = useStyles(createButtonPairStyles);

  return (
    <View style={styles.pair}>
      <View style={styles.slot}>{secondary}</View>
      <View style={styles.slot}>{primary}</View>
    </View>
  );
}
