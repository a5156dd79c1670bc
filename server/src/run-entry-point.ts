/** Runs the body of a command-line program. A failure prints one message and exits with status 1. */
export async function runEntryPoint(main: () => Promise<unknown>): Promise<void> {
  try {
    await main();
  } catch (error) {
    // A failed connection to a host with several addresses is an AggregateError with an empty message.
    const cause: unknown = error instanceof AggregateError ? error.errors[0] : error;
    console.error(cause instanceof Error ? cause.message : cause);
    process.exit(1);
  }
}
