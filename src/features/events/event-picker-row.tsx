import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import type { FormField } from '@/components/form/field';
import { PickerRow } from '@/components/form/picker-row';
import { CountryFlag } from '@/components/ui/country-flag';
import { ErrorState } from '@/components/ui/error-state';
import { IconTile } from '@/components/ui/icon-tile';
import { Notice } from '@/components/ui/notice';
import { OptionRow } from '@/components/ui/option-row';
import { PickerModal } from '@/components/ui/picker-modal';
import { useBottomPadding } from '@/components/ui/screen';
import { SectionList } from '@/components/ui/section-list';
import { RowsSkeleton } from '@/components/ui/skeleton';
import { loadNextPage } from '@/lib/paged-query';
import { useToday } from '@/lib/today';

import { formatCountryAndDates } from './event-text';
import { useEvents } from './hooks';
import { useEventSummary } from './use-event-summary';

const NO_EVENT_LABEL = 'No event';

type EventOptionsProps = {
  selectedEventId: string | null;
  onSelect: (eventId: string | null) => void;
};

function EventOptions({ selectedEventId, onSelect }: EventOptionsProps): ReactElement {
  const query = useEvents();
  const today = useToday();
  const bottomPadding = useBottomPadding();

  return (
    <SectionList
      sections={[{ key: 'events', rows: query.data ?? [] }]}
      layout="spaced"
      getRowKey={(event) => event.id}
      renderRow={(event) => (
        <View className="rounded-card bg-surface p-1">
          <OptionRow
            title={event.name}
            subtitle={formatCountryAndDates(event, today)}
            leading={<CountryFlag countryCode={event.countryCode} size={40} />}
            isSelected={event.id === selectedEventId}
            onPress={() => onSelect(event.id)}
          />
        </View>
      )}
      header={
        <View className="mb-3 rounded-card bg-surface p-1">
          <OptionRow
            title={NO_EVENT_LABEL}
            leading={<IconTile icon={CalendarOff} />}
            isSelected={selectedEventId === null}
            onPress={() => onSelect(null)}
          />
        </View>
      }
      emptyState={
        <View>
          {query.isPending && <RowsSkeleton />}
          {query.isError && (
            <ErrorState title="Couldn’t load your events" onRetry={query.refetch} />
          )}
          {query.isSuccess && (
            <Notice
              tone="info"
              message="You have no events yet. Save this without one, and link it later from here."
            />
          )}
        </View>
      }
      bottomPadding={bottomPadding}
      onEndReached={() => loadNextPage(query)}
    />
  );
}

/** The form row that links a claim or a journey to an event. */
export function EventPickerRow({ field }: { field: FormField<string | null> }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const eventId = field.state.value;
  const event = useEventSummary(eventId).data?.event;

  function selectEvent(selectedEventId: string | null): void {
    field.handleChange(selectedEventId);
    setIsOpen(false);
  }

  return (
    <>
      <PickerRow
        label="Event"
        valueText={eventId === null ? NO_EVENT_LABEL : (event?.name ?? '')}
        isPlaceholder={eventId === null}
        accessory={event && <CountryFlag countryCode={event.countryCode} size={22} />}
        onPress={() => setIsOpen(true)}
      />
      <PickerModal isOpen={isOpen} title="Event" onClose={() => setIsOpen(false)}>
        <EventOptions selectedEventId={eventId} onSelect={selectEvent} />
      </PickerModal>
    </>
  );
}
