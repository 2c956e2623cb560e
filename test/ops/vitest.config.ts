import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/ops/*.test.ts'],
    testTimeout: 300_000,
    hookTimeout: 1_200_000,
    expect: { poll: { timeout: 120_000, interval: 200 } },
  },
});
