import { vehicleSchema } from './vehicle-schema';

const VALID_VALUES = {
  label: 'Golf',
  kind: 'carOrVan',
  registration: 'AB12 CDE',
  fuelType: 'petrol',
};

it.each([
  [' ab12  cde ', 'AB12 CDE'],
  ['mg-ww 123', 'MG-WW 123'],
])('stores the registration %p as %p', (registration, expected) => {
  expect(vehicleSchema.parse({ ...VALID_VALUES, registration }).registration).toBe(expected);
});

it.each(['', 'X'.repeat(16)])('ignores the hidden registration %p of a bicycle', (registration) => {
  const vehicle = vehicleSchema.parse({ ...VALID_VALUES, kind: 'bicycle', registration });

  expect(vehicle).toMatchObject({ registration: null, fuelType: null });
});

it.each([
  ['label', ' ', 'Enter a name for this vehicle'],
  ['label', 'x'.repeat(61), 'Use 60 characters or fewer'],
  ['registration', ' ', 'Enter the registration for your mileage log'],
  ['registration', 'X'.repeat(16), 'Use 15 characters or fewer'],
])('rejects %s=%p with "%s"', (fieldName, value, message) => {
  const { error } = vehicleSchema.safeParse({ ...VALID_VALUES, [fieldName]: value });

  expect(error.issues).toMatchObject([{ path: [fieldName], message }]);
});
