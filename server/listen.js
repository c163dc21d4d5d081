import { once } from 'node:events';
import { createServer } from 'node:http';
import { UsageError } from './usageError.js';

/** An HTTP server that listens and has no handler yet. */
export async function listen(port, host) {
  const httpServer = createServer().listen(port, host);
  await once(httpServer, 'listening').catch(({ code }) => {
    const cause = code === 'EADDRINUSE' ? 'it is in use' : code;
    throw new UsageError(`Cannot listen on ${host} port ${port}: ${cause}. Set PORT to another.`);
  });
  return httpServer;
}
