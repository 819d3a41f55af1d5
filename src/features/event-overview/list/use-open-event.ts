import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';

import { getEventClaimsOptions } from '@/features/claims/use-event-claim-sections';
import { getOverlapOptions } from '@/features/events/hooks';
import type { EventRecord } from '@/lib/database/schema/events';
import { useServices } from '@/lib/services/context';

/** Keeps a prefetched result until the screen has mounted. */
const PREFETCH_OPTIONS = { gcTime: 5000 };

/** Loads the detail screen's data before it navigates, so that the screen opens without a skeleton. */
export function useOpenEvent(event: EventRecord): () => Promise<void> {
  const { database } = useServices();
  const queryClient = useQueryClient();

  return async () => {
    await Promise.all([
      queryClient.prefetchInfiniteQuery({
        ...getEventClaimsOptions(database, event.id),
        ...PREFETCH_OPTIONS,
      }),
      queryClient.prefetchQuery({
        ...getOverlapOptions(database, event, event.id),
        ...PREFETCH_OPTIONS,
      }),
    ]);

    router.navigate(`/events/${event.id}`);
  };
}
