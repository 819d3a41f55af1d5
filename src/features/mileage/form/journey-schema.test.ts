import { journeySchema } from './journey-schema';

const VALID_VALUES = {
  date: '2027-01-05',
  purpose: 'Duty flight',
  fromLocation: 'Tidworth',
  startPostcode: 'SP9 7AB',
  toLocation: 'Brize Norton',
  endPostcode: 'OX18 3LX',
  miles: '44',
  vehicleId: 'car',
  mmaRate: '25p',
  returnDate: null,
  eventId: null,
  status: 'draft',
};

function parseJourney(overrides) {
  return journeySchema.parse({ ...VALID_VALUES, ...overrides }).journey;
}

it.each([
  ['12,5', 125],
  [' 12.5 miles', 125],
  ['12.50', 125],
  ['1,200.5', 12_005],
  ['20000', 200_000],
])('parses the miles %p as %i tenths', (miles, expected) => {
  expect(parseJourney({ miles }).distanceTenthsOfMile).toBe(expected);
});

it.each([
  ['18.75', 1875],
  ['18,75 p', 1875],
  ['£0.25', 2500],
  ['0', 0],
])('parses the MMA rate %p as %i pence per 100 miles', (mmaRate, expected) => {
  expect(parseJourney({ mmaRate }).mmaPencePer100Miles).toBe(expected);
});

it.each([
  ['sp97ab', 'SP9 7AB'],
  [' Sp9  7 aB ', 'SP9 7AB'],
  ['m11ae', 'M1 1AE'],
  ['sw1a2hb', 'SW1A 2HB'],
  ['bf1 0aa', 'BF1 0AA'],
  [' ', null],
])('stores the postcode %p as %p', (startPostcode, expected) => {
  expect(parseJourney({ startPostcode }).startPostcode).toBe(expected);
});

it('accepts the first day of the rate table', () => {
  expect(parseJourney({ date: '2011-04-06' }).date).toBe('2011-04-06');
});

it.each([
  ['date', '2011-04-05', 'Choose 6 Apr 2011 or later'],
  ['returnDate', '2027-01-04', 'The return can’t be before the outward journey'],
  ['purpose', ' ', 'Enter the reason for the journey'],
  ['purpose', 'x'.repeat(121), 'Use 120 characters or fewer'],
  ['fromLocation', '', 'Enter where you started'],
  ['toLocation', 'x'.repeat(81), 'Use 80 characters or fewer'],
  ['endPostcode', 'SP9', 'Type a full UK postcode, like SP9 7AB, or leave it blank'],
  ['miles', '', 'Enter the miles'],
  ['miles', '0', 'Enter more than 0 miles'],
  ['miles', '12.55', 'Type miles to one decimal place, like 12.5 or 1200'],
  ['miles', '1,200', 'Type miles to one decimal place, like 12.5 or 1200'],
  ['miles', '-5', 'Type miles to one decimal place, like 12.5 or 1200'],
  ['miles', '12 km', 'Type miles to one decimal place, like 12.5 or 1200'],
  ['miles', '20000.1', 'Enter no more than 20,000 miles'],
  ['mmaRate', '', 'Enter the rate, or 0 if no MMA is paid'],
  ['mmaRate', '0.25', 'Type the rate in pence, not pounds: 25 for £0.25'],
  ['mmaRate', '18.755', 'Type pence a mile, like 25 or 18.75'],
  ['mmaRate', '501', 'Enter no more than 500p a mile'],
  ['vehicleId', '', 'Add the vehicle that you used'],
])('rejects %s=%p with "%s"', (fieldName, value, message) => {
  const { error } = journeySchema.safeParse({ ...VALID_VALUES, [fieldName]: value });

  expect(error.issues).toMatchObject([{ path: [fieldName], message }]);
});
