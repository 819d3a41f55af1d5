import { act, fireEvent, screen } from 'expo-router/testing-library';

import { pressButton } from '../controls';
import { openApp } from '../render-app';

const QUESTION = 'Did you save the backup?';

it('records no backup when the share sheet closes', async () => {
  await openApp('/backup');

  await pressButton('Export backup');

  await screen.findByText(QUESTION);
  expect(screen.getByText('No backup yet')).toBeOnTheScreen();
});

it('records the backup once the user confirms that it is saved', async () => {
  await openApp('/backup');
  await pressButton('Export backup');

  await pressButton('Yes, it’s saved');

  expect(await screen.findByText('Last export 8 Jan 2027')).toBeOnTheScreen();
});

it('keeps the previous date when the user did not save the file', async () => {
  const flags = [['backupExportedAt', '2026-11-28T12:00:00.000Z']];
  await openApp('/backup', { flags });
  await pressButton('Export backup');

  await pressButton('Not yet');

  expect(await screen.findByText('Last export 28 Nov 2026')).toBeOnTheScreen();
});

it('does not ask when the share sheet fails to open', async () => {
  const services = await openApp('/backup');
  services.shareSheet.shareFile.mockRejectedValue(new Error('Injected failure'));

  await pressButton('Export backup');

  await screen.findByText('Couldn’t export the backup');
  expect(screen.queryByText(QUESTION)).toBeNull();
});

it('exports once after a double press', async () => {
  const services = await openApp('/backup');
  const button = screen.getByRole('button', { name: 'Export backup' });

  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  await screen.findByText(QUESTION);
  expect(services.shareSheet.shareFile).toHaveBeenCalledTimes(1);
});
