import type { Page } from '@playwright/test';
import { PASSWORD } from '../../support/accounts';

export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

/** The last, since a dialog's button often has the name of the one that opened it. */
export const press = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true }).last().click();

export async function choose(page: Page, label: string, option: string | RegExp) {
  await page.getByRole('combobox', { name: label }).last().click();
  await page.getByRole('option', { name: option }).click();
}

export async function signIn(page: Page, login: string, password = PASSWORD) {
  await field(page, 'E-mail or sign-in name').fill(login);
  await field(page, 'Password').fill(password);
  await press(page, 'Sign in');
}

/** Scoped to the popover, which opens asynchronously above pages that have their own "Sign out". */
export async function signOutFromMenu(page: Page) {
  await page.getByRole('button', { name: 'Account menu' }).click();
  const menu = page.getByRole('dialog', { name: 'Account menu' });
  await menu.getByRole('button', { name: 'Sign out' }).click();
}

export const mainMenu = (page: Page) => page.getByRole('navigation', { name: 'Main menu' });
