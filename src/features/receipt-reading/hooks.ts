import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useServices } from '@/lib/services/context';

import { setAiEnabled } from './queries';
import {
  getReaderSetup,
  getReaderStatus,
  type ReaderSetup,
  type ReaderStatus,
} from './reader-setup';

const SETUP_QUERY_KEY = ['reader-setup'];

export function useReaderStatus(): UseQueryResult<ReaderStatus> {
  const services = useServices();

  return useQuery({
    queryKey: SETUP_QUERY_KEY,
    queryFn: () => getReaderSetup(services),
    select: getReaderStatus,
  });
}

/** Pass true only after the user has accepted AI_CONSENT_TEXT. */
export function useSetAiEnabled(): UseMutationResult<void, Error, boolean> {
  const { database, clock } = useServices();

  return useMutation({
    mutationFn: (isEnabled) => setAiEnabled(database, isEnabled, clock.getNow().toISOString()),
  });
}

export function useReaderSetup(): UseQueryResult<ReaderSetup> {
  const services = useServices();

  return useQuery({ queryKey: SETUP_QUERY_KEY, queryFn: () => getReaderSetup(services) });
}
