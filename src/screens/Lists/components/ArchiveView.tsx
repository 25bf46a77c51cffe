import { useState } from 'react';
import { Button } from '../../../components/Button/Button';
import { EmptyState } from '../../../components/EmptyState/EmptyState';
import { PlusPrompt } from '../../../components/PlusPrompt/PlusPrompt';
import { QueryStatus } from '../../../components/QueryStatus/QueryStatus';
import { ScreenScrollView } from '../../../components/Screen/ScreenScrollView';
import { formatCount } from '../../../domain/text/text';
import { useQuery } from '../../../hooks/useQuery';
import { useAppSelector } from '../../../redux/hooks';
import { selectIsPlusActive } from '../../../redux/selectors';
import { loadArchivedTaskCount } from '../../../redux/thunks/archiveThunks';
import { ArchiveList } from './ArchiveList';

const ARCHIVE_EXPLANATION =
  'After 7 days, unfinished things rest here. Nothing is ever deleted.';

export function ArchiveView() {
  const isPlusActive = useAppSelector(selectIsPlusActive);
  const [isExpanded, setIsExpanded] = useState(false);
  const countQuery = useQuery(loadArchivedTaskCount);
  const taskCount = countQuery.data;

  if (!taskCount) {
    return (
      <ScreenScrollView>
        {taskCount === 0 ? (
          <EmptyState
            pose="storageBox"
            hasCircle={false}
            title="The box is empty"
            message={ARCHIVE_EXPLANATION}
          />
        ) : (
          <QueryStatus {...countQuery} />
        )}
      </ScreenScrollView>
    );
  }

  const title = `${formatCount(taskCount, 'thing')}, kept safe`;
  const plusPrompt = isPlusActive ? null : (
    <PlusPrompt
      title="Bring them back with Plus"
      message="Return them to Today or Set aside."
    />
  );

  return isPlusActive || isExpanded ? (
    <ArchiveList title={title} footer={plusPrompt} />
  ) : (
    <ScreenScrollView>
      <EmptyState
        pose="storageBox"
        hasCircle={false}
        title={title}
        message={ARCHIVE_EXPLANATION}
      >
        <Button
          label="Look inside"
          variant="text"
          onPress={() => setIsExpanded(true)}
        />
      </EmptyState>
      {plusPrompt}
    </ScreenScrollView>
  );
}
