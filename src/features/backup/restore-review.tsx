import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { useConfirmation } from '@/components/ui/confirmation';
import { Notice } from '@/components/ui/notice';
import { ScreenFooter, ScreenScrollView } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { getLocalDate } from '@/lib/calendar-date';
import { formatDateWithYear } from '@/lib/date-format';

import { CountComparison } from './count-comparison';
import { MissingImagesNotice } from './missing-images-notice';
import type { ValidatedBackup } from './open-backup';
import { countBackupRecords, formatRecordCounts, type RecordCounts } from './record-counts';

type RestoreReviewProps = {
  backup: ValidatedBackup;
  storedCounts: RecordCounts;
  onConfirm: (backup: ValidatedBackup) => void;
  onChooseFile: () => void;
};

export function RestoreReview({
  backup,
  storedCounts,
  onConfirm,
  onChooseFile,
}: RestoreReviewProps): ReactElement {
  const requestConfirmation = useConfirmation();
  const exportDate = formatDateWithYear(getLocalDate(backup.exportedAt));
  const storedRecordsText = formatRecordCounts(storedCounts);

  async function confirmRestore(): Promise<void> {
    const isConfirmed =
      storedRecordsText === null ||
      (await requestConfirmation({
        title: 'Replace everything?',
        message: `The backup from ${exportDate} will replace the ${storedRecordsText} on this phone. This can’t be undone.`,
        confirmLabel: 'Replace everything',
      }));

    if (isConfirmed) {
      onConfirm(backup);
    }
  }

  return (
    <>
      <ScreenScrollView>
        <View className="gap-3">
          <MissingImagesNotice count={backup.missingImageCount} />
          <Card>
            <Text size="secondary" color="text-muted">
              Backup made on
            </Text>
            <Text size="title" weight="bold" className="mb-2">
              {exportDate}
            </Text>
            <CountComparison
              storedCounts={storedCounts}
              backupCounts={countBackupRecords(backup.tables)}
            />
          </Card>
          {storedRecordsText !== null && (
            <Notice
              tone="warning"
              title="This replaces everything in Daysack"
              message="Anything that isn’t in the backup will be lost. To keep a copy, go back and export first."
            />
          )}
          <Button label="Choose another file" variant="link" size="medium" onPress={onChooseFile} />
        </View>
      </ScreenScrollView>
      <ScreenFooter>
        <Button label="Restore this backup" onPress={confirmRestore} />
      </ScreenFooter>
    </>
  );
}
