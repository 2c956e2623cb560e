import type { Locator, Page } from '@playwright/test';

/** The week after the tests' "now". */
export const NEXT_WEEK = '/app/schedule?date=2027-01-18';

const DAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

export function rowOf(page: Page, name: string) {
  return page
    .getByRole('row')
    .filter({ has: page.getByRole('rowheader', { name }) })
    .first();
}

export function cellOf(page: Page, name: string, day = 'Mon') {
  return rowOf(page, name).getByRole('gridcell').nth(DAYS.indexOf(day));
}

export function button(within: Page | Locator, name: string) {
  return within.getByRole('button', { name, exact: true });
}
