import { ApiError } from '@timesheet/core/api/error';
import { payExportRoutes, type PresetName } from '@timesheet/core/api/pay-exports';
import { payPeriodRoutes } from '@timesheet/core/api/pay-periods';
import { timesheetRoutes } from '@timesheet/core/api/timesheets';
import { decimalHours, sumMoney } from '@timesheet/core/money/amounts';
import { addDays } from '@timesheet/core/time/dates';
import { addMinutes } from '@timesheet/core/time/instants';
import fc from 'fast-check';
import { readSheet } from 'read-excel-file/node';
import { expect, test } from 'vitest';
import { problemOf } from '../../../../../test/support/accounts';
import { createPayrollFirm, on, textOf } from '../../../../../test/support/payroll';
import { pdfText } from '../../../../../test/support/pdf';
import { startTestServer } from '../../../../../test/support/server';

const server = await startTestServer();

/** Four days of 9 h and one of 13 h, each with its meals: 49 h. */
async function lockedWeek(rules, name = 'Ann Marie Lee', payrollNumber: string | null = '00017') {
  const firm = await createPayrollFirm(server, { rules });
  const ann = await firm.hire(name, '20.00', { payrollNumber });
  await firm.validatedDays(ann, '2026-06-01', 4, '07:00 17:00', { breakMin: 60 });
  await firm.validated(ann, '2026-06-05 07:00 21:00', { breakMin: 60 });
  const week = await firm.lock(await firm.period('2026-06-01', '2026-06-07'));
  const file = async (preset: PresetName, settings?: object) => {
    if (settings)
      await firm.clerk.api(payExportRoutes.saveSettings, {
        params: { preset },
        body: { codes: {}, identifiers: {}, ...settings },
      });
    return firm.clerk.api(payExportRoutes.payrollFile, { params: { id: week.id, preset } });
  };
  return { firm, ann, week, file };
}

const linesOf = (file) => textOf(file).split('\r\n');

test('Silae gets a row for each person and code', async () => {
  const { file } = await lockedWeek('france');
  expect(linesOf(await file('silae'))).toEqual([
    'Matricule;Code;Valeur;Date debut;Date fin',
    '00017;HS-HN;35.00;01/06/2026;07/06/2026',
    '00017;HS-HS25;8.00;01/06/2026;07/06/2026',
    '00017;HS-HS50;6.00;01/06/2026;07/06/2026',
    '',
  ]);
  const merged = await file('silae', { codes: { regular: '-', ot125: 'HS', ot150: 'HS' } });
  expect(linesOf(merged).slice(1)).toEqual(['00017;HS;14.00;01/06/2026;07/06/2026', '']);
});

test('DATEV LODAS gets its header, its field order and decimal commas', async () => {
  const { file } = await lockedWeek('germany');
  const identifiers = { adviserNumber: '1111111', clientNumber: '22222' };
  const lines = linesOf(await file('datev-lodas', { codes: { regular: '100' }, identifiers }));
  expect(lines.slice(0, 5)).toEqual([
    '[Allgemein]',
    'Ziel=LODAS',
    'Version_SST=1.0',
    'BeraterNr=1111111',
    'MandantenNr=22222',
  ]);
  expect(lines.slice(-3)).toEqual(['[Bewegungsdaten]', '1;01.06.2026;00017;100;1;49,00;;', '']);
});

test('ADP and Gusto get regular, overtime and double time', async () => {
  const { file } = await lockedWeek('us-california');
  const adp = await file('adp-workforce-now', {
    codes: { ot200: 'DT' },
    identifiers: { companyCode: 'ab' },
  });
  expect(adp.name).toBe('PRAB_EPI.csv');
  expect(linesOf(adp)).toEqual([
    'Co Code,Batch ID,File #,Reg Hours,O/T Hours,Hours 3 Code,Hours 3 Amount',
    'AB,26060701,000017,40.00,8.00,DT,1.00',
    '',
  ]);
  expect(linesOf(await file('gusto'))).toEqual([
    'last_name,first_name,title,gusto_employee_id,regular_hours,overtime_hours,double_overtime_hours',
    'Lee,Ann Marie,,00017,40.00,8.00,1.00',
    '',
  ]);
});

test('a file that would be bad is refused with what is missing, and does not count as a download', async () => {
  const { firm, ann, week, file } = await lockedWeek('france', 'Cher', null);
  await expect(file('adp-workforce-now')).rejects.toMatchObject({
    problem: 'export_incomplete',
    message: expect.stringContaining('Cher: no usable payroll number.'),
    details: {
      gaps: [
        { kind: 'identifier', identifier: 'companyCode' },
        { kind: 'code', category: 'ot125' },
        { kind: 'payroll_number', userId: ann.id },
      ],
    },
  });
  await expect(file('gusto')).rejects.toMatchObject({
    details: { gaps: [{ kind: 'column', category: 'ot125' }, { kind: 'full_name' }] },
  });
  await firm.clerk.api(payPeriodRoutes.unlock, on(week));
  expect(await problemOf(file('silae'))).toBe('period_not_locked');
});

