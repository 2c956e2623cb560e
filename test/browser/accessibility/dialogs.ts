import { expect, type Page } from '@playwright/test';

interface DialogCase {
  /** A path of the screen registry. */
  path: string;
  /** The buttons and menu items that open the dialog, in click order. */
  controls: string[];
  /** Replaces `controls` in the phone layout. */
  phoneControls?: string[];
}

export const DIALOGS: Record<'admin' | 'employee', DialogCase[]> = {
  admin: [
    { path: 'schedule', controls: ['Add shift'] },
    { path: 'attendance', controls: ['Add entry'], phoneControls: ['More actions', 'Add entry'] },
    { path: 'attendance', controls: ['Reject'] },
    { path: 'missions', controls: ['Add mission'] },
    { path: 'sites', controls: ['Add site'] },
    { path: 'payroll', controls: ['New period'] },
    { path: 'payroll/:id?', controls: ['Lock period'] },
    { path: 'payroll/:id?', controls: ['More actions', 'Add adjustment'] },
    { path: 'billing?tab=statements', controls: ['Export for Xero'] },
    { path: 'billing/statements/:id', controls: ['More actions', 'Void statement'] },
    { path: 'people', controls: ['Add a person'] },
    { path: 'clients', controls: ['Add a client'] },
    { path: 'clients/:id', controls: ['Edit terms'] },
    { path: 'clients/:id', controls: ['Add a special rate'] },
    { path: 'settings/kiosks', controls: ['Add a kiosk'] },
    { path: 'settings/data', controls: ['Close the company'] },
  ],
  employee: [
    { path: 'hours', controls: ['Add missed hours'] },
    { path: 'schedule/time-off', controls: ['Ask for time off'] },
    { path: 'account', controls: ['Change password'] },
  ],
};

/** Clicks each of `controls`, and returns the dialog that the last one opens. */
export async function openDialog(page: Page, controls: string[]) {
  for (const name of controls) {
    const options = { name, exact: true };
    await page.getByRole('button', options).or(page.getByRole('menuitem', options)).first().click();
  }
  // A menu is rendered inside a dialog of its own.
  await expect(page.getByRole('menu')).toBeHidden();
  const dialog = page.getByRole('dialog');
  await expect(dialog).toBeVisible();
  return dialog;
}
