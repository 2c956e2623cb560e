/**
 * Some libraries compute synchronously for seconds, or stay resident at tens of megabytes. They run
 * in child processes, which leave the event loop free and return all their memory on exit. Each
 * file in `scripts/` reads JSON from stdin and writes its result to stdout.
 */
import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { getOrAdd } from '@timesheet/core/lists';
import { createLimiter, type Limiter } from './limiter';

type ScriptName = 'list-holiday-regions' | 'list-holidays' | 'render-pdf' | 'render-workbook';

export interface ScriptRunner {
  run(name: ScriptName, inputJson: string): Promise<Buffer>;
}

const MAX_CONCURRENCY = 2;
/** Each queued run holds its whole input in memory. */
const MAX_QUEUE_LENGTH = 20;
const TIMEOUT_MS = 2 * 60_000;
// The empty environment keeps the server's secrets from the libraries.
const OPTIONS = { env: {}, encoding: 'buffer', maxBuffer: Infinity, timeout: TIMEOUT_MS } as const;

/** `getNodeArgs` differs by entry point: the build runs bundled scripts, the others their sources. */
export function createScriptRunner(getNodeArgs: (name: ScriptName) => string[]): ScriptRunner {
  // One limiter a script, so that a holiday look-up never waits for a long PDF.
  const limiters = new Map<ScriptName, Limiter>();
  const getLimiter = (name: ScriptName): Limiter =>
    getOrAdd(limiters, name, () => createLimiter(MAX_CONCURRENCY, MAX_QUEUE_LENGTH));
  return {
    run: (name, inputJson) =>
      getLimiter(name)(async () => {
        const execution = promisify(execFile)(process.execPath, getNodeArgs(name), OPTIONS);
        // EPIPE means that the script has exited early, which `execution` reports with its stderr.
        execution.child.stdin?.on('error', () => undefined).end(inputJson);
        return (await execution).stdout;
      }),
  };
}
