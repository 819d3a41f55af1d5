import { act, screen } from 'expo-router/testing-library';

import { buildClaim, buildReaderSettings, buildReceipt } from '@dev/seed/factories';

import { addReceipts, listClaimRows, listReceiptRows, saveClaim } from '../claim-form';
import { fillField, pressButton, waitUntilAbsent } from '../controls';
import { renderApp } from '../render-app';
import { createTestServices } from '../services';
import { suspendCalls } from '../suspend-calls';

async function openForm(seed = {}, url = '/claims/new') {
  const services = await createTestServices({
    readerSettings: [buildReaderSettings()],
    apiKey: 'test-key',
    ...seed,
  });
  const readImage = jest.fn(async () => ({ total: 18.4, currency: 'GBP' }));
  services.createReceiptReader.mockReturnValue({ read: readImage });
  await renderApp(url, services);
  await fillField('Amount', '5');

  return { services, readImage };
}

it('suggests a total without changing the amount', async () => {
  const { services } = await openForm();

  await addReceipts(services);

  expect(await screen.findByText('Suggested, please check')).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('5');
});

it('fills the amount when the user accepts the suggestion', async () => {
  const { services } = await openForm();
  await addReceipts(services);

  await pressButton('Use £18.40');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('18.40');
});

describe('two receipts in pounds and one in euros', () => {
  beforeEach(async () => {
    const { services, readImage } = await openForm();
    readImage.mockResolvedValueOnce({ total: 26.5, currency: 'EUR' });
    await addReceipts(services, 3);
  });

  it('suggest the sum of the totals in pounds', async () => {
    expect(await screen.findByText('Covers 2 of 3 receipts')).toBeOnTheScreen();
    expect(screen.getByText('£36.80')).toBeOnTheScreen();
  });

  it('show the total in euros separately', async () => {
    expect(await screen.findByText('€26.50')).toBeOnTheScreen();
  });
});

it('saves a manual amount and a failed reading while offline', async () => {
  const { services } = await openForm();
  services.connectivity.isOffline.mockResolvedValue(true);
  await addReceipts(services);

  await saveClaim();

  expect(await listClaimRows(services)).toMatchObject([{ amountPence: 500 }]);
  expect(await listReceiptRows(services)).toMatchObject([{ aiState: 'failed' }]);
});

it('retries a failed reading from the viewer', async () => {
  const claim = buildClaim();
  const receipt = buildReceipt({
    claimId: claim.id,
    aiState: 'failed',
    aiFailureReason: 'timeout',
  });
  await openForm({ claims: [claim], receipts: [receipt] }, `/claims/${claim.id}`);
  await pressButton('View receipt 1');
  await screen.findByText('Share');

  await pressButton('Retry');

  expect(await screen.findByText('£18.40')).toBeOnTheScreen();
});

it('updates the receipt, not the amount, when a reading finishes after Save', async () => {
  const { services, readImage } = await openForm();
  const resumeReading = suspendCalls(readImage);
  await addReceipts(services, 2);
  await saveClaim();

  await act(resumeReading);

  const reading = { aiState: 'done', aiTotalHundredths: 1840 };
  expect(await listReceiptRows(services)).toMatchObject([reading, reading]);
  expect(await listClaimRows(services)).toMatchObject([{ amountPence: 500 }]);
});

it('stores a reading that finishes during the save', async () => {
  const { services, readImage } = await openForm();
  const resumeReading = suspendCalls(readImage);
  await addReceipts(services);
  await screen.findByText('Reading the total…');
  const resumeStatements = suspendCalls(services.database.beforeStatement);
  await pressButton('Save claim');
  await screen.findByRole('button', { name: 'Save claim', busy: true });

  await act(resumeReading);
  await act(resumeStatements);
  await waitUntilAbsent('Save claim');

  expect(await listReceiptRows(services)).toMatchObject([{ aiState: 'done' }]);
});

it('reads nothing while AI reading is off', async () => {
  const { services, readImage } = await openForm({ readerSettings: [] });

  await addReceipts(services);
  await saveClaim();

  expect(readImage).not.toHaveBeenCalled();
});

it('links to the settings when AI reading is on without a key', async () => {
  await openForm({ apiKey: undefined });

  await pressButton(/AI reading needs a key/);

  expect(screen).toHavePathname('/ai-reading');
});
