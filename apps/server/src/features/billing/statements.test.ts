import { billingRoutes } from '@timesheet/core/api/billing';
import { clientRoutes } from '@timesheet/core/api/clients';
import { decisionRoutes } from '@timesheet/core/api/decisions';
import { entryRoutes } from '@timesheet/core/api/entries';
import { missionRoutes } from '@timesheet/core/api/missions';
import { payPeriodRoutes } from '@timesheet/core/api/pay-periods';
import { peopleRoutes } from '@timesheet/core/api/people';
import { statementRoutes } from '@timesheet/core/api/statements';
import { parse } from 'csv-parse/sync';
import { describe, expect, test } from 'vitest';
import { problemOf } from '../../../../../test/support/accounts';
import {
  addClient,
  correctValidated,
  LAST_WEEK,
  THIS_WEEK,
} from '../../../../../test/support/billing';
import { createFirm } from '../../../../../test/support/firm';
import { pdfText } from '../../../../../test/support/pdf';
import { startTestServer } from '../../../../../test/support/server';
import { anonymiseInStatements } from './anonymise';

const server = await startTestServer();
const OVER_35_HOURS = { weeklyOvertime: [{ afterMin: 35 * 60, percent: 25 }] };

async function agency(billRate, siteFields = {}) {
  const firm = await createFirm(server, { rules: 'france' });
  const client = await addClient(firm, 'Kestrel', billRate, siteFields);
  const worker = await firm.addPerson('employee', { name: 'Amira Haddad' });
  return { firm, client, worker, api: firm.admin.api };
}

const sums = ({ lines }) =>
  lines.map(({ kind, minutes, rate, amount }) => `${kind} ${minutes} x ${rate} = ${amount}`);
const rowsOf = (file) => parse(Buffer.from(file.bytes), { columns: true, bom: true });

describe('lines', () => {
  test('a line is priced from its total minutes, and only validated work is on it', async () => {
    const { client, worker, api } = await agency('27.50');
    await client.work(worker, '2027-01-04 09:00 09:15');
    await client.work(worker, '2027-01-04 10:00 10:15');
    await client.work(worker, '2027-01-04 11:00 12:00', { kind: 'travel' });
    await client.punch(worker, '2027-01-05 09:00 17:00');
    await client.work(worker, '2027-01-11 09:00 17:00');

    const preview = await api(statementRoutes.preview, { params: client, query: LAST_WEEK });
    expect(preview).toMatchObject({ total: '13.75', waitingCount: 1 });
    const statement = await client.issue(LAST_WEEK, { expectedTotal: preview.total });
    expect(sums(statement)).toEqual(['hours 30 x 27.50 = 13.75']);
    expect(statement.lines).toEqual(preview.lines);
  });

  test('a placed person’s rate comes before the mission’s, and that before the client’s', async () => {
    const { client, worker, api } = await agency('30');
    const mission = await api(missionRoutes.create, {
      body: { siteId: client.site.id, title: 'Rig' },
    });
    for (const day of [4, 5, 6]) {
      const entry = await client.punchAsPlanned(worker, `2027-01-0${day} 09:00 10:00`, {
        missionId: mission.id,
      });
      await api(decisionRoutes.validate, { params: entry, body: entry });
    }
    const setRate = (subject, { id }, amount, effectiveFrom) =>
      api(billingRoutes.setSpecialRate, {
        params: client,
        body: { subject, subjectId: id, amount, effectiveFrom },
      });
    await setRate('mission', mission, '35', '2027-01-05');
    await setRate('person', worker, '40', '2027-01-06');
    const preview = () => api(statementRoutes.preview, { params: client, query: LAST_WEEK });
    expect((await preview()).lines.map(({ rate }) => rate)).toEqual(['30.00', '35.00', '40.00']);

    const { items } = await api(billingRoutes.specialRates, { params: client });
    await api(billingRoutes.removeSpecialRate, {
      params: items.find(({ name }) => name === worker.name),
    });
    expect((await preview()).total).toBe('100.00');
  });

  test('overtime counts one client’s hours alone, across the statements that share a week', async () => {
    const { firm, client, worker } = await agency('30');
    await client.setTerms(OVER_35_HOURS);
    await (await addClient(firm, 'Other', '20')).work(worker, '2027-01-04 01:00 07:00');
    for (const day of [4, 5, 6, 7, 8]) await client.work(worker, `2027-01-0${day} 09:00 17:00`);

    expect(sums(await client.issue({ from: '2027-01-01', to: '2027-01-07' }))).toEqual([
      'hours 1920 x 30.00 = 960.00',
    ]);
    expect(sums(await client.issue({ from: '2027-01-08', to: '2027-01-14' }))).toEqual([
      'hours 480 x 30.00 = 240.00',
      'overtime 300 x 7.50 = 37.50',
    ]);
  });

  test('night, Sunday and holiday minutes are separate lines on top of the hours', async () => {
    const { client, worker } = await agency('28.55');
    await client.setTerms({ nightPercent: 15, sundayPercent: 50, holidayPercent: 100 });
    await client.work(worker, '2027-01-01 09:00 10:00');
    await client.work(worker, '2027-01-02 21:00 01:00');
    expect(sums(await client.issue({ from: '2027-01-01', to: '2027-01-03' }))).toEqual([
      'hours 300 x 28.55 = 142.75',
      'night 180 x 4.2825 = 12.85',
      'sunday 60 x 14.275 = 14.28',
      'holiday 60 x 28.55 = 28.55',
    ]);
  });
});

