import { convertToPence, formatLocalAmount } from './exchange-rates';

it.each([
  [5400, 'DE', '€64'],
  [6000, 'NO', 'NOK 761'],
  [7000, 'AL', 'ALL 7,491'],
])('shows %i pence in %s as %s', (amountPence, countryCode, expectedText) => {
  expect(formatLocalAmount(amountPence, countryCode)).toBe(expectedText);
});

it.each([
  ['uses pounds', 'GB'],
  ['is at parity', 'FK'],
  ['has no exchange rate', 'AF'],
])('omits the local figure for a country that %s', (_reason, countryCode) => {
  expect(formatLocalAmount(3000, countryCode)).toBeNull();
});

it('converts a foreign total to pence', () => {
  expect(convertToPence(46852, 'AED')).toBe(10000);
});
