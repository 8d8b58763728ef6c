import {useIsFocused} from '@react-navigation/native';
import {UseQueryResult, keepPreviousData, useQuery} from '@tanstack/react-query';
import type {Session} from '../database/database';
import {useDatabase} from './BooksContext';

interface BooksQueryOptions {
  isEnabled?: boolean;
  /** Shows the previous key's result while a new key loads, as a search or a filter should. */
  keepsPreviousData?: boolean;
}

/**
 * Reads from the books for a screen. `queryKey` names the query and holds its parameters. After an
 * action the query runs again, at once or when its screen is next focused.
 */
export function useBooksQuery<T>(
  queryKey: unknown[],
  read: (session: Session) => Promise<T>,
  {isEnabled = true, keepsPreviousData = false}: BooksQueryOptions = {},
): UseQueryResult<T> {
  const database = useDatabase();
  const isFocused = useIsFocused();
  return useQuery({
    queryKey,
    queryFn: () => database.read(read),
    enabled: isFocused && isEnabled,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}
