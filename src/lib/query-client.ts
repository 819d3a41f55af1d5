import {
  matchQuery,
  MutationCache,
  type Query,
  QueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { useEffect } from 'react';

let priorityQueryKeys: readonly QueryKey[] = [];

/**
 * Makes the calling screen's queries refresh before those of hidden tabs. The priority lasts while
 * a form covers the screen, because the form returns to it. `queryKeys` must be a constant.
 */
export function useRefreshPriority(queryKeys: readonly QueryKey[]): void {
  const navigation = useNavigation();

  useEffect(() => {
    function setPriority(): void {
      if (navigation.isFocused()) {
        priorityQueryKeys = queryKeys;
      }
    }

    setPriority();
    return navigation.addListener('focus', setPriority);
  }, [navigation, queryKeys]);
}

/** Reloads every mounted query after a write. */
export async function refreshQueries(queryClient: QueryClient): Promise<void> {
  const queryKeys = priorityQueryKeys;

  function hasPriority(query: Query): boolean {
    return queryKeys.some((queryKey) => matchQuery({ queryKey }, query));
  }

  // Every result is marked stale at once, so that no screen opens with one from before the write.
  await queryClient.invalidateQueries({ refetchType: 'none' });
  await queryClient.refetchQueries({ type: 'active', predicate: hasPriority });
  await queryClient.refetchQueries({ type: 'active', predicate: (query) => !hasPriority(query) });
}

/**
 * Queries read local storage, so they never wait for a network, retry or expire. A result is
 * dropped when its screen closes, so that a form never opens with values from before a write.
 */
export function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 },
      mutations: { networkMode: 'always', retry: false },
    },
    mutationCache: new MutationCache({ onSettled: () => void refreshQueries(queryClient) }),
  });

  return queryClient;
}
