import { getLimitLevel } from './claim-limit';

it.each([
  [7999, 'within'],
  [8000, 'near'],
  [10000, 'near'],
  [10001, 'over'],
])('rates %i pence against a £100 limit as %s', (spentPence, expectedLevel) => {
  expect(getLimitLevel(spentPence, 10000)).toBe(expectedLevel);
});
