import { buildJourney, buildVehicle } from '@dev/seed/factories';
import type { Seed } from '@dev/seed/seed';
import { extractText, parseCsv, readExportFile } from '@test/exported-files';
import { createTestServices } from '@test/services';

import { createLogCsv, createLogPdf, createLogText } from './log-files';
import { getMileageLog } from './queries';

const VEHICLES = [
  buildVehicle({ id: 'car' }),
  buildVehicle({ id: 'bicycle', kind: 'bicycle', registration: null, fuelType: null }),
];

function buildCarJourney(overrides = {}) {
  return buildJourney({ vehicleId: 'car', ...overrides });
}

async function exportLog(createFile, seed: Seed, taxYear = '2026-27') {
  const services = await createTestServices({ vehicles: VEHICLES, ...seed });
  const log = await getMileageLog(services.database, taxYear);

  return readExportFile(services, await createFile(services, log));
}

describe('CSV', () => {
  it('has the columns that HMRC asks for', async () => {
    const journey = buildCarJourney({ distanceTenthsOfMile: 125, mmaPencePer100Miles: 1875 });

    const { text } = await exportLog(createLogCsv, { journeys: [journey] });

    expect(text.split('\r\n')).toEqual([
      'Date,From,Start postcode,To,End postcode,Purpose,Miles,Registration,MMA rate (pence per mile),MMA amount (£)',
      '2027-01-05,Tidworth,SP9 7AB,Brize Norton,OX18 3LX,Duty flight,12.5,AB12 CDE,18.75,2.44',
    ]);
  });

  it('lists only the tax year’s journeys, in date order', async () => {
    const dates = ['2027-04-06', '2027-04-05', '2026-04-06', '2026-04-05'];
    const journeys = dates.map((date) => buildCarJourney({ date }));

    const { text } = await exportLog(createLogCsv, { journeys });

    expect(parseCsv(text).map((row) => row.Date)).toEqual(['2026-04-06', '2027-04-05']);
  });

  it('keeps accents, quotes and £, and writes a formula as text', async () => {
    const journeys = [
      buildCarJourney({ toLocation: 'Mönchengladbach', purpose: 'Course, "Phase 2" £' }),
      buildCarJourney({ purpose: '=1+1' }),
    ];

    const { text } = await exportLog(createLogCsv, { journeys });

    expect(parseCsv(text)).toMatchObject([
      { To: 'Mönchengladbach', Purpose: 'Course, "Phase 2" £' },
      { Purpose: "'=1+1" },
    ]);
  });

  it('starts with the byte order mark that Excel needs to read UTF-8', async () => {
    const { bytes } = await exportLog(createLogCsv, { journeys: [buildCarJourney()] });

    expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  });

  it('names a bicycle instead of a registration', async () => {
    const journeys = [buildJourney({ vehicleId: 'bicycle' })];

    const { text } = await exportLog(createLogCsv, { journeys });

    expect(parseCsv(text)[0].Registration).toBe('Bicycle');
  });
});

describe('text summary', () => {
  it('shows both bands above 10,000 miles', async () => {
    const journeys = [buildCarJourney({ distanceTenthsOfMile: 120_000 })];

    const { text } = await exportLog(createLogText, { journeys });

    expect(text).toContain('10,000 miles at 55p + 2,000 miles at 25p\nApproved amount: £6,000.00');
  });

  it('shows relief and a taxable excess separately', async () => {
    const { text } = await exportLog(createLogText, {
      journeys: [buildCarJourney(), buildJourney({ vehicleId: 'bicycle' })],
      taxYearPayments: [{ taxYear: '2026-27', otherPaymentsPence: 300 }],
    });

    expect(text).toContain('Other payments: £3.00\nRelief to claim: £10.20\nTaxable excess: £2.20');
  });

  it.each([
    [{ endPostcode: null }, '1 journey lacks a start or end postcode.'],
    [{ status: 'submitted' }, 'MMA received includes £11.00 that has not been paid yet.'],
  ])('adds a note for a journey with %j', async (overrides, expectedNote) => {
    const { text } = await exportLog(createLogText, { journeys: [buildCarJourney(overrides)] });

    expect(text).toContain(expectedNote);
  });

  it('says when HMRC’s rates are carried forward', async () => {
    const journeys = [buildCarJourney({ date: '2027-05-01' })];

    const { text } = await exportLog(createLogText, { journeys }, '2027-28');

    expect(text).toContain('The approved amount uses HMRC’s 2026-27 rates.');
  });
});

describe('PDF', () => {
  it('totals each month under its own table', async () => {
    const dates = ['2026-12-01', '2026-12-02', '2027-01-05'];
    const journeys = dates.map((date) => buildCarJourney({ date }));

    const { text } = await exportLog(createLogPdf, { journeys });

    expect(extractText(text)).toMatch(
      /December 2026 .* Total 88\.0 £22\.00 January 2027 .* Total 44\.0 £11\.00$/,
    );
  });

  it.each([
    [{ endPostcode: null }, 'Brize Norton No postcode'],
    [{ purpose: '<b>Recce</b> & brief' }, '<b>Recce</b> & brief'],
  ])('prints a journey with %j as %j', async (overrides, expectedText) => {
    const { text } = await exportLog(createLogPdf, { journeys: [buildCarJourney(overrides)] });

    expect(extractText(text)).toContain(expectedText);
  });
});
