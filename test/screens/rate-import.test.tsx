import { screen } from 'expo-router/testing-library';

import { pressButton } from '../controls';
import { stubPickedFile } from '../pickers';
import { openApp } from '../render-app';

function buildRateFile(dailyRate: unknown) {
  return JSON.stringify({
    version: '2027-04',
    rates: [{ countryCode: 'DE', countryName: 'Germany', dailyRate, effectiveFrom: '2025-04-01' }],
  });
}

async function importFile(text: string) {
  const services = await openApp('/rates/table');
  await stubPickedFile(services, text, 'rates.json');
  await pressButton('Import a rate file');

  return services;
}

it('shows what an import will replace', async () => {
  await importFile(buildRateFile(12.34));

  expect(await screen.findByLabelText('In use now: 2027-01 · 152 countries')).toBeOnTheScreen();
});

it('replaces the table after confirmation', async () => {
  await importFile(buildRateFile(12.34));

  await pressButton('Replace table');

  expect(await screen.findByText('1 country')).toBeOnTheScreen();
});

it('restores the built-in table', async () => {
  await importFile(buildRateFile(12.34));
  await pressButton('Replace table');

  await pressButton('Restore the built-in table');
  await pressButton('Replace table');

  expect(await screen.findByText('152 countries')).toBeOnTheScreen();
});

it('names the row and the field of an invalid file', async () => {
  await importFile(buildRateFile('twelve'));

  expect(await screen.findByText(/Row 1 needs “dailyRate”/)).toBeOnTheScreen();
});

it('refuses a file over 2 MB', async () => {
  await importFile(buildRateFile(12.34).padEnd(2 * 1024 ** 2 + 1));

  expect(await screen.findByText(/up to 2 MB/)).toBeOnTheScreen();
});

it('deletes the picker’s copy of the file', async () => {
  const { fileStore } = await importFile('not JSON');

  await screen.findByText('Nothing was changed');

  expect(fileStore.files.size).toBe(0);
});
