/** Runs `operation` after the caller's synchronous code, and rejects if it throws, as a native call does. */
export function runAsync<Result>(operation: () => Result): Promise<Result> {
  return Promise.resolve().then(operation);
}
