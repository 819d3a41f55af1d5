import { screen } from 'expo-router/testing-library';

import { listVehicles } from '@/features/vehicles/queries';

import { fillField, pickOption, pressButton } from '../controls';
import { renderMileage } from '../render-mileage';

it('lists a vehicle with its details and journey count', async () => {
  await renderMileage('/vehicles', [{}, {}]);

  expect(await screen.findByText('AB12 CDE · Petrol · 2 journeys')).toBeOnTheScreen();
});

it('saves a bicycle after a missing registration was reported', async () => {
  await renderMileage('/vehicles');
  await pressButton('Add vehicle');
  await fillField('Name', 'Brompton');
  await pressButton('Save vehicle');
  await screen.findByText('Enter the registration for your mileage log');

  await pickOption('Kind', 'Bicycle');
  await pressButton('Save vehicle');

  expect(await screen.findByText('Bicycle · 0 journeys')).toBeOnTheScreen();
});

it('shows an edited name in the list', async () => {
  await renderMileage('/vehicles');
  await pressButton(/^Golf/);

  await fillField('Name', 'Blue Golf');
  await pressButton('Save vehicle');

  expect(await screen.findByText('Blue Golf')).toBeOnTheScreen();
});

it('warns that another kind changes the relief on existing journeys', async () => {
  await renderMileage('/vehicles/car', [{}]);

  await pickOption('Kind', 'Bicycle');

  expect(screen.getByText('This changes the tax relief on 1 journey')).toBeOnTheScreen();
});

it('deletes an unused vehicle after confirmation', async () => {
  const { database } = await renderMileage('/vehicles/motorcycle', [{}]);

  await pressButton('Delete vehicle');
  await pressButton('Delete');

  expect(await listVehicles(database)).toMatchObject([{ id: 'car' }]);
});

it('blocks the deletion of a used vehicle, with its journey count', async () => {
  await renderMileage('/vehicles/car', [{}, {}]);

  await pressButton('Delete vehicle');

  expect(await screen.findByText('Can’t delete a vehicle with 2 journeys')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
});
