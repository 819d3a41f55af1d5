import { parseRateTable } from './rate-table';

const GERMANY_ROW = {
  countryCode: 'DE',
  countryName: 'Germany',
  dailyRate: 12.34,
  effectiveFrom: '2025-04-01',
};

const EXPECTED_TABLE = {
  version: '2025-04',
  rates: [
    {
      countryCode: 'DE',
      countryName: 'Germany',
      dailyRatePence: 1234,
      effectiveFrom: '2025-04-01',
      rateLabel: 'imported',
      referenceCity: null,
    },
  ],
};

function buildFile(...rowOverrides: object[]) {
  const rates = rowOverrides.map((overrides) => ({ ...GERMANY_ROW, ...overrides }));
  return JSON.stringify({ version: '2025-04', rates }, null, 2);
}

it.each([
  ['the documented layout', buildFile({})],
  ['a byte order mark', `\uFEFF${buildFile({})}`],
  ['CRLF line endings', buildFile({}).replaceAll('\n', '\r\n')],
  ['an extra key', JSON.stringify({ version: '2025-04', notes: '', rates: [GERMANY_ROW] })],
])('reads a file with %s', (_description, text) => {
  expect(parseRateTable(text)).toEqual(EXPECTED_TABLE);
});

it.each([
  { countryCode: ' de ' },
  { dailyRate: '12.34' },
  { dailyRate: '£12.34' },
  { dailyRate: '12,34' },
  { dailyRate: 12.340000000000002 },
  { effectiveFrom: '2025/4/1' },
  { effectiveFrom: '1 Apr 2025' },
  { effectiveFrom: '2025-04-01T00:00:00.000Z' },
  { notes: 'extra key' },
  { source: 'Unit HR' },
])('reads a row with %j as the clean row', (overrides) => {
  expect(parseRateTable(buildFile(overrides))).toEqual(EXPECTED_TABLE);
});

it('reads UK as the code GB', () => {
  expect(parseRateTable(buildFile({ countryCode: 'UK' })).rates[0].countryCode).toBe('GB');
});

it.each([
  ['countryCode', 'ZZ'],
  ['countryName', undefined],
  ['dailyRate', 0],
  ['dailyRate', 12.345],
  ['dailyRate', '1,234'],
  ['dailyRate', '€12.34'],
  ['dailyRate', 100000.01],
  ['effectiveFrom', '2025-02-30'],
  ['effectiveFrom', '01/04/2025'],
  ['effectiveFrom', '01/04/25'],
])('names the row and the field when %s is %j', (field, value) => {
  const text = buildFile({ countryCode: 'FR' }, { [field]: value });

  expect(() => parseRateTable(text)).toThrow(`row=2, field=${field}`);
});

it('names both rows of a duplicate', () => {
  expect(() => parseRateTable(buildFile({}, { dailyRate: 20 }))).toThrow('row=2 duplicates row=1');
});

it.each([
  ['', /isn’t valid JSON/],
  ['[]', /This file isn’t laid out like the example/],
  ['{"rates":[]}', /This file needs “version”/],
  [buildFile(), /at least one row/],
  ['{"version":"1","rates":[null]}', /Row 1 isn’t laid out like the example/],
])('tells the user what is wrong with %j', (text, expectedMessage) => {
  expect(() => parseRateTable(text)).toThrow(
    expect.objectContaining({ userMessage: expect.stringMatching(expectedMessage) }),
  );
});

it('never labels an overseas rate as JSP 752', () => {
  expect(parseRateTable(buildFile({ source: 'jsp752' })).rates[0].rateLabel).toBe('imported');
});
