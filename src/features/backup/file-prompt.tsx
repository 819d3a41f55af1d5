import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';

import { useAnnouncement } from '@/components/ui/announcement';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ScreenScrollView } from '@/components/ui/screen';
import { getUserMessage } from '@/lib/user-error';

const FAILURE_MESSAGE = 'Check your phone’s free space, then try again.';

type FilePromptProps = { error: Error | null; isPicking: boolean; onChooseFile: () => void };

export function FilePrompt({ error, isPicking, onChooseFile }: FilePromptProps): ReactElement {
  const errorMessage = error ? getUserMessage(error, FAILURE_MESSAGE) : undefined;
  useAnnouncement(errorMessage);

  const button = <Button label="Choose backup file" isBusy={isPicking} onPress={onChooseFile} />;

  return (
    <ScreenScrollView>
      {error ? (
        <EmptyState
          icon={FileX}
          tone="danger"
          title="Couldn’t restore the backup"
          message={`${errorMessage} Nothing on this phone has changed.`}
        >
          {button}
        </EmptyState>
      ) : (
        <EmptyState
          icon={ArchiveRestore}
          title="Bring your records back"
          message="Choose the ZIP file that Daysack exported. You’ll see what it holds before anything changes."
        >
          {button}
        </EmptyState>
      )}
    </ScreenScrollView>
  );
}
