import {
  buildClaim,
  buildEvent,
  buildJourney,
  buildReceipt,
  buildVehicle,
} from '@dev/seed/factories';

import { openApp, test } from '../support/app';
import { captureRoutes, captureScreen, captureToast } from '../support/capture';
import { getButton, pressButton } from '../support/controls';
import { buildPackSeed } from '../support/export-seeds';
import { captureDocument } from '../support/shared-file';

const PATH = '/events/event/audit-pack';
const PACK_SQL = 'left join "receipts"';

/** Has claims without receipts, a missing file, a linked journey and images of several shapes. */
function buildIncompleteSeed() {
  const { events, claims, receipts } = buildPackSeed(8, 6);
  const claimId = claims[0].id;

  return {
    events: [
      { ...events[0], claimLimitPence: 50_000, excludedDates: ['2027-01-09', '2027-01-10'] },
    ],
    claims,
    receipts: [
      ...receipts,
      buildReceipt({ claimId, width: 720, height: 5333 }),
      buildReceipt({ claimId, width: 923, height: 2000 }),
      buildReceipt({ claimId, width: 2000, height: 1500 }),
    ],
    missingFileNames: [receipts[2].fileName],
    vehicles: [buildVehicle({ id: 'car' })],
    journeys: [buildJourney({ vehicleId: 'car', eventId: 'event', date: '2027-01-01' })],
  };
}

captureRoutes([
  ['audit-pack-complete', PATH, { seed: buildPackSeed(8) }, 'Share as'],
  ['audit-pack-zip-only', PATH, { seed: buildPackSeed(41) }, 'Share as'],
  ['audit-pack-empty', PATH, { seed: buildPackSeed(0) }, 'Nothing to share yet'],
  ['audit-pack-deleted', PATH, {}, 'Go back'],
  ['audit-pack-loading', PATH, { query: { stall: PACK_SQL } }, 'Audit pack'],
  ['audit-pack-error', PATH, { query: { fail: PACK_SQL } }, 'Retry'],
]);

test('pack with missing evidence', async ({ page }) => {
  await openApp(page, PATH, { seed: buildIncompleteSeed() });
  await getButton(page, /^PDF/).waitFor();

  await captureScreen(page, 'audit-pack-missing-evidence');
  await captureDocument(page, 'audit-pack');
});

test('pack with the largest values', async ({ page }) => {
  const event = buildEvent({
    id: 'event',
    name: 'Multinational Cold Weather Warfare Instructors’ Course, Ph 2',
    countryCode: 'BA',
    claimLimitPence: 5_000_000,
  });
  const claim = buildClaim({
    eventId: 'event',
    description: 'Meals for the whole instructor team during the mountain phase. '
      .repeat(2)
      .slice(0, 120),
    amountPence: 10_000_000,
  });
  await openApp(page, PATH, { seed: { events: [event], claims: [claim] } });
  await getButton(page, /^PDF/).waitFor();

  await captureScreen(page, 'audit-pack-largest');
  await captureDocument(page, 'audit-pack-largest');
});

// The preview's image resizer waits for toBlob, so replacing it stalls or fails the PDF.
test('PDF in progress', async ({ page }) => {
  await openApp(page, PATH, { seed: buildPackSeed(1) });
  await page.evaluate(() => {
    HTMLCanvasElement.prototype.toBlob = () => {};
  });

  await pressButton(page, /^PDF/);

  await captureScreen(page, 'audit-pack-busy');
});

test('PDF failure', async ({ page }) => {
  await openApp(page, PATH, { seed: buildPackSeed(1) });
  await page.evaluate(() => {
    HTMLCanvasElement.prototype.toBlob = () => {
      throw new Error('Injected failure: method=toBlob');
    };
  });

  await captureToast(page, 'audit-pack-failure', () => pressButton(page, /^PDF/));
});
