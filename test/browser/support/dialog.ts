import { expect, type Page } from '@playwright/test';

/** Clicks `buttonName` in the dialog named `title`, and waits until that dialog has closed. */
export async function submitDialog(page: Page, title: string | RegExp, buttonName = 'Save') {
  const dialog = page.getByRole('dialog', { name: title });
  await dialog.getByRole('button', { name: buttonName, exact: true }).click();
  await expect(dialog).toBeHidden();
}
