import { once } from 'node:events';
import { createServer } from 'node:http';
import serveHandler from 'serve-handler';

/** Serves a web export on a free loopback port, falling back to index.html for app routes. */
export async function serveDirectory(directory) {
  const options = {
    public: directory,
    rewrites: [{ source: '**', destination: '/index.html' }],
    // Chromium asks for the tab icon again on each navigation until it has a cached copy.
    headers: [{ source: 'favicon.ico', headers: [{ key: 'Cache-Control', value: 'max-age=3600' }] }],
  };
  const server = createServer((request, response) => serveHandler(request, response, options)).listen(
    0,
    '127.0.0.1',
  );
  await once(server, 'listening');
  server.unref();
  return `http://127.0.0.1:${server.address().port}`;
}
