import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import { createGroupedRowStyles } from './GroupedRow.styles';

interface GroupedRowProps {
  index: number;
  rowCount: number;
  children: ReactNode;
}

/** One row of a card that a virtualized list draws row by row. */
export function GroupedRow({ index, rowCount, children }: GroupedRowProps) {
  const styles = useStyles(createGroupedRowStyles);

  return (
    <View
      style={[
        styles.row,
        index === 0 && styles.firstRow,
        index === rowCount - 1 && styles.lastRow,
      ]}
    >
      {index > 0 && <View style={styles.divider} />}
      {children}
    </View>
  );
}
