import { MutationCache, QueryClient } from '@tanstack/react-query';

/**
 * Reloads what is on screen after a write. Inactive results are removed instead of marked stale,
 * so that a form never opens with the values that a record had before the write.
 */
export function refreshQueries(queryClient: QueryClient): Promise<void> {
  queryClient.removeQueries({ type: 'inactive' });
  return queryClient.invalidateQueries();
}

/** Queries read local storage, so they never wait for a network, retry or expire. */
export function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity },
      mutations: { networkMode: 'always', retry: false },
    },
    mutationCache: new MutationCache({ onSettled: () => void refreshQueries(queryClient) }),
  });

  return queryClient;
}
