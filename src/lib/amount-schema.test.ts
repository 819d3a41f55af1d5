import { amountSchema, optionalAmountSchema } from './amount-schema';

it.each([
  ['', 'Enter an amount'],
  ['0', 'Enter an amount above £0.00'],
  ['100000.01', 'Enter no more than £100,000.00'],
])('explains why %j is invalid', (text, expectedMessage) => {
  expect(amountSchema.safeParse(text).error.issues[0].message).toBe(expectedMessage);
});

it.each(['1,234', '12.345', '1e3', 'Infinity', '12abc', '-5'])(
  'says how to type an amount for %j',
  (text) => {
    const { error } = amountSchema.safeParse(text);

    expect(error.issues).toMatchObject([
      { message: 'Type pounds and pence, like 12.50 or 1234.00' },
    ]);
  },
);

it('accepts the maximum amount', () => {
  expect(amountSchema.parse('100000')).toBe(10000000);
});

it('reads a blank optional amount as null', () => {
  expect(optionalAmountSchema.parse('  ')).toBeNull();
});
