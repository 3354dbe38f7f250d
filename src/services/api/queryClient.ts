import { QueryClient } from '@tanstack/react-query';

const STALE_TIME_MS = 5 * 60 * 1000;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        // Automatic retries would multiply the request timeout before the user sees an error.
        retry: false,
        // An offline query fails with an `offline` error instead of pausing, and reruns on reconnect.
        networkMode: 'always',
        refetchOnReconnect: true,
      },
    },
  });
}
