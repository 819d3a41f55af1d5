import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/lib/services/context';

import { type AuditPack, loadAuditPack } from './audit-pack';

export function useAuditPack(eventId: string): UseQueryResult<AuditPack | null> {
  const services = useServices();

  return useQuery({
    queryKey: ['auditPack', eventId],
    queryFn: () => loadAuditPack(services, eventId),
  });
}
