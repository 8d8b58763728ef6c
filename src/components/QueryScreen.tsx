import {ReactNode} from 'react';
import {QueryState, QueryView} from './QueryView';
import {ScrollScreen} from './Screen';

interface QueryScreenProps<T> {
  /** The bar's title while the query loads. */
  title: string;
  query: QueryState<T>;
  /** Returns the whole screen. */
  children: (data: T) => ReactNode;
}

/** Shows a loading or error screen until `query` has a result, for a form or a detail screen. */
export function QueryScreen<T>({title, query, children}: QueryScreenProps<T>): ReactNode {
  return query.data === undefined ? (
    <ScrollScreen title={title}>
      <QueryView query={query}>{() => null}</QueryView>
    </ScrollScreen>
  ) : (
    children(query.data)
  );
}
