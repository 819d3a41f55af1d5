import { router } from 'expo-router';
import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';

import { getFieldError } from '@/components/form/field';
import { PickerRow } from '@/components/form/picker-row';
import { SelectRow } from '@/components/form/select-row';
import { TextRow } from '@/components/form/text-row';
import type { SchemaForm } from '@/components/form/use-form-controller';
import { Divider } from '@/components/ui/card';
import type { VehicleRecord } from '@/lib/database/schema/vehicles';

import { formatDefaultMmaRate } from './initial-values';
import type { JourneyFormValues } from './journey-schema';
import { formatMmaRate, parseMmaRate } from '../mma';

export const ADD_VEHICLE_ACTION = {
  label: 'Add vehicle',
  onPress: () => router.navigate('/vehicles/new'),
};

/** The vehicle form opens above the journey form, which stays mounted and sees the list grow. */
function useAddedVehicleListener(
  vehicles: readonly VehicleRecord[],
  onAdded: (vehicleId: string) => void,
): void {
  const previousVehiclesRef = useRef(vehicles);
  const notifyAdded = useEffectEvent(onAdded);

  useEffect(() => {
    const previousIds = previousVehiclesRef.current.map((vehicle) => vehicle.id);
    const addedVehicle = vehicles.find((vehicle) => !previousIds.includes(vehicle.id));
    previousVehiclesRef.current = vehicles;

    if (addedVehicle) {
      notifyAdded(addedVehicle.id);
    }
  }, [vehicles]);
}

type VehicleRowsProps = {
  form: SchemaForm<JourneyFormValues>;
  vehicles: readonly VehicleRecord[];
};

/** The vehicle and its MMA rate. */
export function VehicleRows({ form, vehicles }: VehicleRowsProps): ReactElement {
  const options = vehicles.map(({ id, label }) => ({ value: id, label }));
  const hasVehicles = vehicles.length > 0;

  function getDefaultRate(vehicleId: string): string {
    return formatDefaultMmaRate(vehicles.find((vehicle) => vehicle.id === vehicleId));
  }

  /** A default rate follows the vehicle. A rate that the user changed is kept. */
  function selectVehicle(vehicleId: string): void {
    const previousValues = form.state.values;
    form.setFieldValue('vehicleId', vehicleId);

    if (previousValues.mmaRate === getDefaultRate(previousValues.vehicleId)) {
      form.setFieldValue('mmaRate', getDefaultRate(vehicleId));
    }
  }

  /** Shows the unit: "18,75" becomes "18.75p". */
  function normalizeRateText(): void {
    const mmaPencePer100Miles = parseMmaRate(form.getFieldValue('mmaRate'));
    if (mmaPencePer100Miles !== null) {
      form.setFieldValue('mmaRate', formatMmaRate(mmaPencePer100Miles));
    }
  }

  useAddedVehicleListener(vehicles, selectVehicle);

  return (
    <>
      <form.Field name="vehicleId">
        {(field) =>
          hasVehicles ? (
            <SelectRow
              field={{ state: field.state, handleChange: selectVehicle }}
              label="Vehicle"
              options={options}
            />
          ) : (
            <PickerRow
              label="Vehicle"
              valueText={ADD_VEHICLE_ACTION.label}
              isPlaceholder
              error={getFieldError(field)}
              onPress={ADD_VEHICLE_ACTION.onPress}
            />
          )
        }
      </form.Field>
      <Divider />
      <form.Field name="mmaRate">
        {(field) => (
          <TextRow
            field={field}
            label="MMA per mile"
            placeholder="Pence"
            inputMode="decimal"
            onBlur={normalizeRateText}
          />
        )}
      </form.Field>
    </>
  );
}
