import { existsSync } from 'node:fs';

const ENVIRONMENT_FILE = new URL('../../.env', import.meta.url);

/** Unlike Node's --env-file-if-exists, this prints nothing when the file is missing. */
export function loadEnvironmentFile(): void {
  if (existsSync(ENVIRONMENT_FILE)) process.loadEnvFile(ENVIRONMENT_FILE);
}

/** Runs the body of a command-line program. A failure prints one message and exits with status 1. */
export async function runEntryPoint(main: () => Promise<unknown>): Promise<void> {
  try {
    loadEnvironmentFile();
    await main();
  } catch (error) {
    // A failed connection to a host with several addresses is an AggregateError with an empty message.
    const cause: unknown = error instanceof AggregateError ? error.errors[0] : error;
    console.error(cause instanceof Error ? cause.message : cause);
    process.exit(1);
  }
}
