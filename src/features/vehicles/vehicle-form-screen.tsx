import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RecordLoader } from '@/components/ui/record-loader';

import { useVehicle } from './hooks';
import { VehicleForm } from './vehicle-form';

export function NewVehicleScreen(): ReactElement {
  return <VehicleForm />;
}

export function EditVehicleScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();

  return (
    <RecordLoader query={useVehicle(id)} title="Edit vehicle" recordName="vehicle">
      {(vehicle) => <VehicleForm vehicle={vehicle} />}
    </RecordLoader>
  );
}
