import {ReactNode} from 'react';
import {AppButton} from './AppButton';
import {EmptyState} from './EmptyState';
import {SkeletonRows} from './SkeletonRows';
import {describeError} from './describeError';

export interface QueryState<T> {
  data: T | undefined;
  error: unknown;
  refetch: () => unknown;
}

interface QueryViewProps<T> {
  query: QueryState<T>;
  children: (data: T) => ReactNode;
  /** Replaces the skeleton rows. */
  placeholder?: ReactNode;
}

/** Shows a query's result, a skeleton while it loads, or its error with a retry. */
export function QueryView<T>({query, children, placeholder}: QueryViewProps<T>): ReactNode {
  if (query.error) {
    return (
      <EmptyState
        illustration="alert-circle-outline"
        tone="error"
        title="Couldn’t load this"
        message={describeError(query.error)}>
        <AppButton kind="secondary" title="Try again" onPress={query.refetch} />
      </EmptyState>
    );
  }
  return query.data === undefined ? (placeholder ?? <SkeletonRows />) : children(query.data);
}
