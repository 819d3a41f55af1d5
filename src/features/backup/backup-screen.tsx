import { router } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { StackHeader } from '@/components/ui/header';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Screen, ScreenFooter, ScreenScrollView } from '@/components/ui/screen';
import { useServices } from '@/lib/services/context';
import { getUserMessage } from '@/lib/user-error';

import { BackupContentsCard } from './backup-contents-card';
import { exportBackup, type ExportResult } from './export-backup';
import { MissingImagesNotice } from './missing-images-notice';
import { SaveConfirmationCard } from './save-confirmation-card';
import { StageProgress } from './stage-progress';
import { EXPORT_STAGES } from './stages';
import { useStagedTask } from './use-staged-task';

const FAILURE_MESSAGE =
  'Your records are unchanged. Check your phone’s free space, then try again.';

type BackupOverviewProps = {
  result: ExportResult | undefined;
  error: Error | null;
  onExport: () => void;
  onAnswered: () => void;
};

function BackupOverview({
  result,
  error,
  onExport,
  onAnswered,
}: BackupOverviewProps): ReactElement {
  return (
    <>
      <ScreenScrollView>
        <View className="gap-3">
          {error && (
            <Notice
              tone="danger"
              title="Couldn’t export the backup"
              message={getUserMessage(error, FAILURE_MESSAGE)}
            />
          )}
          {result && (
            <SaveConfirmationCard exportedAt={result.exportedAt} onAnswered={onAnswered} />
          )}
          {result && <MissingImagesNotice count={result.missingImageCount} />}
          <BackupContentsCard />
          <Notice
            tone="info"
            icon={LockOpen}
            title="The file is not encrypted"
            message="Anyone who has it can see your claims, receipts and journeys. Your AI key is never in it."
          />
          <RowGroup>
            <ListRow
              title="Restore a backup"
              subtitle="Replaces everything in Daysack"
              leading={<IconTile icon={ArchiveRestore} />}
              hasChevron
              onPress={() => router.navigate('/backup/restore')}
            />
          </RowGroup>
        </View>
      </ScreenScrollView>
      <ScreenFooter>
        <Button label="Export backup" icon={Share} onPress={onExport} />
      </ScreenFooter>
    </>
  );
}

export function BackupScreen(): ReactElement {
  const services = useServices();
  const { start, reset, stage, result, error } = useStagedTask((reportStage) =>
    exportBackup(services, reportStage),
  );

  return (
    <Screen>
      <StackHeader title="Backup and restore" />
      {stage === null ? (
        <BackupOverview result={result} error={error} onExport={() => start()} onAnswered={reset} />
      ) : (
        <StageProgress title="Making your backup" stages={EXPORT_STAGES} currentStage={stage} />
      )}
    </Screen>
  );
}
