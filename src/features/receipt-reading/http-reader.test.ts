import { once } from 'node:events';
import { inspect } from 'node:util';

import { createMemoryFileStore } from '@test/fakes';
import { buildCompletion, installNodeFetch, startProviderServer } from '@test/provider-server';

import { createHttpReceiptReader } from './http-reader';

const IMAGE_URI = 'file:///receipt.jpg';
const READING_JSON = '{"total": 18.4, "currency": "GBP"}';
const OTHER_READING_JSON = '{"total": 99, "currency": "USD"}';

let server;

function readImage(endpoint = server.endpoint) {
  const fileStore = createMemoryFileStore(new Map([[IMAGE_URI, Uint8Array.of(1, 2, 3)]]));
  const options = { endpoint, model: 'vision-model', apiKey: 'test-key', fileStore };

  return createHttpReceiptReader(options).read(IMAGE_URI);
}

beforeAll(installNodeFetch);

beforeEach(async () => {
  server = await startProviderServer();
});

afterEach(() => server.close());

it.each([
  ['JSON', buildCompletion(READING_JSON)],
  ['fenced JSON', buildCompletion(`\`\`\`json\n${READING_JSON}\n\`\`\``)],
  ['JSON within prose', buildCompletion(`Here is the {result}: ${READING_JSON}. Anything else?`)],
  [
    'only the text parts of an array',
    buildCompletion([
      { type: 'thinking', text: OTHER_READING_JSON },
      { type: 'image_url', image_url: {} },
      { type: 'text', text: '{"total": 18.4,' },
      { type: 'text', text: ' "currency": "GBP"}' },
    ]),
  ],
  [
    'the JSON after a think block',
    buildCompletion(`<think>${OTHER_READING_JSON}</think>${READING_JSON}`),
  ],
  [
    'the JSON beside a reasoning field',
    buildCompletion(READING_JSON, { reasoning: OTHER_READING_JSON }),
  ],
  ['a numeric string', buildCompletion('{"total": "18.40", "currency": "GBP"}')],
  ['a body with error=null', { ...buildCompletion(READING_JSON), error: null }],
])('reads %s', async (_title, body) => {
  server.setResponse(200, body);

  await expect(readImage()).resolves.toEqual({ total: 18.4, currency: 'GBP' });
});

it.each([
  ['null content', buildCompletion(null)],
  ['empty content', buildCompletion('')],
  ['a refusal', buildCompletion(READING_JSON, { refusal: 'I cannot help with that.' })],
  ['no choices', { id: 'completion-1' }],
  ['an empty list of choices', { choices: [] }],
  ['finish_reason=length', buildCompletion(READING_JSON, {}, { finish_reason: 'length' })],
  ['HTML', `<html><body>Sign in to the Wi-Fi ${READING_JSON}</body></html>`],
  ['a total only in a think block', buildCompletion(`<think>${READING_JSON}</think>`)],
  ['a total only in a reasoning field', buildCompletion('', { reasoning_content: READING_JSON })],
  ['total=null', buildCompletion('{"total": null, "currency": "GBP"}')],
  ['total=0', buildCompletion('{"total": 0, "currency": "GBP"}')],
  ['a negative total', buildCompletion('{"total": -5, "currency": "GBP"}')],
  ['a GBP total above 100,000', buildCompletion('{"total": 100000.01, "currency": "GBP"}')],
])('reports %s as unreadable', async (_title, body) => {
  server.setResponse(200, body);

  await expect(readImage()).rejects.toMatchObject({ reason: 'unreadable' });
});

it('accepts a total above 100,000 in another currency', async () => {
  server.setResponse(200, buildCompletion('{"total": 450000, "currency": "IDR"}'));

  await expect(readImage()).resolves.toEqual({ total: 450000, currency: 'IDR' });
});

it.each([undefined, null, '£', 'pounds', 826])(
  'does not take currency=%p as GBP',
  async (currency) => {
    server.setResponse(200, buildCompletion(JSON.stringify({ total: 18.4, currency })));

    await expect(readImage()).resolves.toEqual({ total: 18.4, currency: null });
  },
);

it.each([
  [200, 'providerError'],
  [400, 'unauthorized'],
  [401, 'unauthorized'],
  [402, 'paymentRequired'],
  [403, 'unauthorized'],
  [404, 'notFound'],
  [408, 'timeout'],
  [429, 'rateLimited'],
  [500, 'providerError'],
  [503, 'providerError'],
])('reports status=%i with an error body as %s', async (status, reason) => {
  server.setResponse(status, { error: { message: 'Request failed' } });

  await expect(readImage()).rejects.toMatchObject({ reason });
});

it('reports a dropped connection as unreachable', async () => {
  const reading = readImage();

  (await server.waitForRequest()).destroy();

  await expect(reading).rejects.toMatchObject({ reason: 'unreachable' });
});

it.each([301, 302, 307, 308])('does not follow a redirect with status=%i', async (status) => {
  server.setResponse(status, '', { location: `${server.endpoint}/redirected` });

  await expect(readImage()).rejects.toMatchObject({ reason: 'unreachable' });

  expect(server.requests.map((request) => request.url)).toEqual(['/v1/chat/completions']);
});

it('does not repeat a /chat/completions suffix', async () => {
  server.setResponse(200, buildCompletion(READING_JSON));

  await readImage(`${server.endpoint}/chat/completions`);

  expect(server.requests[0].url).toBe('/v1/chat/completions');
});

it('keeps the key, the image and the provider’s message out of its error', async () => {
  server.setResponse(401, { error: { message: 'Incorrect API key: test-key' } });

  const error = await readImage().catch((rejection) => rejection);

  expect(inspect(error, { depth: null, showHidden: true })).not.toMatch(/test-key|AQID|Incorrect/);
});

describe('timeout', () => {
  beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }));

  afterEach(() => jest.useRealTimers());

  it('accepts a response that arrives after 19.999 seconds', async () => {
    const reading = readImage();
    const response = await server.waitForRequest();

    jest.advanceTimersByTime(19_999);
    response.end(JSON.stringify(buildCompletion(READING_JSON)));

    await expect(reading).resolves.toEqual({ total: 18.4, currency: 'GBP' });
  });

  it('closes the connection after 20 seconds without a response', async () => {
    const reading = readImage();
    const connectionClosed = once(await server.waitForRequest(), 'close');

    jest.advanceTimersByTime(20_000);

    await expect(reading).rejects.toMatchObject({ reason: 'timeout' });
    await connectionClosed;
  });

  it('times out after 20 seconds when fetch ignores the abort signal', async () => {
    jest.spyOn(globalThis, 'fetch').mockReturnValueOnce(new Promise(() => {}));
    const rejection = readImage().catch((error) => error);

    await jest.advanceTimersByTimeAsync(20_000);

    expect(await rejection).toMatchObject({ reason: 'timeout' });
  });

  it('does not extend the timeout when part of the body arrives', async () => {
    const reading = readImage();
    const response = await server.waitForRequest();

    jest.advanceTimersByTime(15_000);
    await new Promise((resolve) => response.write(' ', resolve));
    jest.advanceTimersByTime(5_000);

    await expect(reading).rejects.toMatchObject({ reason: 'timeout' });
  });
});
