import { eventFormSchema } from './event-form-schema';

const VALID_VALUES = {
  name: ' Ex Sample ',
  countryCode: 'DE',
  startDate: '2027-03-01',
  endDate: '2027-03-05',
  dailyRate: '£54.00',
  rateLabel: 'estimate',
  isRateAutomatic: true,
  claimLimit: '',
};

function listInvalidFields(overrides: object) {
  const { error } = eventFormSchema.safeParse({ ...VALID_VALUES, ...overrides });
  return error?.issues.map((issue) => issue.path[0]) ?? [];
}

it('converts form text to an event input', () => {
  expect(eventFormSchema.parse(VALID_VALUES)).toEqual({
    name: 'Ex Sample',
    countryCode: 'DE',
    startDate: '2027-03-01',
    endDate: '2027-03-05',
    dailyRatePence: 5400,
    rateLabel: 'estimate',
    claimLimitPence: null,
  });
});

it.each([
  ['name', '  '],
  ['name', 'x'.repeat(61)],
  ['countryCode', ''],
  ['endDate', '2027-02-28'],
  ['endDate', '2030-02-28'],
  ['dailyRate', ''],
  ['claimLimit', '0'],
])('rejects %s=%j', (field, value) => {
  expect(listInvalidFields({ [field]: value })).toEqual([field]);
});

it('accepts an event of 1,095 days', () => {
  expect(listInvalidFields({ endDate: '2030-02-27' })).toEqual([]);
});

it('reports reversed dates together with another invalid field', () => {
  expect(listInvalidFields({ dailyRate: 'abc', endDate: '2027-02-28' })).toEqual([
    'dailyRate',
    'endDate',
  ]);
});
