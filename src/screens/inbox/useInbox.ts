import {UseQueryResult, useQuery} from '@tanstack/react-query';
import {useDatabase} from '../../context/BooksContext';
import {Inbox, loadInbox} from '../../services/inbox/loadInbox';

/** The open items. The tab's badge shows their count on every tab, so this ignores the focus. */
export function useInbox(): UseQueryResult<Inbox> {
  const database = useDatabase();
  return useQuery({queryKey: ['inbox'], queryFn: () => database.read(loadInbox)});
}
