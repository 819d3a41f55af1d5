import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '@test/property';

import { formatBalance, formatPence, formatPenceAsDecimal, parsePence } from './money';

describe('parsePence', () => {
  it.each([
    ['12,50', 1250],
    ['£12.50', 1250],
    [' 12.5 ', 1250],
    ['£ 12.50', 1250],
    ['12.50 GBP', 1250],
    ['12.', 1200],
    ['.5', 50],
    ['1,234.56', 123456],
    ['1.234,56', 123456],
    ['1 234,56', 123456],
    ['80.60', 8060],
    ['19.99', 1999],
    ['4.40', 440],
    ['0', 0],
  ])('reads %j as %i pence', (text, expectedPence) => {
    expect(parsePence(text)).toBe(expectedPence);
  });

  it.each([
    '1,234',
    '12.345',
    '1e3',
    'Infinity',
    '12abc',
    '-5',
    '',
    '.',
    '€12',
    '1,23.45',
    '12 50',
    '9'.repeat(30),
  ])('rejects %j', (text) => {
    expect(parsePence(text)).toBeNull();
  });

  it.each([formatPence, formatPenceAsDecimal])('inverts %p', (formatAmount) => {
    fc.assert(
      fc.property(fc.nat(), (amountPence) => {
        expect(parsePence(formatAmount(amountPence))).toBe(amountPence);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

it.each([
  [5, '£0.05'],
  [3800, '£38.00'],
  [10000000, '£100,000.00'],
  [-1200, '−£12.00'],
])('formats %i pence as %s', (amountPence, expectedText) => {
  expect(formatPence(amountPence)).toBe(expectedText);
});

it.each([
  [1200, '£12.00 left'],
  [0, '£0.00 left'],
  [-1200, '£12.00 over'],
])('formats a balance of %i pence as %s', (balancePence, expectedText) => {
  expect(formatBalance(balancePence)).toBe(expectedText);
});
