import { cleanup } from '@testing-library/react-native';

afterEach(async () => {
  await cleanup();
  await globalThis.testHost.stopServers();
});

/** Starts the real server over an empty database. It stops when the test ends. */
export function startServer(options = {}) {
  return globalThis.testHost.startServer(options);
}
