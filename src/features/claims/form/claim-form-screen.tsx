import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useId } from 'react';
import { View } from 'react-native';

import { RecordLoader } from '@/components/ui/record-loader';
import { RowsSkeleton } from '@/components/ui/skeleton';
import { useUnfinishedEvents } from '@/features/events/hooks';
import { useServices } from '@/lib/services/context';
import type { Services } from '@/lib/services/types';

import { ClaimForm } from './claim-form';
import {
  getNewClaimState,
  type InitialFormState,
  loadClaimState,
  loadNewClaimState,
} from './initial-state';

function ClaimFormSkeleton(): ReactElement {
  return (
    <View>
      <View className="mt-3 mb-10 h-12 w-36 self-center rounded-tile bg-surface" />
      <RowsSkeleton rowCount={5} />
    </View>
  );
}

type ClaimFormLoaderProps = {
  title: string;
  loadState: (services: Services) => Promise<InitialFormState | null>;
  getCachedState?: (services: Services) => InitialFormState | undefined;
};

/** Loads once per mounted form: a later write must not reset what the user has entered. */
function ClaimFormLoader({ title, loadState, getCachedState }: ClaimFormLoaderProps): ReactElement {
  const services = useServices();
  const query = useQuery({
    queryKey: ['claim-form', useId()],
    queryFn: () => loadState(services),
    initialData: () => getCachedState?.(services),
    staleTime: 'static',
  });

  return (
    <RecordLoader query={query} title={title} recordName="claim" skeleton={<ClaimFormSkeleton />}>
      {(initialState) => <ClaimForm initialState={initialState} />}
    </RecordLoader>
  );
}

export function NewClaimScreen(): ReactElement {
  const { eventId } = useLocalSearchParams<{ eventId?: string }>();
  const unfinishedEvents = useUnfinishedEvents().data;

  return (
    <ClaimFormLoader
      title="New claim"
      loadState={(services) => loadNewClaimState(services, eventId)}
      getCachedState={(services) =>
        unfinishedEvents && getNewClaimState(services, unfinishedEvents, eventId)
      }
    />
  );
}

export function EditClaimScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();

  return (
    <ClaimFormLoader
      key={id}
      title="Edit claim"
      loadState={(services) => loadClaimState(services, id)}
    />
  );
}
