/**
 * Each pattern captures the integer part and the fraction. One separator followed by three digits,
 * as in "1,234", is ambiguous: it matches as a three-digit fraction, which the caller's
 * fractionDigitCount then rejects.
 */
const DECIMAL_PATTERNS = [
  /^(\d*)(?:[.,](\d*))?$/, // 1234.56 or 1234,56
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/, // 1,234.56
  /^([1-9]\d{0,2}(?:\.\d{3})+),(\d+)$/, // 1.234,56
  /^([1-9]\d{0,2}(?:\s\d{3})+)(?:[.,](\d*))?$/, // 1 234,56
];

/**
 * Parses typed text as an integer count of 10^-fractionDigitCount units: "12,5" with 2 gives 1250.
 * Returns null for text that is negative, ambiguous, too precise or not a number. Never rounds.
 */
export function parseScaledInteger(text: string, fractionDigitCount: 1 | 2): number | null {
  const matches = DECIMAL_PATTERNS.map((pattern) => pattern.exec(text.trim()));
  const match = matches.find((candidate) => candidate !== null);
  if (match === undefined) {
    return null;
  }

  const [, integerPart = '', fraction = ''] = match;
  const integerDigits = integerPart.replace(/\D/g, '');
  const hasDigits = integerDigits !== '' || fraction !== '';
  if (!hasDigits || fraction.length > fractionDigitCount) {
    return null;
  }

  const value = Number(integerDigits + fraction.padEnd(fractionDigitCount, '0'));
  return Number.isSafeInteger(value) ? value : null;
}

/** Formats an integer with thousands separators: 1234 gives "1,234". */
export function formatInteger(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}
