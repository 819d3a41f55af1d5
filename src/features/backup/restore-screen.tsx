import { type ReactElement, useEffect } from 'react';

import { StackHeader } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { useServices } from '@/lib/services/context';

import { FilePrompt } from './file-prompt';
import { discardExtractedFiles, openBackup, type ValidatedBackup } from './open-backup';
import { countStoredRecords } from './queries';
import { restoreBackup } from './restore-backup';
import { RestoreReview } from './restore-review';
import { RestoreSuccess } from './restore-success';
import { StageProgress } from './stage-progress';
import { RESTORE_STAGES, VALIDATION_STAGES } from './stages';
import { useStagedTask } from './use-staged-task';

function RestoreSteps(): ReactElement {
  const services = useServices();

  const validation = useStagedTask(async (reportStage) => {
    const pickResult = await services.documentPicker.pickDocument();
    if (pickResult.outcome === 'cancelled') {
      return null;
    }

    const backup = await openBackup(services, pickResult.uri, reportStage);
    return { backup, storedCounts: await countStoredRecords(services.database) };
  });

  const restore = useStagedTask(async (reportStage, backup: ValidatedBackup) => {
    await restoreBackup(services, backup, reportStage);
    services.playHaptic('success');
    return backup;
  });

  useEffect(() => () => void discardExtractedFiles(services.fileStore), [services]);

  function chooseFile(): void {
    restore.reset();
    validation.start();
  }

  if (restore.result) {
    return <RestoreSuccess backup={restore.result} />;
  }
  if (restore.stage !== null) {
    return (
      <StageProgress
        title="Restoring your backup"
        stages={RESTORE_STAGES}
        currentStage={restore.stage}
      />
    );
  }
  if (validation.stage !== null) {
    return (
      <StageProgress
        title="Checking your backup"
        stages={VALIDATION_STAGES}
        currentStage={validation.stage}
      />
    );
  }
  if (validation.result && !restore.error) {
    return (
      <RestoreReview {...validation.result} onConfirm={restore.start} onChooseFile={chooseFile} />
    );
  }

  return (
    <FilePrompt
      error={restore.error ?? validation.error}
      isPicking={validation.isRunning}
      onChooseFile={chooseFile}
    />
  );
}

export function RestoreScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="Restore a backup" />
      <RestoreSteps />
    </Screen>
  );
}
