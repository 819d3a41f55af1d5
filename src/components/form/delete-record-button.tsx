import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { navigateBack } from '@/lib/navigation';

import { useConfirmation } from '../ui/confirmation';
import { IconButton } from '../ui/icon-button';
import { showToast } from '../ui/toast';

type DeleteRecordButtonProps = {
  /** In lower case, as in "Delete this journey?". */
  recordName: string;
  /** Names what will be lost. */
  confirmationMessage: string;
  deleteRecord: () => Promise<unknown>;
  /** From the form's controller, so that leaving shows no discard dialog. */
  allowExit: () => void;
  /** Must navigate away. Defaults to the previous screen. */
  onDeleted?: () => void;
};

/** The header action of an edit form. It asks, deletes the record and closes the form. */
export function DeleteRecordButton({
  recordName,
  confirmationMessage,
  deleteRecord,
  allowExit,
  onDeleted = navigateBack,
}: DeleteRecordButtonProps): ReactElement {
  const requestConfirmation = useConfirmation();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Delete this ${recordName}?`,
      message: confirmationMessage,
      confirmLabel: 'Delete',
    });
    if (!isConfirmed) {
      return;
    }

    try {
      await deleteRecord();
      showToast({ message: `Deleted the ${recordName}` });
      allowExit();
      onDeleted();
    } catch {
      showToast({ tone: 'danger', message: `Couldn’t delete this ${recordName}. Try again.` });
    }
  }

  return (
    <IconButton
      icon={Trash}
      label={`Delete ${recordName}`}
      color="danger"
      onPress={confirmDeletion}
    />
  );
}