test('French Excel gets semicolons and decimal commas, and no name runs as a formula', async () => {
  const { firm, week } = await lockedWeek('france', '=1+1; J. Dupont');
  const [header, row] = (await firm.csv(week, { layout: 'summary', language: 'fr' })).split('\r\n');
  expect(header).toMatch(/^\uFEFFSalarié;Matricule;Règles;Travaillé \(h\);Normales \(h\);/);
  expect(row).toMatch(
    /^"'=1\+1; J\. Dupont";00017;France;49,00;35,00;8,00;6,00;.*;980,00;0,00;100,00;1080,00;0$/,
  );
});

test('the workbook holds figures as numbers, and names and payroll numbers as text', async () => {
  const { firm, week } = await lockedWeek('france', '=1+1');
  const { bytes } = await firm.clerk.api(payExportRoutes.workbook, on(week));
  expect((await readSheet(Buffer.from(bytes))).slice(2)).toEqual([
    ['=1+1', '00017', 'France', 49, 35, 8, 6, 49, 980, 0, 100, 1080],
    ['Total', null, null, 49, 35, 8, 6, 49, 980, 0, 100, 1080],
  ]);
});

test('the workbook lists a locked period’s adjustments on a second sheet', async () => {
  const { firm, ann } = await lockedWeek('france');
  await firm.validated(ann, '2026-06-08 09:00 12:00');
  const nextWeek = await firm.period('2026-06-08', '2026-06-14');
  await firm.clerk.api(payPeriodRoutes.addCorrection, {
    ...on(nextWeek),
    body: {
      userId: ann.id,
      date: '2026-06-01',
      category: 'regular',
      minutes: 30,
      reason: 'Briefing',
    },
  });
  const { bytes } = await firm.clerk.api(payExportRoutes.workbook, on(await firm.lock(nextWeek)));
  expect((await readSheet(Buffer.from(bytes), 'Adjustments')).slice(2, -1)).toEqual([
    [
      'Ann Marie Lee',
      '00017',
      '2026-06-01',
      'Adjustment: correction',
      'Briefing',
      0.5,
      0.5,
      0.5,
      10,
      0,
      0,
      10,
    ],
  ]);
});

test('the detail gives a zero amount its currency’s decimals', async () => {
  const { firm, week } = await lockedWeek('france');
  const [row] = await firm.rows(week, { layout: 'detail' });
  expect(row['Leave cost']).toBe('0.00');
});

test('a file that cannot be queued is refused with a problem, not sent empty', async () => {
  const busyServer = await startTestServer({
    scripts: { run: () => Promise.reject(new ApiError('rate_limited')) },
  });
  const firm = await createPayrollFirm(busyServer);
  const period = await firm.period('2026-06-01', '2026-06-07');
  expect(await problemOf(firm.clerk.api(payExportRoutes.workbook, on(period)))).toBe(
    'rate_limited',
  );
});

test('the summary, the detail and the PDF agree', async () => {
  const day = fc.record({
    start: fc.nat(600),
    seconds: fc.integer({ min: 3600, max: 48_000 }),
    breakMin: fc.nat(50),
    leave: fc.nat(5),
  });
  const property = fc.asyncProperty(
    fc.constantFrom('france', 'us-california'),
    fc.array(day, { minLength: 5, maxLength: 9 }),
    async (rules, days) => {
      const firm = await createPayrollFirm(server, { rules });
      const ann = await firm.hire('Ann Lee', '19.37');
      for (const [index, { start, seconds, breakMin, leave }] of days.entries()) {
        const date = addDays('2026-11-09', index);
        const clockIn = addMinutes(`${date}T08:00:17Z`, start);
        if (leave === 3) await firm.away(ann, date);
        else
          await firm.validate(
            await firm.punch(ann, {
              clockIn,
              clockOut: addMinutes(clockIn, seconds / 60),
              breakMin,
            }),
          );
      }
      const period = await firm.lock(await firm.period('2026-11-01', '2026-11-30'));
      const detail = await firm.rows(period, { layout: 'detail' });
      const [summary] = await firm.rows(period, { layout: 'summary' });
      const pdf = await pdfText(
        await ann.api(timesheetRoutes.periodPdf, { params: { id: period.id, userId: ann.id } }),
      );

      const categories = Object.keys(detail[0]).flatMap(
        (title) => /^(?!Break|Worked)(.*) \(min\)$/.exec(title)?.[1] ?? [],
      );
      expect(categories).toContain('Overtime +50%');
      for (const category of categories) {
        const minutes = detail.reduce((sum, row) => sum + Number(row[`${category} (min)`]), 0);
        expect(summary[`${category} (h)`]).toBe(decimalHours(minutes));
        const duration = `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;
        expect(pdf.includes(`${category} ${duration} ${decimalHours(minutes)} h`)).toBe(
          minutes > 0 || category === 'Regular',
        );
      }
      for (const amount of ['Base cost', 'Leave cost', 'Premiums']) {
        expect(summary[`${amount} (EUR)`]).toBe(
          sumMoney(
            detail.map((row) => row[amount]),
            'EUR',
          ),
        );
      }
    },
  );
  await fc.assert(property, { numRuns: 6, endOnFailure: true });
});
