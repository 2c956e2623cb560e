import { createFormat } from '@timesheet/core/format';
import { categoriesIn, inPayOrder } from '@timesheet/core/labour/categories';
import { RULE_SET_LABELS } from '@timesheet/core/labour/words';
import type { Language } from '@timesheet/core/languages';
import { sumFigures, summarise, type PayFigures } from '@timesheet/core/payroll/pay-sheet';
import { datesOf } from '@timesheet/core/payroll/periods';
import { LINE_KIND_LABELS } from '@timesheet/core/payroll/words';
import type { CellObject, Sheet } from 'write-excel-file/node';
import { createWorkbookBody, WORKBOOK_TYPE } from '../../files/workbook';
import type { Context } from '../../http/context';
import type { Download } from '../../http/download';
import { rulebookOf } from '../payroll/periods';
import { readAllSummaries } from '../payroll/read-sheets';
import { figureColumns, type FigureColumn } from './figure-columns';
import { fileName, startExport } from './start-export';
import { WORDS } from './words';

const EMPHASIS = { fontWeight: 'bold', backgroundColor: '#F2F3F6' } as const;

interface Table {
  name: string;
  labels: { title: string; width: number }[];
  rows: { labels: string[]; figures: PayFigures }[];
}

interface Setting {
  heading: string;
  language: Language;
  currency: string;
}

/** Hours are stored unrounded, so that a sum made in the spreadsheet matches the total. */
function figureCell(column: FigureColumn, figures: PayFigures, language: Language): CellObject {
  if ('minutes' in column) return { value: column.minutes(figures) / 60, format: '#,##0.00' };
  if (figures.missingRate) return { value: WORDS[language].missingRate, align: 'right' };
  const amount = column.amount(figures);
  const decimals = /\.\d+$/.exec(amount)?.[0].replace(/\d/g, '0') ?? '';
  return { value: Number(amount), format: `#,##0${decimals}` };
}

function toSheet(
  { name, labels, rows }: Table,
  { heading, language, currency }: Setting,
): Sheet<Buffer> {
  const categories = inPayOrder([
    'regular',
    ...rows.flatMap(({ figures }) => categoriesIn(figures.minutes)),
  ]);
  const columns = figureColumns(categories, language, currency);
  const total = {
    ...sumFigures(
      rows.map(({ figures }) => figures),
      currency,
    ),
    missingRate: false,
  };
  const cellsOf = (row: Table['rows'][number]): CellObject[] => [
    ...labels.map((_label, index) => ({ value: row.labels[index] ?? '' })),
    ...columns.map((column) => figureCell(column, row.figures, language)),
  ];
  const header = { ...EMPHASIS, wrap: true, height: 32, alignVertical: 'center' } as const;
  return {
    sheet: name,
    orientation: 'landscape',
    stickyRowsCount: 2,
    stickyColumnsCount: 1,
    columns: [
      ...labels.map(({ width }) => ({ width })),
      ...columns.map((column) => ({ width: 'amount' in column ? 18 : 14 })),
    ],
    data: [
      [{ value: heading, fontWeight: 'bold', fontSize: 13, height: 24 }],
      [
        ...labels.map(({ title }) => ({ ...header, value: title })),
        ...columns.map(({ title }) => ({ ...header, value: title, align: 'right' as const })),
      ],
      ...rows.map(cellsOf),
      cellsOf({ labels: [WORDS[language].total], figures: total }).map((cell) => ({
        ...cell,
        ...EMPHASIS,
      })),
    ],
  };
}

export async function exportWorkbook(ctx: Context, periodId: string): Promise<Download> {
  const { company } = ctx;
  const { language } = ctx.actor;
  const words = WORDS[language];
  const period = await startExport(ctx, periodId);
  const { currency } = await rulebookOf(ctx, period);

  const who = [
    { title: words.employee, width: 28 },
    { title: words.payrollNumber, width: 12 },
  ];
  const summary: Table = {
    name: words.summary,
    labels: [...who, { title: words.rules, width: 20 }],
    rows: [],
  };
  const what = [
    { title: words.date, width: 14 },
    { title: words.kind, width: 34 },
    { title: words.reason, width: 50 },
  ];
  const adjustments: Table = { name: words.adjustments, labels: [...who, ...what], rows: [] };

  for await (const summaries of readAllSummaries(ctx, period)) {
    for (const { name, payrollNumber, rules, figures, adjustmentLines } of summaries) {
      const person = [name, payrollNumber ?? ''];
      summary.rows.push({ labels: [...person, RULE_SET_LABELS[rules][language]], figures });
      for (const line of adjustmentLines) {
        const labels = [
          ...person,
          line.date,
          LINE_KIND_LABELS[line.kind][language],
          line.correction?.reason ?? '',
        ];
        adjustments.rows.push({ labels, figures: summarise([line], currency).figures });
      }
    }
  }

  const dates = createFormat(language, company, company.timeZone).range(datesOf(period), 'year');
  const heading = [company.name, dates, !period.locked && words.draft].filter(Boolean).join(' · ');
  const tables = adjustments.rows.length > 0 ? [summary, adjustments] : [summary];
  return {
    name: fileName(period, 'payroll-summary', 'xlsx'),
    type: WORKBOOK_TYPE,
    body: createWorkbookBody(
      tables.map((table) => toSheet(table, { heading, language, currency })),
    ),
  };
}
