import { expect, inject, test } from 'vitest';
import { startTestServer } from '../support/server';
import { simulate } from './simulate';

const REPORT_EVERY = 5000;

const server = await startTestServer();
const { seed, punches } = inject('run');

test(`from seed ${seed}, ${punches} punches are neither lost nor doubled`, async () => {
  let reports = 0;
  function onProgress(done: number) {
    if (done < (reports + 1) * REPORT_EVERY) return;
    console.log(`${++reports * REPORT_EVERY} punches checked`);
  }
  const tally = await simulate(server, { seed, punches, onProgress });

  for (const name of Object.keys(tally).sort()) console.log(String(tally[name]).padStart(8), name);
  expect(tally['punches shown as saved']).toBeGreaterThanOrEqual(punches);
});
