import fc from 'fast-check';

import { parseCsv } from '@test/exported-files';
import { PROPERTY_OPTIONS } from '@test/property';

import { buildCsv } from './csv';

const COLUMNS = [
  { header: 'Text', getCell: (text) => text },
  { header: 'Count', getCell: () => 1 },
];

it('writes a header and one CRLF-separated line for each row', () => {
  expect(buildCsv(COLUMNS, ['a', null])).toBe('Text,Count\r\na,1\r\n,1');
});

it('writes only the header for no rows', () => {
  expect(buildCsv(COLUMNS, [])).toBe('Text,Count');
});

it.each([
  ['=1+1', "'=1+1"],
  ['+44 20', "'+44 20"],
  ['-5', "'-5"],
  ['@SUM(A1)', "'@SUM(A1)"],
  ['\t=1', "'\t=1"],
  ['=1+1\nsecond line', "'=1+1\nsecond line"],
])('writes the formula %j as the text %j', (formula, expectedText) => {
  const [row] = parseCsv(buildCsv(COLUMNS, [formula]));

  expect(row.Text).toBe(expectedText);
});

it('preserves any other text in one cell', () => {
  const cellArbitrary = fc.string({ unit: 'binary-ascii' }).map((suffix) => `é${suffix}`);

  fc.assert(
    fc.property(cellArbitrary, (text) => {
      expect(parseCsv(buildCsv(COLUMNS, [text]))).toEqual([{ Text: text, Count: '1' }]);
    }),
    PROPERTY_OPTIONS,
  );
});
