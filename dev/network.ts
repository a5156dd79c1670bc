import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { networkInterfaces } from 'node:os';

export const LOOPBACK_HOST = '127.0.0.1';

/** Returns `port` if it is free on `host`, or any free port when `port` is 0. */
export async function findFreePort(host: string, port = 0): Promise<number> {
  const server = createServer().listen(port, host);
  try {
    await once(server, 'listening');
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    throw new Error(`Port ${port} is in use. Stop the program that holds it, or run: PORT=${port + 1} npm run dev`, {
      cause: error,
    });
  }
  const address = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return address.port;
}

/** Returns the IPv4 address at which a phone on the same network reaches this computer. */
export function getLocalNetworkAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const external = addresses.find((address) => address?.family === 'IPv4' && !address.internal);
  if (!external) throw new Error('--phone needs a network connection, and this computer has no IPv4 address.');
  return external.address;
}
