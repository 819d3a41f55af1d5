// Serves the exported browser preview on loopback for browser tests, screenshots and benchmarks.
import { createServer } from 'node:http';

import handleRequest from 'serve-handler';

const PORT = 8090;
const OPTIONS = {
  public: 'dev/dist',
  rewrites: [{ source: '**', destination: '/index.html' }],
  // These file names hold a content hash.
  headers: [
    {
      source: '{_expo,assets}/**',
      headers: [{ key: 'Cache-Control', value: 'max-age=31536000, immutable' }],
    },
  ],
};

createServer((request, response) => handleRequest(request, response, OPTIONS)).listen(
  PORT,
  '127.0.0.1',
);
