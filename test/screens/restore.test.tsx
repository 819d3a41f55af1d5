import { screen, waitFor } from 'expo-router/testing-library';

import { buildClaim } from '@dev/seed/factories';

import { editManifest } from '../backup/archives';
import { createPopulatedServices, exportArchive, readStoredRows } from '../backup/operations';
import { pressButton, waitUntilAbsent } from '../controls';
import { stubPickedFile } from '../pickers';
import { openApp } from '../render-app';
import { listCacheFiles } from '../stored-files';

let archive: Uint8Array;

beforeAll(async () => {
  const source = await createPopulatedServices({ missingFileNames: ['first.jpg'] });
  source.clock.getNow.mockReturnValue(new Date('2026-12-12T12:00:00Z'));
  archive = await exportArchive(source);
});

async function chooseArchive(pickedArchive = archive) {
  const services = await openApp('/backup/restore', { claims: [buildClaim({ id: 'old-claim' })] });
  await stubPickedFile(services, pickedArchive);
  await pressButton('Choose backup file');

  return services;
}

async function confirmRestore() {
  await pressButton('Restore this backup');
  await pressButton('Replace everything');
}

it('shows the backup’s date', async () => {
  await chooseArchive();

  expect(await screen.findByText('12 Dec 2026')).toBeOnTheScreen();
});

it('shows the backup’s counts beside the phone’s', async () => {
  await chooseArchive();

  expect(
    await screen.findByLabelText('Claims: 1 on this phone, 2 in the backup'),
  ).toBeOnTheScreen();
});

it('reports an image that was already missing before the confirmation', async () => {
  await chooseArchive();

  expect(await screen.findByText('1 receipt image was already missing')).toBeOnTheScreen();
});

it('names what will be replaced', async () => {
  await chooseArchive();

  await pressButton('Restore this backup');

  expect(await screen.findByText(/will replace the 1 claim on this phone/)).toBeOnTheScreen();
});

it('changes nothing when the confirmation is cancelled', async () => {
  const services = await chooseArchive();
  await pressButton('Restore this backup');

  await pressButton('Cancel');

  await waitUntilAbsent('Replace everything?');
  expect(readStoredRows(services).claims).toMatchObject([{ id: 'old-claim' }]);
});

it('shows the restored records on the Events tab', async () => {
  await chooseArchive();

  await confirmRestore();
  await pressButton('Done');

  expect(await screen.findByText('Ex Pine Marten')).toBeOnTheScreen();
});

it('refuses a damaged backup with the cause, before the confirmation', async () => {
  await chooseArchive(editManifest(archive, ({ tables }) => tables.events.pop()));

  expect(await screen.findByText(/claim 1 refers to an event that is missing/)).toBeOnTheScreen();
  expect(screen.queryByText('Restore this backup')).toBeNull();
});

it('says that nothing changed when the restore fails', async () => {
  const services = await chooseArchive();
  services.database.failStatements('insert into "journeys"');

  await confirmRestore();

  expect(await screen.findByText(/Nothing on this phone has changed/)).toBeOnTheScreen();
});

it('restores at the second attempt after a failure', async () => {
  const services = await chooseArchive();
  services.database.failStatements('insert into "journeys"');
  await confirmRestore();
  await screen.findByText(/Nothing on this phone has changed/);
  services.database.clearFailures();
  await stubPickedFile(services, archive);

  await pressButton('Choose backup file');
  await confirmRestore();

  expect(await screen.findByText('Backup restored')).toBeOnTheScreen();
});

it('stays open when Back is pressed during the restore', async () => {
  const services = await chooseArchive();
  await screen.findByText('12 Dec 2026');
  jest.spyOn(services.fileStore, 'moveFile').mockReturnValue(new Promise(() => {}));
  await confirmRestore();
  await screen.findByText('Restoring your backup');

  await pressButton('Back');

  expect(await screen.findByText('Wait for this to finish first')).toBeOnTheScreen();
  expect(screen.getByText('Restoring your backup')).toBeOnTheScreen();
});

it('removes the extracted files when the user leaves without restoring', async () => {
  const services = await chooseArchive();
  await screen.findByText('12 Dec 2026');

  await pressButton('Back');

  await waitFor(async () => expect(await listCacheFiles(services)).toEqual([]));
});
