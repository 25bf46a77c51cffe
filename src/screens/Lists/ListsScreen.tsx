import PlusIcon from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { Button } from '../../components/Button/Button';
import { Screen } from '../../components/Screen/Screen';
import { SearchHeader } from '../../components/SearchHeader/SearchHeader';
import type { ScreenPropsOf } from '../../navigation/routes';
import { ArchiveView } from './components/ArchiveView';
import { BucketList } from './components/BucketList';
import { SearchResults } from './components/SearchResults';
import { SegmentBar, type ListSegment } from './components/SegmentBar';
import { TypeList } from './components/TypeList';

function SegmentContent({ segment }: { segment: ListSegment }) {
  switch (segment) {
    case 'byType':
      return <TypeList />;
    case 'archive':
      return <ArchiveView />;
    default:
      return <BucketList key={segment} bucket={segment} />;
  }
}

export function ListsScreen({ navigation }: ScreenPropsOf<'Lists'>) {
  const [segment, setSegment] = useState<ListSegment>('today');
  const [searchText, setSearchText] = useState<string | null>(null);
  const canAddTask = searchText === null && segment !== 'archive';

  return (
    <Screen
      isHeaderTinted
      header={
        <>
          <SearchHeader
            title="Lists"
            titleColor="onPrimaryContainer"
            searchText={searchText}
            onSearchTextChange={setSearchText}
          />
          {searchText === null && (
            <SegmentBar segment={segment} onChange={setSegment} />
          )}
        </>
      }
      footer={
        canAddTask && (
          <Button
            label="Add a task"
            icon={PlusIcon}
            onPress={() =>
              navigation.navigate('TaskEditor', {
                bucket: segment === 'byType' ? 'today' : segment,
              })
            }
          />
        )
      }
    >
      {searchText === null ? (
        <SegmentContent segment={segment} />
      ) : (
        <SearchResults searchText={searchText} />
      )}
    </Screen>
  );
}
