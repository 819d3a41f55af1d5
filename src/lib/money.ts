import { formatInteger, parseScaledInteger } from './decimal';

const CURRENCY_MARKER_PATTERN = /^(£|GBP)|(£|GBP)$/i;

/** Parses typed pounds as pence. Returns null when the text is not one exact, unsigned amount. */
export function parsePence(text: string): number | null {
  return parseScaledInteger(text.trim().replace(CURRENCY_MARKER_PATTERN, ''), 2);
}

/** 123456 gives "£1,234.56". */
export function formatPence(amountPence: number): string {
  const sign = amountPence < 0 ? '−' : '';
  const pounds = Math.floor(Math.abs(amountPence) / 100);
  const pence = Math.abs(amountPence) % 100;

  return `${sign}£${formatInteger(pounds)}.${String(pence).padStart(2, '0')}`;
}

/** 123456 gives "1234.56", for form fields and CSV cells. */
export function formatPenceAsDecimal(amountPence: number): string {
  return (amountPence / 100).toFixed(2);
}

/** 1200 gives "£12.00 left" and -1200 gives "£12.00 over". */
export function formatBalance(balancePence: number): string {
  return `${formatPence(Math.abs(balancePence))} ${balancePence < 0 ? 'over' : 'left'}`;
}

/** For a figure whose label already says "left": 1200 gives "£12.00" and -1200 gives "£12.00 over". */
export function formatRemaining(remainingPence: number): string {
  return remainingPence < 0 ? formatBalance(remainingPence) : formatPence(remainingPence);
}
