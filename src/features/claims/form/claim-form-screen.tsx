import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useId } from 'react';
import { View } from 'react-native';

import { RecordLoader } from '@/components/ui/record-loader';
import { RowsSkeleton } from '@/components/ui/skeleton';
import { useServices } from '@/lib/services/context';
import type { Services } from '@/lib/services/types';

import { ClaimForm } from './claim-form';
import {
  type InitialFormState,
  loadClaimState,
  loadNewClaimState,
  type NewClaimParameters,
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
};

/** Loads once per mounted form: a later write must not reset what the user has entered. */
function ClaimFormLoader({ title, loadState }: ClaimFormLoaderProps): ReactElement {
  const services = useServices();
  const query = useQuery({
    queryKey: ['claim-form', useId()],
    queryFn: () => loadState(services),
    staleTime: 'static',
    gcTime: 0,
  });

  return (
    <RecordLoader query={query} title={title} recordName="claim" skeleton={<ClaimFormSkeleton />}>
      {(initialState) => <ClaimForm initialState={initialState} />}
    </RecordLoader>
  );
}

export function NewClaimScreen(): ReactElement {
  const parameters = useLocalSearchParams<NewClaimParameters>();

  return (
    <ClaimFormLoader
      title="New claim"
      loadState={(services) => loadNewClaimState(services, parameters)}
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
