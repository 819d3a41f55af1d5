import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getLocalDate } from '@/lib/calendar-date';
import { formatDateWithYear } from '@/lib/date-format';
import { useServices } from '@/lib/services/context';
import { useFlag } from '@/lib/services/use-flag';
import { useToday } from '@/lib/today';

import { countStoredRecords, hasRecords } from './queries';
import type { RecordCounts } from './record-counts';
import { isReminderDue } from './reminder-schedule';

export function useRecordCounts(): UseQueryResult<RecordCounts> {
  const { database } = useServices();

  return useQuery({ queryKey: ['backup', 'counts'], queryFn: () => countStoredRecords(database) });
}

export function useLastExportText(): string {
  const exportedAt = useFlag('backupExportedAt');

  return exportedAt === null
    ? 'No backup yet'
    : `Last export ${formatDateWithYear(getLocalDate(exportedAt))}`;
}

export function useBackupReminder(): { isVisible: boolean; dismissReminder: () => void } {
  const { database, flagStore, clock } = useServices();
  const onboardedAt = useFlag('onboardedAt');
  const exportedAt = useFlag('backupExportedAt');
  const dismissedAt = useFlag('backupReminderDismissedAt');
  const isDue = isReminderDue({ onboardedAt, exportedAt, dismissedAt }, useToday());

  const hasRecordsQuery = useQuery({
    queryKey: ['backup', 'hasRecords'],
    queryFn: () => hasRecords(database),
    enabled: isDue,
  });

  return {
    isVisible: isDue && hasRecordsQuery.data === true,
    dismissReminder: () =>
      flagStore.setFlag('backupReminderDismissedAt', clock.getNow().toISOString()),
  };
}
