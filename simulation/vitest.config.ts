import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // A test server opens up to 21 connections, and PostgreSQL allows 100 by default.
    maxWorkers: 2,
    // Every file imports the whole server, and none keeps module state.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
