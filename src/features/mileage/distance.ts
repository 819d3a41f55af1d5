import { formatInteger, parseScaledInteger } from '@/lib/decimal';

const MILES_SUFFIX_PATTERN = /(miles?|mi)$/i;

/** Parses typed miles as tenths. Returns null when the text is not one exact, unsigned distance. */
export function parseMiles(text: string): number | null {
  // Two fraction digits are read so that "12.50" is accepted.
  const hundredthsOfMile = parseScaledInteger(text.trim().replace(MILES_SUFFIX_PATTERN, ''), 2);

  return hundredthsOfMile !== null && hundredthsOfMile % 10 === 0 ? hundredthsOfMile / 10 : null;
}

/** 32140 gives "3,214.0". */
export function formatMiles(distanceTenthsOfMile: number): string {
  return `${formatInteger(Math.floor(distanceTenthsOfMile / 10))}.${distanceTenthsOfMile % 10}`;
}

/** 32140 gives "3214.0", for form fields and CSV cells. */
export function formatMilesAsDecimal(distanceTenthsOfMile: number): string {
  return (distanceTenthsOfMile / 10).toFixed(1);
}

/** 440 gives "44.0 mi", for lists. */
export function formatDistance(distanceTenthsOfMile: number): string {
  return `${formatMiles(distanceTenthsOfMile)} mi`;
}

/** "1 mile", "12.5 miles" or "10,000 miles", for sentences. */
export function formatMileCount(distanceTenthsOfMile: number): string {
  const miles = formatMiles(distanceTenthsOfMile).replace(/\.0$/, '');

  return `${miles} ${miles === '1' ? 'mile' : 'miles'}`;
}
