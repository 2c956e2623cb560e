import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';

const INTERRUPT_TIMEOUT_MS = 5000;

const children = new Set<ChildProcess>();
let isInterrupted = false;

/** Starts a Node process that ends when this one does, and the other way round. */
export function spawnChild(args: string[], options: SpawnOptions): void {
  const child = spawn(process.execPath, args, options);
  children.add(child);
  child.on('exit', (exitCode) => {
    children.delete(child);
    if (!isInterrupted) process.exit(exitCode ?? 0);
    if (children.size === 0) process.exit();
  });
}

export function stopChildrenOnExit(): void {
  process.on('exit', () => {
    for (const child of children) child.kill();
  });
  for (const signal of ['SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit());

  // Ctrl-C signals the children too, and tsx answers a second signal with a warning and SIGKILL.
  process.on('SIGINT', () => {
    isInterrupted = true;
    if (children.size === 0) process.exit();
    setTimeout(() => process.exit(), INTERRUPT_TIMEOUT_MS);
  });
}
