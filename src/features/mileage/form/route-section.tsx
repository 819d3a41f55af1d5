import { type ReactElement, useState } from 'react';

import { TextRow } from '@/components/form/text-row';
import type { SchemaForm } from '@/components/form/use-form-controller';
import { Badge } from '@/components/ui/badge';
import { RowGroup } from '@/components/ui/card';
import { SectionHeader } from '@/components/ui/section-header';

import type { JourneyFormValues } from './journey-schema';
import { findKnownDistance } from './known-routes';
import { LocationRows } from './location-rows';
import { PaymentPreview } from './payment-preview';
import type { JourneyHistory } from './queries';
import { formatMilesAsDecimal } from '../distance';

type RouteSectionProps = {
  form: SchemaForm<JourneyFormValues>;
  history: JourneyHistory;
  isNewJourney: boolean;
};

export function RouteSection({ form, history, isNewJourney }: RouteSectionProps): ReactElement {
  // Miles that the user typed or saved are never replaced. Any others follow the route.
  const [isAutofillEnabled, setIsAutofillEnabled] = useState(isNewJourney);

  function autofillMiles(): void {
    if (isAutofillEnabled) {
      const distanceTenthsOfMile = findKnownDistance(history.routes, form.state.values);
      form.setFieldValue(
        'miles',
        distanceTenthsOfMile === null ? '' : formatMilesAsDecimal(distanceTenthsOfMile),
        { dontRunListeners: true },
      );
    }
  }

  const locationProps = { form, knownLocations: history.locations, onChange: autofillMiles };

  return (
    <>
      <SectionHeader title="Route" />
      <RowGroup>
        <LocationRows endpoint="start" {...locationProps} />
        <LocationRows endpoint="end" {...locationProps} />
        <form.Field
          name="miles"
          listeners={{ onChange: ({ value }) => setIsAutofillEnabled(value === '') }}
        >
          {(field) => (
            <TextRow
              field={field}
              label="Miles"
              accessory={
                isAutofillEnabled &&
                field.state.value !== '' && <Badge label="As last time" tone="info" />
              }
              placeholder="0.0"
              inputMode="decimal"
              selectTextOnFocus
            />
          )}
        </form.Field>
        <PaymentPreview form={form} />
      </RowGroup>
    </>
  );
}
