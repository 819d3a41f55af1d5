import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RecordLoader } from '@/components/ui/record-loader';
import { findCountry } from '@/features/rates/countries';
import { useRateCatalog } from '@/features/rates/hooks';
import { useToday } from '@/lib/today';

import { EventForm } from './event-form';
import { getNewEventValues } from './event-form-values';

const TITLE = 'New event';

/** Closes the rate lookup too, so that Back from the new event returns to the Events tab. */
function openSavedEvent(eventId: string): void {
  router.dismissTo('/');
  router.push(`/events/${eventId}`);
}

export function NewEventScreen(): ReactElement {
  const parameters = useLocalSearchParams<{ countryCode?: string }>();
  const countryCode = findCountry(parameters.countryCode ?? '')?.code ?? '';
  const today = useToday();
  const query = useRateCatalog();

  return (
    <RecordLoader query={query} title={TITLE} recordName="form">
      {(catalog) => (
        <EventForm
          event={null}
          catalog={catalog}
          title={TITLE}
          defaultValues={getNewEventValues(catalog, countryCode, today)}
          onSaved={openSavedEvent}
        />
      )}
    </RecordLoader>
  );
}
