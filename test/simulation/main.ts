import { parseArgs } from 'node:util';
import { startVitest } from 'vitest/node';

const { seed, punches } = parseArgs({
  options: {
    seed: { type: 'string', default: '1' },
    punches: { type: 'string', default: '100000' },
  },
}).values;

if (!/^\d{1,15}$/.test(seed) || !/^[1-9]\d*$/.test(punches)) {
  console.error('Usage: npm run simulate -- --seed N --punches N, with whole numbers.');
  process.exit(2);
}

// Vitest gives the run a database of its own, and sets the exit code.
await startVitest('test', [], {
  config: false,
  watch: false,
  include: ['test/simulation/long-run.ts'],
  globalSetup: 'test/support/template-database.ts',
  provide: { run: { seed: Number(seed), punches: Number(punches) } },
  testTimeout: 0,
  hookTimeout: 0,
  disableConsoleIntercept: true,
});
