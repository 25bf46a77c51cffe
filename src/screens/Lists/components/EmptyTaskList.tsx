import { EmptyState } from '../../../components/EmptyState/EmptyState';

export function EmptyTaskList({ title }: { title: string }) {
  return (
    <EmptyState
      pose="catIdle"
      title={title}
      message="Add something whenever it comes to mind."
    />
  );
}
