import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/lib/services/context';
import { useFlag } from '@/lib/services/use-flag';
import { useToday } from '@/lib/today';

import { hasRecords } from './queries';
import { isReminderDue } from './reminder-schedule';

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
