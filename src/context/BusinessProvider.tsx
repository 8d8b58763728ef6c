import {useQuery} from '@tanstack/react-query';
import {PropsWithChildren, ReactNode, useId, useMemo} from 'react';
import {LaunchView} from '../components/LaunchView';
import {OpenErrorView} from '../components/OpenErrorView';
import type {Session} from '../database/database';
import {ReferenceData, findBusiness, loadReferenceData} from '../services/settings/referenceData';
import {createFormatter} from '../utils/formatter';
import {useDatabase} from './BooksContext';
import {FormatterContext, ReferenceDataContext} from './BusinessContext';
import {usePlatform} from './PlatformContext';

/** Before setup, no amount is shown in this currency; the formatter only needs a valid code. */
const CURRENCY_BEFORE_SETUP = 'USD';

async function findReferenceData(session: Session): Promise<ReferenceData | null> {
  return (await findBusiness(session)) && loadReferenceData(session);
}

/** Keeps the previous object while its content is unchanged, so that a write re-renders little. */
function retainEqualData(previous: unknown, next: unknown): unknown {
  const [previousJson, nextJson] = [previous, next].map(data =>
    JSON.stringify(data, (_, value) => (value instanceof Map ? [...value.values()] : value)),
  );
  return previousJson === nextJson ? previous : next;
}

export function BusinessProvider({children}: PropsWithChildren): ReactNode {
  const database = useDatabase();
  const {languageTag} = usePlatform().locale;
  const {data, error, refetch} = useQuery({
    // The id changes when other books are opened, which must not start from these books' result.
    queryKey: ['referenceData', useId()],
    queryFn: () => database.read(findReferenceData),
    structuralSharing: retainEqualData,
  });
  const currency = data?.business.currency ?? CURRENCY_BEFORE_SETUP;
  const formatter = useMemo(() => createFormatter(languageTag, currency), [languageTag, currency]);

  if (data === undefined) {
    return error ? <OpenErrorView error={error} onRetry={refetch} /> : <LaunchView />;
  }
  return (
    <ReferenceDataContext value={data}>
      <FormatterContext value={formatter}>{children}</FormatterContext>
    </ReferenceDataContext>
  );
}
