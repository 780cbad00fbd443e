import {once} from 'node:events';
import {createServer, type AddressInfo} from 'node:net';
import {LaunchError} from './LaunchError';

/** Returns `port` if it can be bound on `host`, or any free port when `port` is 0. */
export async function findAvailablePort(host: string, port: number): Promise<number> {
  const listener = createServer().listen(port, host);
  await once(listener, 'listening').catch((error: NodeJS.ErrnoException) => {
    throw new LaunchError(
      error.code === 'EADDRINUSE'
        ? `Port ${port} is already in use. Stop the program that uses it, or choose another:\n\n  PORT=${port + 1} npm run dev`
        : `Cannot listen on ${host}:${port} (${error.code}). Check PORT and DEV_HOST.`,
    );
  });
  const address = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return address.port;
}
