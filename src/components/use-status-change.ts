import { useMutation } from '@tanstack/react-query';

import { type ClaimStatus, getNextStatus } from '@/lib/claim-status';
import { formatCount } from '@/lib/count-format';
import { useServices } from '@/lib/services/context';

import { showToast } from './ui/toast';

export type IdSelection = { ids: string[] };

export type StatusChange<Selection = IdSelection> = {
  selection: Selection | IdSelection;
  fromStatus: ClaimStatus;
  toStatus: ClaimStatus;
};

export type AdvanceStatus<Selection> = (
  selection: Selection | IdSelection,
  fromStatus: ClaimStatus,
) => void;

/**
 * Returns a function that moves records to their next status, with a haptic and an Undo toast.
 *
 * @param recordName In lower case and singular, as in "3 claims marked paid".
 * @param updateStatus Updates only the selected records that still have `fromStatus`, and resolves
 * to their ids. Undo calls it with those ids and the two statuses exchanged.
 */
export function useStatusChange<Selection = IdSelection>(
  recordName: string,
  updateStatus: (change: StatusChange<Selection>) => Promise<string[]>,
): AdvanceStatus<Selection> {
  const { playHaptic } = useServices();
  const { mutate } = useMutation({
    mutationFn: (change: StatusChange<Selection>) => updateStatus(change),
    onSuccess: reportChange,
    onError: reportFailure,
  });

  function reportChange(ids: string[], { fromStatus, toStatus }: StatusChange<Selection>): void {
    // A repeated tap changes no record, and must not replace the first tap's Undo.
    if (ids.length === 0) {
      return;
    }

    const isUndo = toStatus !== getNextStatus(fromStatus);
    if (isUndo) {
      playHaptic('selection');
      showToast({ message: `Back to ${toStatus}` });
      return;
    }

    const subject = ids.length === 1 ? 'Marked' : `${formatCount(ids.length, recordName)} marked`;
    const reverseChange = { selection: { ids }, fromStatus: toStatus, toStatus: fromStatus };
    playHaptic('success');
    showToast({
      message: `${subject} ${toStatus}`,
      action: { label: 'Undo', onPress: () => mutate(reverseChange) },
    });
  }

  function reportFailure(): void {
    playHaptic('error');
    showToast({
      tone: 'danger',
      message: 'Couldn’t change the status',
      description: 'Check that your phone has free space, then try again.',
    });
  }

  return (selection, fromStatus) => {
    const toStatus = getNextStatus(fromStatus);
    if (toStatus !== null) {
      mutate({ selection, fromStatus, toStatus });
    }
  };
}
