import { readFile } from 'node:fs/promises';
import type { Locator } from '@playwright/test';

/** Clicks, and gives the file that the browser then saves. */
export async function downloadFrom(control: Locator) {
  const [download] = await Promise.all([control.page().waitForEvent('download'), control.click()]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}
