import { useStore } from '@tanstack/react-form';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FormScreen } from '@/components/form/form-screen';
import { SelectRow } from '@/components/form/select-row';
import { TextRow } from '@/components/form/text-row';
import { useFormController } from '@/components/form/use-form-controller';
import { RowGroup } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { formatCount } from '@/lib/count-format';
import { FUEL_TYPES, VEHICLE_KINDS } from '@/lib/database/schema/vehicles';
import { navigateBack } from '@/lib/navigation';

import { DeleteVehicleButton } from './delete-vehicle-button';
import { FUEL_TYPE_LABELS } from './fuel-types';
import { useSaveVehicle } from './hooks';
import type { VehicleWithJourneyCount } from './queries';
import { VEHICLE_ICONS } from './vehicle-icons';
import { VEHICLE_KIND_LABELS } from './vehicle-kinds';
import { toVehicleFormValues, vehicleSchema } from './vehicle-schema';

const KIND_OPTIONS = VEHICLE_KINDS.map((value) => ({ value, label: VEHICLE_KIND_LABELS[value] }));
const FUEL_OPTIONS = FUEL_TYPES.map((value) => ({ value, label: FUEL_TYPE_LABELS[value] }));

export function VehicleForm({ vehicle }: { vehicle?: VehicleWithJourneyCount }): ReactElement {
  const controller = useFormController({
    defaultValues: toVehicleFormValues(vehicle),
    schema: vehicleSchema,
    save: useSaveVehicle(vehicle?.id).mutateAsync,
    onSaved: navigateBack,
  });
  const { form } = controller;
  const kind = useStore(form.store, (state) => state.values.kind);
  const isMotorVehicle = kind !== 'bicycle';
  const affectsJourneys =
    vehicle !== undefined && vehicle.journeyCount > 0 && vehicle.kind !== kind;

  return (
    <FormScreen
      controller={controller}
      title={vehicle ? 'Edit vehicle' : 'New vehicle'}
      saveLabel="Save vehicle"
      headerAction={
        vehicle && <DeleteVehicleButton vehicle={vehicle} allowExit={controller.allowExit} />
      }
    >
      <View className="gap-3">
        <RowGroup>
          <form.Field name="label">
            {(field) => (
              <TextRow
                field={field}
                label="Name"
                placeholder="Such as Blue Golf"
                autoCapitalize="words"
              />
            )}
          </form.Field>
          <form.Field name="kind">
            {(field) => (
              <SelectRow
                field={field}
                label="Kind"
                options={KIND_OPTIONS}
                accessory={<Icon icon={VEHICLE_ICONS[kind]} size={18} color="accent" />}
              />
            )}
          </form.Field>
          {isMotorVehicle && (
            <form.Field name="registration">
              {(field) => (
                <TextRow
                  field={field}
                  label="Registration"
                  placeholder="Number plate"
                  autoCapitalize="characters"
                  autoCorrect={false}
                />
              )}
            </form.Field>
          )}
          {isMotorVehicle && (
            <form.Field name="fuelType">
              {(field) => <SelectRow field={field} label="Fuel type" options={FUEL_OPTIONS} />}
            </form.Field>
          )}
        </RowGroup>

        <Text size="secondary" color="text-muted" className="px-1">
          The kind sets the usual MMA rate and HMRC’s rate for tax relief.
        </Text>
        {affectsJourneys && (
          <Notice
            tone="warning"
            title={`This changes the tax relief on ${formatCount(vehicle.journeyCount, 'journey')}`}
            message="If you have changed vehicle, add the new one instead."
          />
        )}
      </View>
    </FormScreen>
  );
}
