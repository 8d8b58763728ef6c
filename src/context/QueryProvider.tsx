import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {PropsWithChildren, ReactNode, useState} from 'react';
import {useAppForeground} from './useAppForeground';

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // A result stays valid until an action invalidates it. It is dropped with its screen, so that
      // a form never opens on outdated values. The default network mode would pause offline.
      queries: {networkMode: 'always', staleTime: Infinity, gcTime: 0, retry: false},
    },
  });
}

export function QueryProvider({children}: PropsWithChildren): ReactNode {
  const [queryClient] = useState(createQueryClient);
  // The date may have changed while the app was in the background.
  useAppForeground(() => queryClient.invalidateQueries());
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
