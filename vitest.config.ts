import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

const serverTests = {
  globalSetup: 'test/support/template-database.ts',
  testTimeout: 180_000,
  hookTimeout: 180_000,
  expect: { poll: { timeout: 60_000 } },
};

/** A test server opens up to 20 connections, and PostgreSQL allows 100 by default. */
const MAX_WORKERS = 4;

export default defineConfig({
  test: {
    setupFiles: 'test/support/seed-properties.ts',
    maxWorkers: Math.min(MAX_WORKERS, Math.max(1, availableParallelism() - 1)),
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: ['{packages,apps/app,deploy,dev}/**/*.test.ts'],
          testTimeout: 60_000,
        },
      },
      {
        extends: true,
        test: {
          ...serverTests,
          name: 'server',
          include: ['{apps/server,test}/**/*.test.ts'],
          exclude: ['test/ops/**', '**/node_modules/**'],
        },
      },
      // The same again with no more rights than a managed host gives.
      {
        extends: true,
        test: {
          ...serverTests,
          name: 'plain-owner',
          include: ['{apps/server,test/access}/**/*.test.ts'],
        },
      },
    ],
  },
});
