import type { FileChooser, Page } from '@playwright/test';
import { press } from '../support/accounts';

export async function chooseFile(
  page: Page,
  file: Parameters<FileChooser['setFiles']>[0],
  button = 'Choose a file',
) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, button)]);
  await chooser.setFiles(file);
}
