import {useQuery, useQueryClient} from '@tanstack/react-query';
import {usePlatform} from './PlatformContext';

export const PREFERENCE_QUERY_KEY = 'preference';

/** Returns a device preference, which is undefined while it loads and null when it is not set. */
export function usePreference(
  key: string,
): [string | null | undefined, (value: string) => Promise<void>] {
  const {preferences} = usePlatform();
  const queryClient = useQueryClient();
  const queryKey = [PREFERENCE_QUERY_KEY, key];
  const {data} = useQuery({queryKey, queryFn: () => preferences.getItem(key), throwOnError: true});

  async function setPreference(value: string): Promise<void> {
    await preferences.setItem(key, value);
    queryClient.setQueryData(queryKey, value);
  }

  return [data, setPreference];
}