describe('after issue', () => {
  test('late hours and corrections are plus and minus lines on the next statement', async () => {
    const { firm, client, worker, api } = await agency('30');
    const entry = await client.work(worker, '2027-01-04 09:00 17:00');
    const first = await client.issue(LAST_WEEK);
    expect(await problemOf(client.issue(LAST_WEEK))).toBe('nothing_to_bill');

    await api(clientRoutes.update, {
      params: client,
      body: { name: 'Renamed', billRate: '36', effectiveFrom: '2027-01-01' },
    });
    await client.setTerms({ dailyOvertime: [{ afterMin: 300, percent: 50 }] });
    expect((await api(entryRoutes.get, { params: entry })).rebillAmount).toBe('240.00');
    await correctValidated(firm, entry, { breakMin: 30 });
    await client.work(worker, '2027-01-05 09:00 11:00');
    await client.work(worker, '2027-01-11 09:00 10:00');

    const second = await client.issue(THIS_WEEK);
    expect(sums(second)).toEqual([
      'hours 60 x 36.00 = 36.00',
      'hours -30 x 30.00 = -15.00',
      'hours 120 x 36.00 = 72.00',
    ]);
    expect(second.lines.map(({ adjustment }) => adjustment)).toEqual([false, true, true]);
    expect(await api(statementRoutes.get, { params: first })).toEqual(first);
  });

  test('a late Monday makes overtime of a Friday that is already billed', async () => {
    const { client, worker } = await agency('30');
    await client.setTerms(OVER_35_HOURS);
    for (const day of [5, 6, 7, 8]) await client.work(worker, `2027-01-0${day} 09:00 17:00`);
    await client.issue(LAST_WEEK);
    await client.work(worker, '2027-01-04 09:00 17:00');
    expect(sums(await client.issue(THIS_WEEK))).toEqual([
      'hours 480 x 30.00 = 240.00',
      'overtime 300 x 7.50 = 37.50',
    ]);
  });

  test('overtime is credited when the unbilled hours that caused it are corrected away', async () => {
    const { firm, client, worker } = await agency('30');
    await client.setTerms({ weeklyOvertime: [{ afterMin: 480, percent: 25 }] });
    const monday = await client.work(worker, '2027-01-04 09:00 17:00');
    await client.work(worker, '2027-01-05 09:00 10:00');
    await client.issue({ ...LAST_WEEK, from: '2027-01-05' });
    await correctValidated(firm, monday, { siteId: firm.site.id });
    expect(sums(await client.issue(THIS_WEEK))).toEqual(['overtime -60 x 7.50 = -7.50']);
  });

  test('a void statement keeps its number, and its hours are billed again at the mended rate', async () => {
    const { client, worker, api } = await agency('3');
    await client.work(worker, '2027-01-04 09:00 17:00');
    const wrong = await client.issue(LAST_WEEK);
    await api(clientRoutes.update, {
      params: client,
      body: { billRate: '30', effectiveFrom: '2027-01-01' },
    });
    const makeVoid = (reason) =>
      problemOf(api(statementRoutes.void, { params: wrong, body: { reason } }));
    expect([await makeVoid(' '), await makeVoid('Wrong rate'), await makeVoid('Again')]).toEqual([
      'required',
      'accepted',
      'wrong_status',
    ]);
    expect(await client.issue(LAST_WEEK)).toMatchObject({ number: 2, total: '240.00' });
    expect(await pdfText(await api(statementRoutes.pdf, { params: wrong }))).toContain(
      'Wrong rate',
    );
  });

  test('the database refuses to rewrite a statement', async () => {
    const { firm } = await agency('30');
    const rewrite = firm.inDatabase((db) =>
      db.updateTable('statements').set({ total: '1' }).execute(),
    );
    await expect(rewrite).rejects.toThrow('not allowed');
  });
});

