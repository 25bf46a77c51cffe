import { createSelector } from '@reduxjs/toolkit';
import { SectionList, View } from 'react-native';
import { AppText } from '../../../components/AppText/AppText';
import { GroupedRow } from '../../../components/GroupedRow/GroupedRow';
import { SCREEN_LIST_PROPS } from '../../../components/Screen/screenListProps';
import { TaskTypeChip } from '../../../components/TaskTypeChip/TaskTypeChip';
import { formatCount } from '../../../domain/text/text';
import { useStyles } from '../../../hooks/useStyles';
import { useAppSelector } from '../../../redux/hooks';
import { selectOpenTasks, selectTaskTypes } from '../../../redux/selectors';
import { createListsStyles } from '../ListsScreen.styles';
import { EmptyTaskList } from './EmptyTaskList';
import { OpenTaskRow } from './OpenTaskRow';

const selectTypeSections = createSelector(
  [selectTaskTypes, selectOpenTasks],
  (taskTypes, tasks) =>
    taskTypes
      .map(({ id }) => ({
        key: id,
        data: tasks.filter(task => task.typeId === id),
      }))
      .filter(section => section.data.length > 0),
);

export function TypeList() {
  const styles = useStyles(createListsStyles);
  const sections = useAppSelector(selectTypeSections);

  return (
    <SectionList
      {...SCREEN_LIST_PROPS}
      sections={sections}
      renderSectionHeader={({ section }) => (
        <View accessible role="heading" style={styles.typeHeading}>
          <TaskTypeChip typeId={section.key} />
          <AppText variant="caption" color="textSecondary">
            {formatCount(section.data.length, 'thing')}
          </AppText>
        </View>
      )}
      renderItem={({ item, index, section }) => (
        <GroupedRow index={index} rowCount={section.data.length}>
          <OpenTaskRow task={item} showsBucket />
        </GroupedRow>
      )}
      ListEmptyComponent={<EmptyTaskList title="Nothing here yet" />}
    />
  );
}
