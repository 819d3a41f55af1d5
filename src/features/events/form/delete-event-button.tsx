import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { DeleteRecordButton } from '@/components/form/delete-record-button';
import { useToday } from '@/lib/today';

import { getDeletionMessage } from './deletion-message';
import { useDeleteEvent, useEventDependents } from '../hooks';

const UNCOUNTED_MESSAGE =
  'Its claims and receipts couldn’t be counted. They will all be deleted, even if you still need them for audit.';

type DeleteEventButtonProps = { eventId: string; allowExit: () => void };

export function DeleteEventButton({
  eventId,
  allowExit,
}: DeleteEventButtonProps): ReactElement | null {
  const today = useToday();
  const { data: dependents, isPending } = useEventDependents(eventId);
  const { mutateAsync: deleteEvent } = useDeleteEvent(eventId);
  if (isPending) {
    return null;
  }

  return (
    <DeleteRecordButton
      recordName="event"
      confirmationMessage={dependents ? getDeletionMessage(dependents, today) : UNCOUNTED_MESSAGE}
      deleteRecord={deleteEvent}
      allowExit={allowExit}
      onDeleted={() => router.dismissTo('/')}
    />
  );
}
