import { defineConfig } from 'vitest/config';

const serverTests = {
  globalSetup: 'test/support/template-database.ts',
  testTimeout: 60_000,
  hookTimeout: 60_000,
};

export default defineConfig({
  test: {
    setupFiles: 'test/support/seed-properties.ts',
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
