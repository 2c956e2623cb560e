import type { FullStatement, StatementLine } from '@timesheet/core/api/statements';
import { lineLabel, statementNumber } from '@timesheet/core/billing/words';
import { createFormat, type Format } from '@timesheet/core/format';
import type { Language } from '@timesheet/core/languages';
import { sql } from 'kysely';
import type { Content } from 'pdfmake/interfaces';
import type { Db } from '../../db/transaction';
import { createPdfBody, PDF_TYPE, pdfTable } from '../../files/pdf';
import type { Context } from '../../http/context';
import type { Download } from '../../http/download';
import { getStatement } from './read-statements';
import { WORDS, type Words } from './words';

const ALARM = '#B02226';

interface Day {
  personName: string;
  siteName: string;
  workDate: string;
  times: string | null;
  breakMin: number | null;
  minutes: number;
  validatorName: string | null;
}

async function readDays(db: Db, statementId: string): Promise<Day[]> {
  const { rows } = await sql<Day>`
    SELECT person_name, site_name, work_date, times, break_min, charge.minutes, validator_name
    FROM statement_charges AS charge JOIN statement_lines USING (statement_id, position)
    WHERE statement_id = ${statementId} AND kind = 'hours'
    ORDER BY min(position) OVER (PARTITION BY user_id), work_date, times, position, entry_id`.execute(
    db,
  );
  return rows;
}

function facts(statement: FullStatement, words: Words, format: Format): Content {
  const pairs: [string, string][] = [
    [words.client, statement.clientName],
    [words.orderReference, statement.orderReference || '–'],
    [words.issued, format.date(statement.issuedOn, 'year')],
    [words.total, format.money(statement.total)],
  ];
  return {
    columns: pairs.map(([label, value]) => ({
      stack: [
        { text: label, style: 'muted' },
        { text: value, fontSize: 11, bold: true, marginTop: 2 },
      ],
    })),
    columnGap: 12,
    marginBottom: 18,
  };
}

// Both tables have fixed widths: a flexible column grows to its longest word, even off the page.
function linesTable(statement: FullStatement, language: Language, format: Format): Content {
  const words = WORDS[language];
  return pdfTable<StatementLine>(
    [
      { title: words.person, width: 100, cell: (line) => line.personName, total: words.total },
      {
        title: words.place,
        width: 117,
        cell: (line) => [line.siteName, line.missionTitle].filter(Boolean).join(' · '),
      },
      { title: words.item, width: 84, cell: (line) => lineLabel(line, language) },
      {
        title: words.time,
        width: 54,
        align: 'right',
        cell: (line) => format.duration(line.minutes),
      },
      { title: words.rate, width: 56, align: 'right', cell: (line) => format.rate(line.rate) },
      {
        title: words.amount,
        width: 64,
        align: 'right',
        cell: (line) => format.money(line.amount),
        total: format.money(statement.total),
      },
    ],
    statement.lines,
  );
}

function daysTable(days: Day[], billedMin: number, words: Words, format: Format): Content {
  return pdfTable<Day>(
    [
      { title: words.person, width: 100, cell: (day) => day.personName },
      { title: words.date, width: 56, cell: (day) => format.date(day.workDate) },
      { title: words.site, width: 100, cell: (day) => day.siteName },
      { title: words.clocked, width: 52, cell: (day) => day.times ?? words.withdrawn },
      {
        title: words.break,
        width: 36,
        align: 'right',
        cell: (day) => (day.breakMin === null ? '' : format.minutes(day.breakMin)),
      },
      {
        title: words.billed,
        width: 43,
        align: 'right',
        cell: (day) => format.duration(day.minutes),
        total: format.duration(billedMin),
      },
      { title: words.validatedBy, width: 80, cell: (day) => day.validatorName ?? '' },
    ],
    days,
  );
}

export async function statementPdf(ctx: Context, id: string): Promise<Download> {
  const statement = await getStatement(ctx, id);
  const { language } = ctx.actor;
  const words = WORDS[language];
  const format = createFormat(language, { currency: statement.currency, timeZone: 'UTC' }, 'UTC');
  const number = statementNumber(statement.number);
  const voidNotice: Content[] = statement.voidReason
    ? [
        {
          text: `${words.void} · ${statement.voidReason}`,
          color: ALARM,
          bold: true,
          fontSize: 12,
          marginBottom: 14,
        },
      ]
    : [];

  const body = createPdfBody({
    language,
    companyName: statement.companyName,
    title: `${words.statement} ${number}${statement.voidedAt ? ` (${words.void})` : ''}`,
    subtitle: format.range(statement, 'year'),
    content: [
      ...voidNotice,
      facts(statement, words, format),
      linesTable(statement, language, format),
      { text: words.howPriced, style: 'muted', fontSize: 7.5, marginTop: 6 },
      { text: words.detail, style: 'heading' },
      daysTable(await readDays(ctx.db, id), statement.billedMin, words, format),
    ],
  });
  return { name: `${number}.pdf`, type: PDF_TYPE, body };
}
