/**
 * Runs `start`, waits for SIGTERM or SIGINT, then disposes `resources` in reverse order.
 * A failure is printed without a stack trace and sets the exit code to 1.
 */
export async function runUntilSignal(
  start: (resources: AsyncDisposableStack) => Promise<void>,
): Promise<void> {
  const signalReceived = new Promise((resolve) => {
    process.on('SIGTERM', resolve).on('SIGINT', resolve);
  });
  try {
    await using resources = new AsyncDisposableStack();
    await start(resources);
    await signalReceived;
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  }
}
