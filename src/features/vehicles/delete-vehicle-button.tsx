import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { DeleteRecordButton } from '@/components/form/delete-record-button';
import { IconButton } from '@/components/ui/icon-button';
import { showToast } from '@/components/ui/toast';
import { formatCount } from '@/lib/count-format';

import { useDeleteVehicle } from './hooks';
import type { VehicleWithJourneyCount } from './queries';

type DeleteVehicleButtonProps = { vehicle: VehicleWithJourneyCount; allowExit: () => void };

export function DeleteVehicleButton({
  vehicle,
  allowExit,
}: DeleteVehicleButtonProps): ReactElement {
  const { mutateAsync: deleteVehicle } = useDeleteVehicle();

  function reportBlockedDeletion(): void {
    showToast({
      tone: 'warning',
      message: `Can’t delete a vehicle with ${formatCount(vehicle.journeyCount, 'journey')}`,
      description: 'Your mileage log needs it. Move its journeys to another vehicle first.',
    });
  }

  if (vehicle.journeyCount > 0) {
    return (
      <IconButton
        icon={Trash}
        label="Delete vehicle"
        color="text-muted"
        onPress={reportBlockedDeletion}
      />
    );
  }

  return (
    <DeleteRecordButton
      recordName="vehicle"
      confirmationMessage={`${vehicle.label} has no journeys. It will be removed from your vehicles.`}
      deleteRecord={() => deleteVehicle(vehicle.id)}
      allowExit={allowExit}
    />
  );
}
