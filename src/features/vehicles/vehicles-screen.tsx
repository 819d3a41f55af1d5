import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { StackHeader } from '@/components/ui/header';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { Screen, ScreenFooter, ScreenScrollView } from '@/components/ui/screen';
import { RowsSkeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { formatCount } from '@/lib/count-format';

import { FUEL_TYPE_LABELS } from './fuel-types';
import { useVehiclesWithJourneyCount } from './hooks';
import type { VehicleWithJourneyCount } from './queries';
import { VEHICLE_ICONS } from './vehicle-icons';
import { VEHICLE_KIND_LABELS } from './vehicle-kinds';

const NO_BREAK_SPACE = '\u00a0';

function VehicleRow({ vehicle }: { vehicle: VehicleWithJourneyCount }): ReactElement {
  const details = [
    vehicle.registration ?? VEHICLE_KIND_LABELS[vehicle.kind],
    vehicle.fuelType && FUEL_TYPE_LABELS[vehicle.fuelType],
    formatCount(vehicle.journeyCount, 'journey').replace(' ', NO_BREAK_SPACE),
  ];

  return (
    <ListRow
      title={<Text weight="medium">{vehicle.label}</Text>}
      subtitle={details.filter(Boolean).join(' · ')}
      leading={<IconTile icon={VEHICLE_ICONS[vehicle.kind]} tone="accent" />}
      hasChevron
      onPress={() => router.navigate({ pathname: '/vehicles/[id]', params: { id: vehicle.id } })}
    />
  );
}

function AddVehicleButton(): ReactElement {
  return (
    <Button label="Add vehicle" icon={Plus} onPress={() => router.navigate('/vehicles/new')} />
  );
}

export function VehiclesScreen(): ReactElement {
  const query = useVehiclesWithJourneyCount();
  const hasVehicles = query.isSuccess && query.data.length > 0;

  return (
    <Screen>
      <StackHeader title="Vehicles" />
      <ScreenScrollView>
        {query.isPending && <RowsSkeleton rowCount={2} />}
        {query.isError && (
          <ErrorState title="Couldn’t load your vehicles" onRetry={query.refetch} />
        )}
        {query.isSuccess && !hasVehicles && (
          <EmptyState
            icon={VEHICLE_ICONS.carOrVan}
            title="No vehicles yet"
            message="Add the car, van, motorcycle or bicycle that you use for duty journeys."
          >
            <AddVehicleButton />
          </EmptyState>
        )}
        {hasVehicles && (
          <RowGroup>
            {query.data.map((vehicle) => (
              <VehicleRow key={vehicle.id} vehicle={vehicle} />
            ))}
          </RowGroup>
        )}
      </ScreenScrollView>

      {hasVehicles && (
        <ScreenFooter>
          <AddVehicleButton />
        </ScreenFooter>
      )}
    </Screen>
  );
}
