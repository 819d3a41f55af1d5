/** HMRC's approved mileage rates, in pence a mile. */
export type HmrcRates = {
  firstTaxYear: string;
  carOrVanPence: number;
  carOrVanAboveThresholdPence: number;
  motorcyclePence: number;
  bicyclePence: number;
};

/** Newest first. Sources: EIM31240, and GOV.UK's calculator (alphagov/smart-answers) for 55p. */
export const HMRC_RATES: readonly HmrcRates[] = [
  {
    firstTaxYear: '2026-27',
    carOrVanPence: 55,
    carOrVanAboveThresholdPence: 25,
    motorcyclePence: 24,
    bicyclePence: 20,
  },
  {
    firstTaxYear: '2011-12',
    carOrVanPence: 45,
    carOrVanAboveThresholdPence: 25,
    motorcyclePence: 24,
    bicyclePence: 20,
  },
];

/** A later tax year uses the newest row of HMRC_RATES, and the app says so. */
export const LAST_CONFIRMED_TAX_YEAR = '2026-27';

/** EIM31275: cars and vans share one 10,000-mile band, which other vehicle kinds do not use. */
export const CAR_THRESHOLD_TENTHS_OF_MILE = 100_000;

/** From this much relief, HMRC may require Self Assessment instead of form P87. */
export const SELF_ASSESSMENT_THRESHOLD_PENCE = 250_000;

/** Relief can be claimed until this many years after the tax year ends. */
export const RELIEF_CLAIM_PERIOD_YEARS = 4;

export const BASIC_TAX_RATE_PERCENT = 20;
export const HIGHER_TAX_RATE_PERCENT = 40;
