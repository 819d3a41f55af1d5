import { buildJourney, buildVehicle } from '@dev/seed/factories';
import { createTestServices } from '@test/services';

import { deleteVehicle, listVehiclesWithJourneyCount } from './queries';

const SEED = {
  vehicles: [buildVehicle({ id: 'used' }), buildVehicle({ id: 'unused' })],
  journeys: [buildJourney({ vehicleId: 'used' }), buildJourney({ vehicleId: 'used' })],
};

it('counts the journeys of each vehicle', async () => {
  const { database } = await createTestServices(SEED);

  expect(await listVehiclesWithJourneyCount(database)).toMatchObject([
    { id: 'used', journeyCount: 2 },
    { id: 'unused', journeyCount: 0 },
  ]);
});

it('rejects the deletion of a vehicle that has journeys', async () => {
  const { database } = await createTestServices(SEED);

  await expect(deleteVehicle(database, 'used')).rejects.toHaveProperty(
    'cause.message',
    'FOREIGN KEY constraint failed',
  );
});
