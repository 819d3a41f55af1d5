import { screen } from 'expo-router/testing-library';

import { buildClaim } from '@dev/seed/factories';

import { pressButton } from '../controls';
import { openApp } from '../render-app';

const OLD_EXPORT_FLAGS = [['backupExportedAt', '2026-11-28T12:00:00.000Z']];

it('hides the backup reminder when it is dismissed', async () => {
  const seed = { claims: [buildClaim()], flags: OLD_EXPORT_FLAGS };
  await openApp('/settings', seed);

  await pressButton('Dismiss backup reminder');

  expect(screen.queryByText('Time for a backup')).toBeNull();
});

it.each(['/', '/settings'])('leads from the backup reminder on %s to the export', async (url) => {
  const seed = { claims: [buildClaim()], flags: OLD_EXPORT_FLAGS };
  await openApp(url, seed);

  await pressButton(/^Time for a backup/);

  expect(await screen.findByRole('button', { name: 'Export backup' })).toBeOnTheScreen();
});

it('shows no backup reminder without records', async () => {
  await openApp('/settings', { flags: OLD_EXPORT_FLAGS });

  await screen.findByText('None added yet');

  expect(screen.queryByText('Time for a backup')).toBeNull();
});
