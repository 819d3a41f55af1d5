import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';
import { runInThisContext } from 'node:vm';

const FETCH_GLOBAL_NAMES = ['fetch', 'Request', 'Response', 'AbortController', 'AbortSignal'];

type RecordedRequest = { method: string; url: string; headers: IncomingHttpHeaders; body: string };

/** jest-expo replaces fetch with a stub that opens no connection. */
export function installNodeFetch() {
  for (const name of FETCH_GLOBAL_NAMES) {
    Object.defineProperty(globalThis, name, { value: runInThisContext(name), writable: true });
  }
}

export function buildCompletion(content: unknown, messageFields = {}, choiceFields = {}) {
  const message = { role: 'assistant', content, refusal: null, ...messageFields };

  return { choices: [{ index: 0, finish_reason: 'stop', message, ...choiceFields }] };
}

/** Starts a loopback server that records each request. It responds only after setResponse. */
export async function startProviderServer() {
  const requests: RecordedRequest[] = [];
  let writeResponse = (_response: ServerResponse) => {};

  const server = createServer(async (request, response) => {
    const { method, url, headers } = request;
    requests.push({ method, url, headers, body: await text(request) });
    writeResponse(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    requests,
    endpoint: `http://127.0.0.1:${server.address().port}/v1`,

    setResponse(status: number, body: unknown, headers = {}) {
      const bodyText = typeof body === 'string' ? body : JSON.stringify(body);
      writeResponse = (response) => response.writeHead(status, headers).end(bodyText);
    },

    /** Resolves to the open response of the next request. */
    waitForRequest() {
      return new Promise<ServerResponse>((resolve) => {
        writeResponse = resolve;
      });
    },

    async close() {
      server.closeAllConnections();
      await new Promise((resolve) => server.close(resolve));
    },
  };
}
