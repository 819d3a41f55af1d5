import { useState } from 'react';

import type { SchemaForm } from '@/components/form/use-form-controller';

import type { JourneyFormValues } from './journey-schema';
import { findKnownDistance, type KnownRoute } from './known-routes';
import { formatMilesAsDecimal } from '../distance';

export type MilesAutofill = {
  isEnabled: boolean;
  setIsEnabled: (isEnabled: boolean) => void;
  fillMiles: () => void;
};

/** Miles that the user typed or saved are never replaced. Any others follow the route. */
export function useMilesAutofill(
  form: SchemaForm<JourneyFormValues>,
  knownRoutes: readonly KnownRoute[],
  isNewJourney: boolean,
): MilesAutofill {
  const [isEnabled, setIsEnabled] = useState(isNewJourney);

  function fillMiles(): void {
    if (!isEnabled) {
      return;
    }

    const distanceTenthsOfMile = findKnownDistance(knownRoutes, form.state.values);
    const miles = distanceTenthsOfMile === null ? '' : formatMilesAsDecimal(distanceTenthsOfMile);
    form.setFieldValue('miles', miles, { dontRunListeners: true });
  }

  return { isEnabled, setIsEnabled, fillMiles };
}
