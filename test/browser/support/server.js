import { once } from 'node:events';
import { createServer } from 'node:http';
import { fileURLToPath } from 'node:url';
import sirv from 'sirv';

const BUILD = fileURLToPath(new URL('../../../dev/dist', import.meta.url));

/** Serves what `npm run build:browser` made, on a free port of this machine. */
export async function serveBuild(folder = process.env.KERF_BUILD ?? BUILD) {
  const server = createServer(sirv(folder, { etag: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
