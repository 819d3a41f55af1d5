import FileX from 'lucide-react-native/icons/file-x';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { navigateBack } from '@/lib/navigation';

import { useAnnouncement } from './announcement';
import { Button } from './button';
import { EmptyState } from './empty-state';

type ErrorStateProps = { title: string; message?: string; onRetry: () => unknown };

export function ErrorState({
  title,
  message = 'Nothing has been changed or lost. Try again.',
  onRetry,
}: ErrorStateProps): ReactElement {
  useAnnouncement(title);

  return (
    <EmptyState icon={TriangleAlert} tone="danger" title={title} message={message}>
      <Button label="Retry" icon={RotateCw} onPress={() => onRetry()} />
    </EmptyState>
  );
}

/** For a link to a record that has been deleted. */
export function MissingRecordState({ recordName }: { recordName: string }): ReactElement {
  return (
    <EmptyState
      icon={FileX}
      tone="neutral"
      title={`This ${recordName} is no longer here`}
      message="It may have been deleted, or replaced by a backup."
    >
      <Button label="Go back" onPress={navigateBack} />
    </EmptyState>
  );
}
