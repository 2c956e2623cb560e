import { importer, sample, samplePath } from '../../support/imports';
import { choose, field, press } from '../support/accounts';
import { seriousViolations } from '../support/axe';
import { downloadFrom } from '../support/download';
import { expect, PHONE, test } from '../support/fixtures';
import { chooseFile } from './choose-file';

const rowsOf = (page, name) => page.getByRole('table', { name }).getByRole('row');

test('the staff lists give the same three people, and the bad one names its rows', async ({
  firm,
  open,
}) => {
  const page = await open(firm.admin, '/app/people');
  await press(page, 'Import');

  await chooseFile(page, samplePath('people-bad-rows.csv'));
  await expect(rowsOf(page, 'Errors')).toHaveText([
    /Cause/,
    /^3emailjuergen-at-example.testEnter an e-mail/,
    /^4email.*Same e-mail address as row 2/,
    /^5hourly_costabout twentyEnter an amount/,
  ]);
  await expect(page.getByRole('button', { name: 'Import', exact: true })).toBeDisabled();

  await chooseFile(page, samplePath('people-clean.csv'), 'Choose it again');
  await expect(rowsOf(page, 'Preview')).toHaveText([
    /Name/,
    /Éloïse Lecœureloise@example.testEmployee.*€18.50\/h00017/,
    /Jürgen Weiß.*Manager€24.00\/h00018/,
    /Ana D’SouzaEmployee.*€17.25\/h00019/,
  ]);
  expect(await seriousViolations(page)).toEqual([]);
  await press(page, 'Import 3 people');
  await expect(page.getByText('Import finished')).toBeVisible();

  await press(page, 'Import another file');
  await chooseFile(page, samplePath('people-french-excel.csv'));
  await expect(page.getByText('3 unchanged')).toBeVisible();

  await press(page, 'Start again');
  await chooseFile(page, samplePath('people-unicode-text.txt'));
  await expect(page.getByText('Not used: Shoe size')).toBeVisible();
  await expect(page.getByText('3 unchanged')).toBeVisible();
  await choose(page, 'Column Shoe size', 'Contract hours');
  await expect(rowsOf(page, 'Preview').nth(1)).toContainText(/38.00\shwas empty/);
});

test('the rotas give their shifts, after asking what they leave open', async ({ firm, open }) => {
  await firm.addSite({ name: 'North Depot' });
  await importer(firm.admin, 'people').upload(sample('people-clean.csv'));
  const page = await open(await firm.addPerson('manager'), '/app/import');

  await chooseFile(page, samplePath('shifts-list-us.csv'));
  await expect(rowsOf(page, 'Preview')).toHaveText([
    /Name/,
    /11 Jan 202709:0017:00.*7.00\sh/,
    /13 Jan 202722:0006:00.*7.50\sh/,
  ]);
  await press(page, 'Import 2 shifts');

  await press(page, 'Import another file');
  await chooseFile(page, samplePath('shifts-ambiguous-dates.csv'));
  await expect(page.getByText('Answer the questions first')).toBeVisible();
  await choose(page, 'Does the day or the month come first', 'Day first: 1 Feb 2027');
  await expect(rowsOf(page, 'Preview')).toHaveText([/Name/, /Mon 1 Feb/, /Tue 2 Feb/]);

  await press(page, 'Start again');
  await chooseFile(page, samplePath('shifts-grid.csv'));
  await press(page, 'Use North Depot');
  await expect(rowsOf(page, 'Preview')).toHaveText([
    /Name/,
    /Éloïse.*8.00\sh/,
    /Éloïse.*8.50\sh/,
    /Éloïse.*9.00\sh/,
    /Jürgen.*8.00\sh/,
    /Jürgen.*4.00\sh/,
    /Jürgen.*4.00\sh/,
  ]);
  await press(page, 'Import 6 shifts');
  await press(page, 'Review and publish');
  await expect(page.getByRole('button', { name: 'Publish 6 changes' })).toBeVisible();
});

test('cells pasted on a phone survive a lost connection', async ({ firm, open }) => {
  const page = await open(firm.admin, '/app/import?kind=sites', PHONE);
  await field(page, 'Cells copied from a spreadsheet').fill(
    'Site\tClient\nHarbour\tKestrel\nQuarry\tOsprey',
  );
  await page.context().setOffline(true);
  await press(page, 'Use these cells');
  await expect(page.getByRole('alert').filter({ hasText: /offline/i })).toBeVisible();

  await page.context().setOffline(false);
  await page.waitForFunction(() => navigator.onLine);
  await press(page, 'Use these cells');
  await press(page, 'Accept 2 suggestions');
  await press(page, 'Import 2 sites');
  await press(page, 'See the sites');
  await expect(page.getByRole('button', { name: /Harbour/ })).toContainText('Kestrel');
});

test('people exported in French import as all unchanged', async ({ firm, open }) => {
  await importer(firm.admin, 'people').upload(sample('people-clean.csv'));
  const page = await open(await firm.addPerson('admin', { language: 'fr' }), '/app/people', {
    locale: 'fr-FR',
  });
  const { name, bytes } = await downloadFrom(page.getByRole('button', { name: 'Exporter' }));
  expect(bytes.toString()).toContain('Responsable;;24,00;00018');

  await press(page, 'Importer');
  await chooseFile(page, { name, buffer: bytes, mimeType: 'text/csv' }, 'Choisir un fichier');
  await expect(page.getByText('5 inchangés')).toBeVisible();
  await expect(page.getByText('Il n’y a rien à modifier')).toBeVisible();
});