test('the drafts list the clients with hours to bill, to price or to validate', async () => {
  const { firm, client, worker, api } = await agency('30');
  await client.work(worker, '2027-01-04 09:00 10:00');
  await (await addClient(firm, 'Unpriced')).work(worker, '2027-01-05 09:00 10:00');
  await (await addClient(firm, 'Waiting', '30')).punch(worker, '2027-01-06 09:00 10:00');
  await addClient(firm, 'Idle', '30');

  expect((await api(statementRoutes.drafts, { query: LAST_WEEK })).items).toMatchObject([
    { clientName: 'Kestrel', billedMin: 60, total: '30.00' },
    { clientName: 'Unpriced', unpricedMin: 60 },
    { clientName: 'Waiting', waitingCount: 1 },
  ]);
});

test('a client’s terms are read back as saved', async () => {
  const { client, api } = await agency('30');
  const terms = { orderReference: 'PO 7', ...OVER_35_HOURS };
  await client.setTerms(terms);
  expect(await api(billingRoutes.terms, { params: client })).toMatchObject(terms);
});

test('all clients are issued together or not at all, and a refusal leaves no gap in the numbers', async () => {
  const { firm, client, worker, api } = await agency('30');
  const [idle, unpriced] = [await addClient(firm, 'Idle', '30'), await addClient(firm, 'Unpriced')];
  await client.setTerms({ orderReference: 'PO 7' });
  await client.work(worker, '2027-01-04 09:00 10:00');
  await unpriced.work(worker, '2027-01-05 09:00 10:00');
  const clients = [client, idle, unpriced].map(({ id }) => ({ clientId: id }));
  const issueAll = () => api(statementRoutes.issue, { body: { ...LAST_WEEK, clients } });

  expect(await problemOf(issueAll())).toBe('bill_rate_missing');
  expect(await problemOf(client.issue(LAST_WEEK, { expectedTotal: '29.00' }))).toBe(
    'stale_version',
  );
  await api(clientRoutes.update, { params: unpriced, body: { billRate: '20' } });
  expect((await issueAll()).items).toMatchObject([
    { number: 2, clientName: 'Unpriced', total: '20.00' },
    { number: 1, clientName: 'Kestrel', orderReference: 'PO 7' },
  ]);
});

test('someone limited to some sites gets only the statements that stay within them', async () => {
  const { firm, client, worker } = await agency('30');
  const annex = await firm.addSite({ clientId: client.id });
  await client.work(worker, '2027-01-04 09:00 10:00');
  const narrow = await client.issue(LAST_WEEK);
  await client.work(worker, '2027-01-11 09:00 10:00');
  await client.work(worker, '2027-01-12 09:00 10:00', { siteId: annex.id });
  const wide = await client.issue(THIS_WEEK);

  const listedFor = async ({ api }) =>
    (await api(statementRoutes.list, { query: {} })).items.map(({ id }) => id);
  expect(await listedFor(await client.addUser())).toEqual([wide.id, narrow.id]);
  const limited = await client.addUser({ siteIds: [client.site.id] });
  expect(await listedFor(limited)).toEqual([narrow.id]);
  expect(await problemOf(limited.api(statementRoutes.pdf, { params: wide }))).toBe('not_found');
});

