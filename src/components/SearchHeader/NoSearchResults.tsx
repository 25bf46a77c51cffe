import { EmptyState } from '../EmptyState/EmptyState';

export function NoSearchResults() {
  return (
    <EmptyState
      pose="catIdle"
      title="Nothing matches"
      message="Try fewer words, or other ones."
    />
  );
}
