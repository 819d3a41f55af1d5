import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { listVehicles } from '@/features/vehicles/queries';
import type { JourneyRecord } from '@/lib/database/schema/journeys';
import type { VehicleRecord } from '@/lib/database/schema/vehicles';
import { useServices } from '@/lib/services/context';

import type { JourneySubmission } from './journey-schema';
import { reverseRoute } from './known-routes';
import { getJourney, getJourneyHistory, type JourneyHistory } from './queries';
import { createJourneys, deleteJourney, updateJourney } from '../mutations';

export type JourneyFormData = {
  journey: JourneyRecord | undefined;
  vehicles: VehicleRecord[];
  history: JourneyHistory;
};

/** Resolves to null when `journeyId` names a journey that does not exist. */
export function useJourneyFormData(
  journeyId: string | undefined,
): UseQueryResult<JourneyFormData | null> {
  const { database } = useServices();

  return useQuery({
    queryKey: ['mileage', 'form', journeyId],
    queryFn: async () => {
      const [journey, vehicles, history] = await Promise.all([
        journeyId === undefined ? undefined : getJourney(database, journeyId),
        listVehicles(database),
        getJourneyHistory(database),
      ]);

      return journey === null ? null : { journey, vehicles, history };
    },
  });
}

/** Creates the journey, and its return if it has one, when `id` is undefined. */
export function useSaveJourney(
  id: string | undefined,
): UseMutationResult<void, Error, JourneySubmission> {
  const services = useServices();

  return useMutation({
    mutationFn: ({ journey, returnDate }) => {
      if (id !== undefined) {
        return updateJourney(services.database, id, journey);
      }

      const returnJourneys =
        returnDate === null ? [] : [{ ...reverseRoute(journey), date: returnDate }];
      return createJourneys(services, [journey, ...returnJourneys]);
    },
  });
}

export function useDeleteJourney(): UseMutationResult<void, Error, string> {
  const { database } = useServices();

  return useMutation({ mutationFn: (id) => deleteJourney(database, id) });
}
