import { calculateTaxRelief } from './tax-relief';

const SMART_ANSWERS_URL =
  'https://github.com/alphagov/smart-answers/blob/56eaa602275cbc1ddf4795ab2d6315d222938879/test/unit/calculators/simplified_expenses_checker_calculator_test.rb';

function buildMileage(vehicleKind: string, miles: number, mmaRatePence: number) {
  return { vehicleKind, distanceTenthsOfMile: miles * 10, mmaPencePer100Miles: mmaRatePence * 100 };
}

const PUBLISHED_EXAMPLES = [
  {
    id: 'eim31350-no-payment',
    source: 'https://www.gov.uk/hmrc-internal-manuals/employment-income-manual/eim31350',
    taxYear: '2011-12',
    journeys: [buildMileage('carOrVan', 860, 0)],
    expected: { approvedPence: 38_700, receivedPence: 0, reliefPence: 38_700 },
  },
  {
    id: 'eim31355-over-threshold',
    source: 'https://www.gov.uk/hmrc-internal-manuals/employment-income-manual/eim31355',
    taxYear: '2011-12',
    journeys: [buildMileage('carOrVan', 12_000, 35)],
    expected: { approvedPence: 500_000, receivedPence: 420_000, reliefPence: 80_000 },
  },
  {
    id: 'eim31360-lump-sum',
    source: 'https://www.gov.uk/hmrc-internal-manuals/employment-income-manual/eim31360',
    taxYear: '2011-12',
    journeys: [buildMileage('carOrVan', 8000, 35)],
    otherPaymentsPence: 84_000,
    expected: { approvedPence: 360_000, receivedPence: 364_000, taxableExcessPence: 4000 },
  },
  {
    id: 'eim31375-separate-vehicle-kinds',
    source: 'https://www.gov.uk/hmrc-internal-manuals/employment-income-manual/eim31375',
    taxYear: '2011-12',
    journeys: [buildMileage('carOrVan', 9500, 38), buildMileage('bicycle', 700, 22)],
    expected: { reliefPence: 66_500, taxableExcessPence: 1400 },
  },
  {
    id: 'smart-answers-2026-27-10000',
    source: SMART_ANSWERS_URL,
    taxYear: '2026-27',
    journeys: [buildMileage('carOrVan', 10_000, 0)],
    expected: { approvedPence: 550_000 },
  },
  {
    id: 'smart-answers-2025-26-10000',
    source: SMART_ANSWERS_URL,
    taxYear: '2025-26',
    journeys: [buildMileage('carOrVan', 10_000, 0)],
    expected: { approvedPence: 450_000 },
  },
  {
    id: 'smart-answers-2025-26-10001',
    source: SMART_ANSWERS_URL,
    taxYear: '2025-26',
    journeys: [buildMileage('carOrVan', 10_001, 0)],
    expected: { approvedPence: 450_025 },
  },
  {
    id: 'smart-answers-motorcycle',
    source: SMART_ANSWERS_URL,
    taxYear: '2026-27',
    journeys: [buildMileage('motorcycle', 100, 0)],
    expected: { approvedPence: 2400 },
  },
  {
    id: 'tax-insider-tax-saving',
    source: 'https://www.taxinsiderpro.co.uk/blog/tax-tip-mileage-allowance-relief/',
    taxYear: '2019-20',
    journeys: [buildMileage('carOrVan', 9000, 30)],
    expected: { approvedPence: 405_000, receivedPence: 270_000, reliefPence: 135_000 },
  },
];

it.each(PUBLISHED_EXAMPLES)(
  'matches the published example $id',
  ({ taxYear, journeys, otherPaymentsPence = 0, expected }) => {
    const relief = calculateTaxRelief({ taxYear, journeys, otherPaymentsPence });

    expect(relief).toMatchObject(expected);
  },
);
