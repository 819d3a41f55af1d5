import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/components/ui/announcement';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import type { Timestamp } from '@/lib/calendar-date';
import { useServices } from '@/lib/services/context';

const TITLE = 'Did you save the backup?';

type SaveConfirmationCardProps = { exportedAt: Timestamp; onAnswered: () => void };

/** The share sheet does not report its outcome, so an export counts only once the user confirms it. */
export function SaveConfirmationCard({
  exportedAt,
  onAnswered,
}: SaveConfirmationCardProps): ReactElement {
  const { flagStore, playHaptic } = useServices();

  useAnnouncement(TITLE);

  function recordExport(): void {
    flagStore.setFlag('backupExportedAt', exportedAt);
    playHaptic('success');
    onAnswered();
  }

  return (
    <Card className="gap-1">
      <Text role="heading" size="heading" weight="semibold">
        {TITLE}
      </Text>
      <Text size="secondary" color="text-muted">
        Daysack can’t tell. Check that the file arrived where you sent it.
      </Text>
      <View className="mt-2 flex-row flex-wrap gap-2">
        <Button
          label="Not yet"
          variant="muted"
          size="medium"
          className="grow"
          onPress={onAnswered}
        />
        <Button label="Yes, it’s saved" size="medium" className="grow" onPress={recordExport} />
      </View>
    </Card>
  );
}
