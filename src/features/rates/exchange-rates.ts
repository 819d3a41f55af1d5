import { formatInteger } from '@/lib/decimal';
import { formatPence } from '@/lib/money';

import { findCountry } from './countries';
import exchangeRates from './data/exchange-rates.json';

const UNITS_PER_POUND: Record<string, number | undefined> = exchangeRates.unitsPerPound;

/** Other currencies show their code, because their symbols are shared or unfamiliar. */
const CURRENCY_SYMBOLS: Record<string, string | undefined> = { GBP: '£', EUR: '€', USD: 'US$' };

/** The first day of the month for which HMRC published the rates. */
export const EXCHANGE_RATE_DATE = `${exchangeRates.month}-01`;

function getCurrencyPrefix(currency: string): string {
  return CURRENCY_SYMBOLS[currency] ?? `${currency} `;
}

/** "€38" or "NOK 761". Returns null when the currency has no exchange rate or is at parity. */
export function formatLocalAmount(amountPence: number, countryCode: string): string | null {
  const currency = findCountry(countryCode)?.currency ?? '';
  const unitsPerPound = UNITS_PER_POUND[currency];
  if (unitsPerPound === undefined || unitsPerPound === 1) {
    return null;
  }

  return (
    getCurrencyPrefix(currency) + formatInteger(Math.round((amountPence * unitsPerPound) / 100))
  );
}

/** Returns the approximate value in pence, or null when the currency has no exchange rate. */
export function convertToPence(totalHundredths: number, currency: string): number | null {
  const unitsPerPound = UNITS_PER_POUND[currency];

  return unitsPerPound === undefined ? null : Math.round(totalHundredths / unitsPerPound);
}

/** "€26.50" or "NOK 1,250.00". */
export function formatForeignAmount(totalHundredths: number, currency: string): string {
  return getCurrencyPrefix(currency) + formatPence(totalHundredths).replace('£', '');
}
