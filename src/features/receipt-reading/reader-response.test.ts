import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '@test/property';
import { buildCompletion } from '@test/provider-server';

import { ReaderError } from './reader-error';
import { parseReaderResponse } from './reader-response';

const READING_JSON = '{"total": 18.4, "currency": "GBP"}';

it.each([
  ['a lower-case currency', '{"total": 18.4, "currency": " gbp "}'],
  ['a decimal comma', '{"total": "18,40", "currency": "GBP"}'],
  ['nested line items', '{"items": [{"total": 3}], "total": 18.4, "currency": "GBP"}'],
  ['a think block without its opening tag', `Maybe {"total": 3}?</think>${READING_JSON}`],
  ['the same JSON twice', `${READING_JSON} In JSON: ${READING_JSON}`],
])('reads content with %s', (_title, content) => {
  expect(parseReaderResponse(buildCompletion(content))).toEqual({ total: 18.4, currency: 'GBP' });
});

it('accepts a GBP total of exactly 100,000', () => {
  const body = buildCompletion('{"total": "100,000.00", "currency": "GBP"}');

  expect(parseReaderResponse(body)).toEqual({ total: 100000, currency: 'GBP' });
});

it.each([
  ['two different totals', `${READING_JSON} or {"total": 20, "currency": "GBP"}`],
  ['an unclosed think block', `<think>${READING_JSON}`],
  ['truncated JSON around a line item', '{"items": [{"total": 3}], "tot'],
  ['an ambiguous separator', '{"total": "1,234", "currency": "EUR"}'],
  ['a total below one hundredth', '{"total": 0.001, "currency": "EUR"}'],
  ['a total beyond the safe integers', '{"total": 1e30, "currency": "EUR"}'],
  ['a boolean total', '{"total": true, "currency": "GBP"}'],
])('rejects content with %s', (_title, content) => {
  expect(() => parseReaderResponse(buildCompletion(content))).toThrow('reason=unreadable');
});

it('throws only ReaderError for arbitrary JSON', () => {
  const bodyArbitrary = fc.oneof(
    fc.jsonValue(),
    fc.json().map((json) => buildCompletion(json)),
  );

  fc.assert(
    fc.property(bodyArbitrary, (body) => {
      expect(() => parseReaderResponse(body)).toThrow(ReaderError);
    }),
    PROPERTY_OPTIONS,
  );
});
