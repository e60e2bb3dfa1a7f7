import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import serveFiles from 'serve-handler';

const PREVIEW_DIRECTORY = path.resolve(__dirname, '../../dev/dist');

export type PreviewServer = { origin: string; close: () => void };

/** Serves the output of `npm run preview:build` on a free loopback port. */
export async function startPreviewServer(): Promise<PreviewServer> {
  const server = createServer((request, response) =>
    serveFiles(request, response, { public: PREVIEW_DIRECTORY }),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  return { origin: `http://127.0.0.1:${port}`, close: () => server.close() };
}
