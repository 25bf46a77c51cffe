import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../AppText/AppText';
import { TaskTypeChip } from '../TaskTypeChip/TaskTypeChip';
import { taskRowStyles } from './TaskRow.styles';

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

export function TaskRow({
  title,
  typeId,
  details,
  leading,
  trailing,
  children,
}: TaskRowProps) {
  return (
    <View style={taskRowStyles.row}>
      <View style={leading ? taskRowStyles.leading : taskRowStyles.noLeading}>
        {leading}
      </View>
      <View style={taskRowStyles.texts}>
        <AppText variant="bodyStrong">{title}</AppText>
        {typeId || details ? (
          <View style={taskRowStyles.details}>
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
      {trailing}
    </View>
  );
}
