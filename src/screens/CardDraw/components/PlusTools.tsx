import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { Chip } from '../../../components/Chip/Chip';
import { PlusBadge } from '../../../components/PlusBadge/PlusBadge';
import type { Bookmark } from '../../../domain/bookmarks/bookmark';
import type { Task } from '../../../domain/tasks/task';
import { useAsyncHandler } from '../../../hooks/useAsyncHandler';
import type { QueryResult } from '../../../hooks/useQuery';
import { useStyles } from '../../../hooks/useStyles';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import { selectIsPlusActive } from '../../../redux/selectors';
import { startCompanionRound } from '../../../redux/thunks/companionThunks';
import { createCardDrawStyles } from '../CardDrawScreen.styles';
import { BookmarkSheet } from './BookmarkSheet';

interface PlusToolsProps {
  task: Task;
  bookmarkQuery: QueryResult<Bookmark | null>;
}

export function PlusTools({ task, bookmarkQuery }: PlusToolsProps) {
  const styles = useStyles(createCardDrawStyles);
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isPlusActive = useAppSelector(selectIsPlusActive);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const bookmark = bookmarkQuery.data;
  const openPaywall = () => navigation.navigate('Paywall');

  function openBookmark(): void {
    if (bookmarkQuery.hasError) {
      bookmarkQuery.retry();
    }
    setIsSheetOpen(true);
  }

  const openCompanion = useAsyncHandler(async () => {
    await dispatch(startCompanionRound(task.id));
    navigation.navigate('Companion');
  });

  const chipProps = {
    color: 'primary',
    trailing: <PlusBadge />,
    style: styles.tool,
  } as const;
  return (
    <View style={styles.tools}>
      <Chip
        {...chipProps}
        label="Bookmark"
        onPress={isPlusActive || bookmark ? openBookmark : openPaywall}
      />
      <Chip
        {...chipProps}
        label="3-minute companion"
        onPress={isPlusActive ? openCompanion : openPaywall}
      />
      {isSheetOpen && bookmark !== undefined && (
        <BookmarkSheet
          task={task}
          bookmark={bookmark}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}
