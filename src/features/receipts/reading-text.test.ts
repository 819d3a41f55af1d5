import { describeReading } from './reading-text';

it.each([
  ['GBP', '£26.50', 'Total read by AI'],
  ['EUR', '€26.50', 'About £22.19. Enter what it cost you in pounds.'],
  ['XXX', 'XXX 26.50', 'Enter what it cost you in pounds.'],
  [null, '26.50, currency unclear', 'Enter what it cost you in pounds.'],
])('shows a total with currency=%s as "%s"', (aiCurrency, title, detail) => {
  const reading = { aiState: 'done', aiTotalHundredths: 2650, aiCurrency, aiFailureReason: null };

  expect(describeReading(reading)).toEqual({ title, detail });
});
