import { useMutation } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { useConfirmation } from '@/components/ui/confirmation';
import { IconButton } from '@/components/ui/icon-button';
import { showToast } from '@/components/ui/toast';
import type { EventRecord } from '@/lib/database/schema/events';
import { useServices } from '@/lib/services/context';
import { useToday } from '@/lib/today';

import { getDeletionMessage } from './deletion-message';
import { deleteEvent, getEventDependents } from '../mutations';

type DeleteEventButtonProps = { event: EventRecord; onDeleted: () => void };

export function DeleteEventButton({ event, onDeleted }: DeleteEventButtonProps): ReactElement {
  const services = useServices();
  const today = useToday();
  const requestConfirmation = useConfirmation();

  const { mutate: confirmDeletion } = useMutation({
    async mutationFn() {
      const isConfirmed = await requestConfirmation({
        title: 'Delete this event?',
        message: getDeletionMessage(await getEventDependents(services.database, event.id), today),
        confirmLabel: 'Delete',
      });

      if (isConfirmed) {
        await deleteEvent(services, event.id);
        showToast({ message: 'Event deleted' });
        onDeleted();
      }
    },
    onError: () => showToast({ tone: 'danger', message: 'Couldn’t delete the event. Try again.' }),
  });

  return (
    <IconButton
      icon={Trash}
      label="Delete event"
      color="danger"
      onPress={() => confirmDeletion()}
    />
  );
}
