import { screen, waitFor } from 'expo-router/testing-library';

import { buildClaim, buildEvent, buildReceipt } from '@dev/seed/factories';

import { pressButton } from '../controls';
import { openApp, renderApp } from '../render-app';
import { createTestServices } from '../services';

const PATH = '/events/event/audit-pack';

function buildSeed(receiptCount: number) {
  const claims = Array.from({ length: receiptCount }, () => buildClaim({ eventId: 'event' }));

  return {
    events: [buildEvent({ id: 'event' })],
    claims,
    receipts: claims.map((claim) => buildReceipt({ claimId: claim.id })),
  };
}

it.each([
  [/^PDF/, '/Audit-pack-2027-01-05-Ex-Pine-Marten.pdf', 'application/pdf'],
  [/^ZIP/, '/Audit-pack-2027-01-05-Ex-Pine-Marten.zip', 'application/zip'],
])('shares %s as %s', async (buttonName, expectedName, expectedMimeType) => {
  const services = await openApp(PATH, buildSeed(1));

  await pressButton(buttonName);

  await waitFor(() =>
    expect(services.shareSheet.shareFile).toHaveBeenCalledWith(
      expect.stringContaining(expectedName),
      expectedMimeType,
    ),
  );
});

it('offers the PDF for 40 receipts', async () => {
  await openApp(PATH, buildSeed(40));

  expect(await screen.findByRole('button', { name: /^PDF/ })).toBeOnTheScreen();
});

it('offers only the ZIP for 41 receipts, and says why', async () => {
  await openApp(PATH, buildSeed(41));

  expect(await screen.findByRole('button', { name: /^ZIP/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^PDF/ })).toBeNull();
  expect(screen.getByText(/run out of memory .* more than 40 receipts/)).toBeOnTheScreen();
});

it('opens a claim without a receipt in one press', async () => {
  await openApp(PATH, { ...buildSeed(0), claims: [buildClaim({ id: 'lunch', eventId: 'event' })] });

  await pressButton(/No receipt/);

  await screen.findByRole('button', { name: 'Save claim' });
  expect(screen).toHavePathname('/claims/lunch');
});

it('lists a claim whose receipt file is missing', async () => {
  const seed = buildSeed(1);
  const missingFileNames = [seed.receipts[0].fileName];

  await openApp(PATH, { ...seed, missingFileNames });

  expect(await screen.findByRole('button', { name: /1 image missing/ })).toBeOnTheScreen();
});

it('names the claim whose receipt cannot be printed', async () => {
  const services = await createTestServices(buildSeed(1));
  services.imageResizer.resizeImage.mockRejectedValue(new Error('Invalid JPEG'));
  await renderApp(PATH, services);

  await pressButton(/^PDF/);

  expect(await screen.findByText(/A receipt for “Lunch” on 8 Jan 2027/)).toBeOnTheScreen();
});

it('offers nothing to share for an event without claims or journeys', async () => {
  await openApp(PATH, buildSeed(0));

  expect(await screen.findByText('Nothing to share yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(PDF|ZIP)/ })).toBeNull();
});

it('explains a link to a deleted event', async () => {
  await openApp(PATH);

  expect(await screen.findByText('This event is no longer here')).toBeOnTheScreen();
});
