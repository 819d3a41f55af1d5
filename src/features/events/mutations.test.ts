import { claims } from '@/lib/database/schema/claims';
import { buildClaim, buildEvent, buildReceipt } from '@dev/seed/factories';
import { createTestServices } from '@test/services';
import { listReceiptFiles } from '@test/stored-files';

import { deleteEvent, saveEvent, updateExcludedDates } from './mutations';
import { findEvent } from './queries';

const EVENT = buildEvent({ excludedDates: ['2027-01-05'], createdAt: '2026-12-01T09:00:00.000Z' });

const SEED = {
  events: [EVENT],
  claims: [buildClaim({ id: 'linked', eventId: EVENT.id }), buildClaim({ id: 'unlinked' })],
  receipts: [
    buildReceipt({ claimId: 'linked', fileName: 'linked.jpg' }),
    buildReceipt({ claimId: 'unlinked', fileName: 'unlinked.jpg' }),
  ],
};

it('keeps excludedDates and createdAt when an event is edited', async () => {
  const services = await createTestServices(SEED);
  const { id, excludedDates, createdAt, ...input } = EVENT;

  await saveEvent(services, id, { ...input, name: 'Renamed' });

  expect(await findEvent(services.database, id)).toMatchObject({
    name: 'Renamed',
    excludedDates: ['2027-01-05'],
    createdAt: '2026-12-01T09:00:00.000Z',
  });
});

it('applies concurrent changes to different days', async () => {
  const { database } = await createTestServices(SEED);

  await Promise.all(
    ['2027-01-07', '2027-01-06'].map((date) =>
      updateExcludedDates(database, EVENT.id, (dates) => [...dates, date]),
    ),
  );

  expect((await findEvent(database, EVENT.id)).excludedDates).toEqual([
    '2027-01-05',
    '2027-01-06',
    '2027-01-07',
  ]);
});

describe('deleteEvent', () => {
  it('deletes only the event’s claims', async () => {
    const services = await createTestServices(SEED);

    await deleteEvent(services, EVENT.id);

    expect(await services.database.select({ id: claims.id }).from(claims)).toEqual([
      { id: 'unlinked' },
    ]);
  });

  it('deletes only the event’s receipt files', async () => {
    const services = await createTestServices(SEED);

    await deleteEvent(services, EVENT.id);

    expect(await listReceiptFiles(services)).toEqual(['unlinked.jpg']);
  });

  it('keeps the files when the rows cannot be deleted', async () => {
    const services = await createTestServices(SEED);
    services.database.failStatements('delete from "events"');

    await expect(deleteEvent(services, EVENT.id)).rejects.toThrow();

    expect(await listReceiptFiles(services)).toEqual(['linked.jpg', 'unlinked.jpg']);
  });
});
