import { otherPaymentsSchema } from './other-payments-schema';

it.each([
  ['', 0],
  ['0', 0],
  ['£0.00', 0],
  ['840', 84_000],
])('parses %p as %i pence', (amount, expected) => {
  expect(otherPaymentsSchema.parse({ amount })).toBe(expected);
});

it.each(['1,234', '-5', '100000.01'])('rejects %p', (amount) => {
  expect(otherPaymentsSchema.safeParse({ amount }).success).toBe(false);
});
