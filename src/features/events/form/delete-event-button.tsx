import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { DeleteRecordButton } from '@/components/form/delete-record-button';
import { useToday } from '@/lib/today';

import { getDeletionMessage } from './deletion-message';
import { useDeleteEvent, useEventDependents } from '../hooks';

type DeleteEventButtonProps = { eventId: string; allowExit: () => void };

export function DeleteEventButton({
  eventId,
  allowExit,
}: DeleteEventButtonProps): ReactElement | null {
  const today = useToday();
  const { data: dependents } = useEventDependents(eventId);
  const { mutateAsync: deleteEvent } = useDeleteEvent(eventId);
  if (!dependents) {
    return null;
  }

  return (
    <DeleteRecordButton
      recordName="event"
      confirmationMessage={getDeletionMessage(dependents, today)}
      deleteRecord={deleteEvent}
      allowExit={allowExit}
      onDeleted={() => router.dismissTo('/')}
    />
  );
}
