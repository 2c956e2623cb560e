/**
 * Some libraries compute synchronously for seconds, or stay resident at tens of megabytes. They run
 * in child processes, which leave the event loop free and return all their memory on exit. Each
 * file in `scripts/` reads JSON from stdin and writes its result to stdout.
 */
import { execFile, execFileSync } from 'node:child_process';
import { promisify } from 'node:util';
import { createLimiter } from './limiter';

type ScriptName = 'list-holiday-regions' | 'list-holidays' | 'render-pdf' | 'render-workbook';

export interface ScriptRunner {
  run(name: ScriptName, inputJson: string): Promise<Buffer>;
  /** Blocks the event loop while the script starts and runs, so cache the result. */
  runSync(name: ScriptName, inputJson: string): Buffer;
}

const MAX_CONCURRENCY = 2;
const TIMEOUT_MS = 2 * 60_000;
// The empty environment keeps the server's secrets from the libraries.
const OPTIONS = { env: {}, encoding: 'buffer', maxBuffer: Infinity, timeout: TIMEOUT_MS } as const;

/** `getNodeArgs` differs by entry point: the build runs bundled scripts, the others their sources. */
export function createScriptRunner(getNodeArgs: (name: ScriptName) => string[]): ScriptRunner {
  const runLimited = createLimiter(MAX_CONCURRENCY);
  return {
    run: (name, inputJson) =>
      runLimited(async () => {
        const execution = promisify(execFile)(process.execPath, getNodeArgs(name), OPTIONS);
        // EPIPE means that the script has exited early, which `execution` reports with its stderr.
        execution.child.stdin?.on('error', () => undefined).end(inputJson);
        return (await execution).stdout;
      }),
    runSync: (name, inputJson) =>
      execFileSync(process.execPath, getNodeArgs(name), {
        ...OPTIONS,
        input: Buffer.from(inputJson),
      }),
  };
}
