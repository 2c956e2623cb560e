import { expect, onTestFinished, test, vi } from 'vitest';
import { createScriptRunner } from './script-runner';

const runSource = (source) => createScriptRunner(() => ['--eval', source]).run('render-pdf', '{}');

test('a script that fails rejects with its stderr', async () => {
  await expect(runSource('JSON.parse("{")')).rejects.toThrow('SyntaxError');
});

test('a script does not inherit the server’s environment', async () => {
  vi.stubEnv('JWT_SECRET', 'secret');
  onTestFinished(() => void vi.unstubAllEnvs());
  const output = await runSource('process.stdout.write(typeof process.env.JWT_SECRET)');
  expect(output.toString()).toBe('undefined');
});
