import { useStore } from '@tanstack/react-form';
import { type ReactElement, useState } from 'react';

import { TextRow } from '@/components/form/text-row';
import type { SchemaForm } from '@/components/form/use-form-controller';
import { Divider } from '@/components/ui/card';

import type { JourneyFormValues } from './journey-schema';
import { type JourneyLocation, suggestLocations } from './known-routes';
import { LocationSuggestions } from './location-suggestions';

const ENDPOINTS = {
  start: {
    nameField: 'fromLocation',
    nameLabel: 'From',
    postcodeField: 'startPostcode',
    postcodeLabel: 'Start postcode',
  },
  end: {
    nameField: 'toLocation',
    nameLabel: 'To',
    postcodeField: 'endPostcode',
    postcodeLabel: 'End postcode',
  },
} as const;

type Endpoint = keyof typeof ENDPOINTS;

function useTypedLocation(
  form: SchemaForm<JourneyFormValues>,
  endpoint: Endpoint,
): JourneyLocation {
  const { nameField, postcodeField } = ENDPOINTS[endpoint];

  return {
    name: useStore(form.store, (state) => state.values[nameField]),
    postcode: useStore(form.store, (state) => state.values[postcodeField]),
  };
}

type LocationRowsProps = {
  form: SchemaForm<JourneyFormValues>;
  endpoint: Endpoint;
  isNewJourney: boolean;
  knownLocations: readonly JourneyLocation[];
  onChange: () => void;
};

/** The name and postcode of one end of the route, with earlier locations to choose from. */
export function LocationRows({
  form,
  endpoint,
  isNewJourney,
  knownLocations,
  onChange,
}: LocationRowsProps): ReactElement {
  const { nameField, nameLabel, postcodeField, postcodeLabel } = ENDPOINTS[endpoint];
  const typedLocation = useTypedLocation(form, endpoint);
  const oppositeLocation = useTypedLocation(form, endpoint === 'start' ? 'end' : 'start');
  const suggestions = suggestLocations(knownLocations, typedLocation, oppositeLocation);
  const [isPostcodeAutofilled, setIsPostcodeAutofilled] = useState(isNewJourney);

  /** A postcode that came with the previous name must not be logged against the new one. */
  function clearAutofilledPostcode(): void {
    if (isPostcodeAutofilled) {
      form.setFieldValue(postcodeField, '', { dontRunListeners: true });
    }
    onChange();
  }

  function markPostcodeTyped(): void {
    setIsPostcodeAutofilled(false);
    onChange();
  }

  function selectLocation({ name, postcode }: JourneyLocation): void {
    form.setFieldValue(nameField, name);
    form.setFieldValue(postcodeField, postcode ?? '');
    setIsPostcodeAutofilled(true);
  }

  return (
    <>
      <form.Field name={nameField} listeners={{ onChange: clearAutofilledPostcode }}>
        {(field) => (
          <TextRow
            field={field}
            label={nameLabel}
            placeholder="Place or address"
            autoCapitalize="words"
            autoCorrect={false}
          />
        )}
      </form.Field>
      {suggestions.length > 0 && (
        <LocationSuggestions label={nameLabel} locations={suggestions} onSelect={selectLocation} />
      )}

      <Divider />
      <form.Field name={postcodeField} listeners={{ onChange: markPostcodeTyped }}>
        {(field) => (
          <TextRow
            field={field}
            label={postcodeLabel}
            placeholder="For HMRC"
            autoCapitalize="characters"
            autoCorrect={false}
          />
        )}
      </form.Field>
    </>
  );
}
