import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';

import type { JourneyLocation } from './known-routes';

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

type LocationSuggestionsProps = {
  /** The label of the field that a suggestion fills. */
  label: string;
  locations: readonly JourneyLocation[];
  onSelect: (location: JourneyLocation) => void;
};

export function LocationSuggestions({
  label,
  locations,
  onSelect,
}: LocationSuggestionsProps): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="gap-1.5 px-4 pb-3"
    >
      {locations.map((location) => (
        <LocationChip
          key={`${location.name} ${location.postcode}`}
          location={location}
          label={label}
          onPress={() => onSelect(location)}
        />
      ))}
    </ScrollView>
  );
}
