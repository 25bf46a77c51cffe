import { ActivityIndicator } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { QueryResult } from '../../hooks/useQuery';
import { Button } from '../Button/Button';
import { EmptyState } from '../EmptyState/EmptyState';
import { emptyStateStyles } from '../EmptyState/EmptyState.styles';

/** Shown while a query has no data: a spinner, or the error with a retry button. */
export function QueryStatus({
  hasError,
  retry,
}: Pick<QueryResult<unknown>, 'hasError' | 'retry'>) {
  const { colors } = useTheme();
  useAnnouncement(hasError ? 'That didn’t load' : null);

  return hasError ? (
    <EmptyState
      pose="dogIdle"
      title="That didn’t load"
      message="Everything you saved is safe."
    >
      <Button label="Try again" variant="text" onPress={retry} />
    </EmptyState>
  ) : (
    <ActivityIndicator
      aria-label="Loading"
      color={colors.primary}
      style={emptyStateStyles.container}
    />
  );
}
