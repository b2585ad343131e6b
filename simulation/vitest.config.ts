import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // A test server opens up to 21 connections, and PostgreSQL allows 100 by default.
    maxWorkers: 2,
    // Every file imports the whole server, and none keeps module state.
    isolate: false,
    // No test stops PostgreSQL, so a commit need not wait for the disk.
    env: { PGOPTIONS: '-c synchronous_commit=off' },
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
