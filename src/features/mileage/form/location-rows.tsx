import { useStore } from '@tanstack/react-form';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { TextRow } from '@/components/form/text-row';
import type { SchemaForm } from '@/components/form/use-form-controller';
import { Divider } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';

import type { JourneyFormValues } from './journey-schema';
import { type JourneyLocation, suggestLocations } from './known-routes';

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

type LocationChipProps = { location: JourneyLocation; label: string; onPress: () => void };

function LocationChip({ location, label, onPress }: LocationChipProps): ReactElement {
  const postcodeText = location.postcode ?? 'No postcode';

  return (
    <Touchable
      aria-label={`${label} ${location.name}, ${postcodeText}`}
      className="min-h-11 max-w-56 justify-center rounded-tile bg-surface-muted px-3 py-1"
      onPress={onPress}
    >
      <Text size="secondary" weight="medium" numberOfLines={1}>
        {location.name}
      </Text>
      <Text size="caption" color="text-muted">
        {postcodeText}
      </Text>
    </Touchable>
  );
}

type LocationRowsProps = {
  form: SchemaForm<JourneyFormValues>;
  endpoint: Endpoint;
  knownLocations: readonly JourneyLocation[];
  onChange: () => void;
};

/** The name and postcode of one end of the route, with earlier locations to choose from. */
export function LocationRows({
  form,
  endpoint,
  knownLocations,
  onChange,
}: LocationRowsProps): ReactElement {
  const { nameField, nameLabel, postcodeField, postcodeLabel } = ENDPOINTS[endpoint];
  const typedLocation = useTypedLocation(form, endpoint);
  const oppositeLocation = useTypedLocation(form, endpoint === 'start' ? 'end' : 'start');
  const suggestions = suggestLocations(knownLocations, typedLocation, oppositeLocation);

  function selectLocation({ name, postcode }: JourneyLocation): void {
    form.setFieldValue(nameField, name);
    form.setFieldValue(postcodeField, postcode ?? '');
  }

  return (
    <>
      <form.Field name={nameField} listeners={{ onChange }}>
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
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="gap-1.5 px-4 pb-3"
        >
          {suggestions.map((location) => (
            <LocationChip
              key={`${location.name} ${location.postcode}`}
              location={location}
              label={nameLabel}
              onPress={() => selectLocation(location)}
            />
          ))}
        </ScrollView>
      )}

      <Divider />
      <form.Field name={postcodeField} listeners={{ onChange }}>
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
