import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useStyles } from '../../hooks/useStyles';
import { AppText } from '../AppText/AppText';
import { TaskTypeChip } from '../TaskTypeChip/TaskTypeChip';
import { createTaskRowStyles } from './TaskRow.styles';

interface TaskRowProps {
  title: string;
  /** Shown as a chip. */
  typeId?: string;
  details?: string;
  /** Centered in a 48 pt column. */
  leading?: ReactNode;
  trailing?: ReactNode;
  children?: ReactNode;
}

/** With large text, the title takes the full width and the controls move below it. */
export function TaskRow({
  title,
  typeId,
  details,
  leading,
  trailing,
  children,
}: TaskRowProps) {
  const styles = useStyles(createTaskRowStyles);
  const { isLargeText } = useTheme();
  const leadingColumn = (
    <View style={leading ? styles.leading : styles.noLeading}>{leading}</View>
  );

  return (
    <View style={styles.row}>
      {!isLargeText && leadingColumn}
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{title}</AppText>
        {typeId || details ? (
          <View style={styles.details}>
            {typeId ? <TaskTypeChip typeId={typeId} /> : null}
            {details ? (
              <AppText variant="caption" color="textSecondary">
                {details}
              </AppText>
            ) : null}
          </View>
        ) : null}
        {children}
      </View>
      {isLargeText && leadingColumn}
      {trailing}
    </View>
  );
}
