import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // A test server opens up to 21 connections, and PostgreSQL allows 100 by default.
    maxWorkers: 2,
    // No module holds state, so files share their imports.
    isolate: false,
    testTimeout: 30_000,
    hookTimeout: 30_000,
    expect: { poll: { timeout: 15_000 } },
  },
});
