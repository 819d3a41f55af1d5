import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RecordLoader } from '@/components/ui/record-loader';
import { navigateBack } from '@/lib/navigation';

import { EventForm } from './event-form';
import { getSavedEventValues } from './event-form-values';
import { useEventWithRates } from '../hooks';

const TITLE = 'Edit event';

export function EditEventScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useEventWithRates(id);

  return (
    <RecordLoader query={query} title={TITLE} recordName="event">
      {({ event, catalog }) => (
        <EventForm
          event={event}
          catalog={catalog}
          title={TITLE}
          defaultValues={getSavedEventValues(event)}
          onSaved={navigateBack}
        />
      )}
    </RecordLoader>
  );
}