describe('files', async () => {
  const { firm, client, api } = await agency('48', { timeZone: 'Asia/Dubai' });
  const worker = await firm.addPerson('employee', { name: '=Łukasz Żółć' });
  const supervisor = await client.addUser({ name: 'Nora Quist' });
  await firm.validate(await client.punch(worker, '2027-01-04 09:00 09:46'), supervisor);
  const params = await client.issue(LAST_WEEK, { orderReference: 'PO-4471' });

  test('the PDF can be checked by hand, in the site’s time, and names who validated', async () => {
    const text = await pdfText(await supervisor.api(statementRoutes.pdf, { params }));
    for (const part of [
      'ST-00001',
      'PO-4471',
      '0:46',
      '48.00',
      '36.80',
      '09:00–09:46',
      'Nora Quist',
      'Żółć',
    ]) {
      expect(text).toContain(part);
    }
    expect(text).not.toContain('0.77');
  });

  test('the spreadsheets multiply out, and a name never runs as a formula', async () => {
    expect(rowsOf(await supervisor.api(statementRoutes.csv, { params }))).toMatchObject([
      { Person: "'=Łukasz Żółć", Minutes: '46', 'Hourly rate': '48.00', Amount: '36.80' },
    ]);
    const query = {
      firstNumber: 1,
      lastNumber: 9,
      accountCode: '200',
      taxType: 'No VAT',
      dueDays: 30,
      dateOrder: 'dmy',
    };
    const [row] = rowsOf(await api(statementRoutes.xero, { query }));
    expect(Object.keys(row)).toHaveLength(29);
    expect(row).toMatchObject({
      '*ContactName': 'Kestrel',
      '*InvoiceNumber': 'ST-00001',
      Reference: 'PO-4471',
      '*InvoiceDate': '14/01/2027',
      '*DueDate': '13/02/2027',
      '*Description': expect.stringMatching(/^'=.*0:46 h x 48\.00$/),
      '*Quantity': '1',
      '*UnitAmount': '36.80',
    });
  });

  test('anonymising takes a person’s name off the lines and the validations', async () => {
    for (const { id } of [worker, supervisor]) {
      await server.database.acrossCompanies((db) =>
        anonymiseInStatements(db, { companyId: firm.id, id, name: 'Gone' }),
      );
    }
    expect(await pdfText(await api(statementRoutes.pdf, { params }))).not.toMatch(/Żółć|Quist/);
  });
});

test('margin counts what was billed once it is, and shows the hours still to bill', async () => {
  const { client, worker, api } = await agency('30');
  await api(peopleRoutes.update, { params: worker, body: { hourlyCost: '20' } });
  await client.setTerms({ sundayPercent: 50 });
  await client.work(worker, '2027-01-10 09:00 11:00');
  await client.work(worker, '2027-01-11 09:00 10:00');
  const margin = (by) =>
    api(billingRoutes.margin, { query: { from: LAST_WEEK.from, to: THIS_WEEK.to, by } });
  expect((await margin('client')).total).toMatchObject({
    rebilled: '90.00',
    margin: '30.00',
    unbilledMin: 180,
  });

  await client.issue(LAST_WEEK);
  const total = {
    workedMin: 180,
    rebilled: '120.00',
    cost: '60.00',
    margin: '60.00',
    unbilledMin: 60,
  };
  expect(await margin('client')).toMatchObject({ total, rows: [{ ...total, name: 'Kestrel' }] });
  expect(await margin('person')).toMatchObject({ total, rows: [{ ...total, name: worker.name }] });
  expect(await margin('mission')).toMatchObject({ total, rows: [{ ...total, name: null }] });
});

test('overtime pay lowers the margin of the client at which it was worked, once its period is locked', async () => {
  const { firm, client, worker, api } = await agency('30');
  await api(peopleRoutes.update, { params: worker, body: { hourlyCost: '20' } });
  for (const day of [4, 5, 6, 7, 8]) await client.work(worker, `2027-01-0${day} 09:00 16:00`);
  await (await addClient(firm, 'Saturday', '30')).work(worker, '2027-01-09 09:00 11:00');
  const period = await api(payPeriodRoutes.create, {
    body: { start: LAST_WEEK.from, end: LAST_WEEK.to },
  });
  await api(payPeriodRoutes.lock, { params: period, body: {} });
  expect(
    (await api(billingRoutes.margin, { query: { ...LAST_WEEK, by: 'client' } })).rows,
  ).toMatchObject([
    { name: 'Kestrel', cost: '700.00' },
    { name: 'Saturday', cost: '50.00', margin: '10.00' },
  ]);
});
