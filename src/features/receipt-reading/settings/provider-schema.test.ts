import { providerSchema } from './provider-schema';

function parseValues(overrides) {
  return providerSchema.safeParse({
    endpoint: 'https://reader.example/v1',
    model: 'vision-model',
    apiKey: '',
    ...overrides,
  });
}

it.each([
  [' https://reader.example/v1/ ', 'https://reader.example/v1'],
  ['https://reader.example/v1/chat/completions', 'https://reader.example/v1'],
  ['https://reader.example/v1/chat/completions/', 'https://reader.example/v1'],
  ['HTTPS://Reader.Example/v1', 'https://reader.example/v1'],
  ['reader.example:8443/v1', 'https://reader.example:8443/v1'],
  ['https://reader.example', 'https://reader.example'],
])('normalises endpoint=%p to %p', (endpoint, expected) => {
  expect(parseValues({ endpoint }).data.endpoint).toBe(expected);
});

it.each([
  ['', 'Enter your provider’s API address'],
  ['http://reader.example/v1', 'Use an address that starts with https://'],
  ['http:/reader.example/v1', 'Use an address that starts with https://'],
  ['ftp://reader.example', 'Use an address that starts with https://'],
  ['my provider', 'Enter a web address, like https://api.example.com/v1'],
  ['https://', 'Enter a web address, like https://api.example.com/v1'],
  ['https//reader.example', 'Enter a web address, like https://api.example.com/v1'],
  ['test-key', 'Enter a web address, like https://api.example.com/v1'],
  [
    'https://me:secret@reader.example',
    'Leave out any sign-in details, and anything from “?” onwards',
  ],
  [
    'https://reader.example?key=secret',
    'Leave out any sign-in details, and anything from “?” onwards',
  ],
  [`https://reader.example/${'a'.repeat(300)}`, 'Use 300 characters or fewer'],
])('rejects endpoint=%p', (endpoint, expectedMessage) => {
  expect(parseValues({ endpoint }).error.issues[0].message).toBe(expectedMessage);
});

it.each([
  [' test-key\n', 'test-key'],
  ['Bearer test-key', 'test-key'],
  [' ', null],
])('normalises apiKey=%p to %p', (apiKey, expected) => {
  expect(parseValues({ apiKey }).data.apiKey).toBe(expected);
});

it.each(['test key', 'test\nkey', 'test–key', 'test…'])('rejects apiKey=%p', (apiKey) => {
  expect(parseValues({ apiKey }).error.issues[0].message).toMatch(/Paste the key again/);
});
