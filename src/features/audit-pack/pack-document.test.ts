import {
  buildClaim,
  buildEvent,
  buildJourney,
  buildReceipt,
  buildVehicle,
} from '@dev/seed/factories';
import type { Seed } from '@dev/seed/seed';
import { extractText } from '@test/exported-files';
import { TODAY } from '@test/fixed-clock';
import { createTestServices } from '@test/services';

import { loadAuditPack } from './audit-pack';
import { renderPackDocument } from './pack-document';

async function getSummaryText(eventOverrides, seed: Seed = {}) {
  const event = buildEvent({ id: 'event', ...eventOverrides });
  const services = await createTestServices({ events: [event], ...seed });

  return extractText(renderPackDocument(await loadAuditPack(services, 'event'), TODAY));
}

it('prints markup in the event’s name as text', async () => {
  const text = await getSummaryText({ name: '<b>Ex</b> / "A"' });

  expect(text).toContain('<b>Ex</b> / "A" Germany · 5 Jan 2027 to 14 Jan 2027');
});

it.each([
  ['jsp752', 'JSP 752'],
  ['estimate', 'Estimate from HMRC’s travel rates, not an MOD limit'],
  ['imported', 'Rate file imported by the claimant'],
  ['manual', 'Entered by the claimant'],
])('names the source for rateLabel=%s', async (rateLabel, expectedSource) => {
  expect(await getSummaryText({ rateLabel })).toContain(`Source of the rate ${expectedSource}`);
});

it.each([
  'Daily rate (estimate) £54.00',
  'Entitlement (estimate) £540.00',
  'Balance (estimate) £60.00 over',
  'Not normally repaid (estimate) £60.00',
])('labels the estimated figure %j', async (expectedText) => {
  const claims = [buildClaim({ eventId: 'event', amountPence: 60_000 })];

  expect(await getSummaryText({ rateLabel: 'estimate' }, { claims })).toContain(expectedText);
});

it('leaves days with meals provided out of the entitlement', async () => {
  const text = await getSummaryText({
    rateLabel: 'manual',
    excludedDates: ['2027-01-09', '2027-01-10'],
  });

  expect(text).toContain('carry no allowance 2 Entitlement £432.00');
});

it('shows by how much the claim limit is exceeded', async () => {
  const claims = [buildClaim({ eventId: 'event', amountPence: 12_000 })];

  const text = await getSummaryText({ claimLimitPence: 10_000 }, { claims });

  expect(text).toContain('Total claimed £120.00 Claim limit (£20.00 over) £100.00');
});

it('numbers only the event’s claims, in date order', async () => {
  const claims = [
    buildClaim({ eventId: 'event', date: '2027-01-07', description: 'Dinner' }),
    buildClaim({ eventId: null, date: '2027-01-05', description: 'Unrelated' }),
    buildClaim({ eventId: 'event', date: '2027-01-06', description: 'Lunch' }),
  ];

  const text = await getSummaryText({}, { claims });

  expect(text).toMatch(/Amount 1 6 Jan 2027 Lunch .* 2 7 Jan 2027 Dinner .* Total £24\.00/);
});

it.each([
  [[], 'No receipt'],
  [['present.jpg'], '1 receipt'],
  [['missing.jpg'], '1 image missing'],
  [['present.jpg', 'missing.jpg'], '1 receipt 1 image missing'],
])('describes the evidence %j as %j', async (fileNames, expectedEvidence) => {
  const seed = {
    claims: [buildClaim({ id: 'claim', eventId: 'event' })],
    receipts: fileNames.map((fileName) => buildReceipt({ claimId: 'claim', fileName })),
    missingFileNames: ['missing.jpg'],
  };

  expect(await getSummaryText({}, seed)).toContain(`Draft ${expectedEvidence} £12.00`);
});

it('lists linked journeys outside the claim total', async () => {
  const seed = {
    vehicles: [buildVehicle({ id: 'car' })],
    journeys: [
      buildJourney({ vehicleId: 'car', eventId: 'event' }),
      buildJourney({ vehicleId: 'car' }),
    ],
  };

  const text = await getSummaryText({}, seed);

  expect(text).toMatch(/Total claimed £0\.00 .* Linked journeys .* Total 44\.0 £11\.00/);
});

it('ends with the independence notice', async () => {
  expect(await getSummaryText({})).toMatch(
    /not linked to or endorsed by the Ministry of Defence\.$/,
  );
});
