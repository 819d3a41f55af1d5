import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { VehicleRecord } from '@/lib/database/schema/vehicles';
import { useServices } from '@/lib/services/context';

import {
  deleteVehicle,
  insertVehicle,
  listVehicles,
  listVehiclesWithJourneyCount,
  updateVehicle,
  type VehicleInput,
  type VehicleWithJourneyCount,
} from './queries';

const JOURNEY_COUNT_QUERY_KEY = ['vehicles', 'withJourneyCount'];

export function useVehicles(): UseQueryResult<VehicleRecord[]> {
  const { database } = useServices();

  return useQuery({ queryKey: ['vehicles', 'list'], queryFn: () => listVehicles(database) });
}

export function useVehiclesWithJourneyCount(): UseQueryResult<VehicleWithJourneyCount[]> {
  const { database } = useServices();

  return useQuery({
    queryKey: JOURNEY_COUNT_QUERY_KEY,
    queryFn: () => listVehiclesWithJourneyCount(database),
  });
}

/** Selects from the list's cached result, so the form opens without another query. */
export function useVehicle(id: string): UseQueryResult<VehicleWithJourneyCount | null> {
  const { database } = useServices();

  return useQuery({
    queryKey: JOURNEY_COUNT_QUERY_KEY,
    queryFn: () => listVehiclesWithJourneyCount(database),
    select: (vehicles) => vehicles.find((vehicle) => vehicle.id === id) ?? null,
  });
}

/** Creates a vehicle when `id` is undefined. */
export function useSaveVehicle(
  id: string | undefined,
): UseMutationResult<void, Error, VehicleInput> {
  const { database, clock, generateId } = useServices();

  return useMutation({
    mutationFn: (input) =>
      id === undefined
        ? insertVehicle(database, {
            ...input,
            id: generateId(),
            createdAt: clock.getNow().toISOString(),
          })
        : updateVehicle(database, id, input),
  });
}

export function useDeleteVehicle(): UseMutationResult<void, Error, string> {
  const { database } = useServices();

  return useMutation({ mutationFn: (id) => deleteVehicle(database, id) });
}
