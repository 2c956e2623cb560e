// It holds hours and no money: an hourly cost is the employer's, and the worker reads this too.
import type { EntrySnapshot } from '@timesheet/core/api/entry-events';
import { createFormat, type Format } from '@timesheet/core/format';
import {
  categoriesIn,
  inPayOrder,
  OVERLAPPING_CATEGORIES,
  paidMinutes,
  type PayCategory,
} from '@timesheet/core/labour/categories';
import { categoryLabel, RULE_SET_LABELS, shortCategoryLabel } from '@timesheet/core/labour/words';
import type { Language } from '@timesheet/core/languages';
import {
  clockedTimes,
  isAdjustment,
  type PayLine,
  type PaySheet,
} from '@timesheet/core/payroll/pay-sheet';
import { LINE_KIND_LABELS } from '@timesheet/core/payroll/words';
import type { DateRange } from '@timesheet/core/time/dates';
import type { Content } from 'pdfmake/interfaces';
import { createPdfBody, PDF_TYPE, pdfTable, type PdfColumn } from '../../files/pdf';
import type { Context } from '../../http/context';
import type { Download } from '../../http/download';
import { readChanges, type PrintedChange } from './read-changes';
import { WORDS, type Words } from './words';

const MOST_CATEGORIES_UPRIGHT = 4;

interface Voice {
  language: Language;
  words: Words;
  format: Format;
}

function describeLine(line: PayLine, { language }: Voice): Content {
  const { entry, correction } = line;
  const place = [entry?.site, entry?.mission, correction?.reason].filter(Boolean).join(' · ');
  const kind = { text: LINE_KIND_LABELS[line.kind][language], bold: isAdjustment(line) };
  if (line.kind === 'entry') return place;
  return place ? [kind, place] : kind;
}

function linesTable(
  { lines, figures, validators }: PaySheet,
  categories: PayCategory[],
  voice: Voice,
): Content {
  const { words, format, language } = voice;
  const time = (
    title: string,
    minutesOf: (line: PayLine) => number | undefined,
    total?: number,
  ): PdfColumn<PayLine> => ({
    title,
    align: 'right',
    cell: (line) => ({
      text: minutesOf(line) ? format.duration(minutesOf(line) ?? 0) : '',
      noWrap: true,
    }),
    total: total === undefined ? undefined : format.duration(total),
  });
  return pdfTable<PayLine>(
    [
      {
        title: words.date,
        cell: ({ date }) => ({ text: format.date(date), noWrap: true }),
        total: words.total,
      },
      { title: words.where, width: '*', cell: (line) => describeLine(line, voice) },
      {
        title: words.times,
        cell: ({ entry }) => ({ text: entry ? clockedTimes(entry) : '', noWrap: true }),
      },
      time(words.break, ({ entry }) => entry?.breakMin),
      time(words.worked, ({ workedMin }) => workedMin, figures.workedMin),
      ...categories.map((category) =>
        time(
          shortCategoryLabel(category, language),
          ({ minutes }) => minutes[category],
          figures.minutes[category] ?? 0,
        ),
      ),
      {
        title: words.validator,
        width: 80,
        cell: ({ entry }) =>
          entry
            ? (validators[entry.validatorId ?? ''] ?? { text: words.waiting, style: 'muted' })
            : '',
      },
    ],
    lines,
  );
}

function totalsTable(
  { figures: { minutes } }: PaySheet,
  categories: PayCategory[],
  { words, format, language }: Voice,
): Content {
  const column = (title: string, print: (minutes: number) => string): PdfColumn<PayCategory> => ({
    title,
    width: 80,
    align: 'right',
    cell: (category) => print(minutes[category] ?? 0),
    total: print(paidMinutes(minutes)),
  });
  return pdfTable<PayCategory>(
    [
      {
        title: words.category,
        width: 120,
        cell: (category) => categoryLabel(category, language),
        total: words.paid,
      },
      column(words.duration, format.duration),
      column(words.decimal, format.hours),
    ],
    categories,
  );
}

function changesTable(changes: PrintedChange[], { words, format }: Voice): Content {
  if (changes.length === 0) return { text: words.noChanges, style: 'muted' };
  const describe = ({ change, timeZone }: PrintedChange): string => {
    const times = ({ clockIn, clockOut, breakMin }: EntrySnapshot): string =>
      words.withBreak(format.timeRange(clockIn, clockOut, timeZone), format.minutes(breakMin));
    return change.type === 'entry.corrected'
      ? words.corrected(times(change.before), times(change.after))
      : words[change.type];
  };
  return pdfTable<PrintedChange>(
    [
      {
        title: words.date,
        cell: ({ workDate }) => ({ text: format.date(workDate), noWrap: true }),
      },
      { title: words.change, width: '*', cell: describe },
      {
        title: words.reason,
        width: '*',
        cell: ({ change }) => ('reason' in change ? (change.reason ?? '') : ''),
      },
      { title: words.when, cell: ({ at }) => ({ text: format.dateTime(at), noWrap: true }) },
      { title: words.by, width: 80, cell: ({ actorName }) => actorName ?? '' },
    ],
    changes,
  );
}

export async function timesheetPdf(
  { db, company, actor }: Context,
  sheet: PaySheet,
  { final, ...range }: DateRange & { final: boolean },
): Promise<Download> {
  const { language } = actor;
  const words = WORDS[language];
  const voice = { language, words, format: createFormat(language, company, company.timeZone) };
  const categories = inPayOrder([
    'regular',
    ...sheet.lines.flatMap(({ minutes }) => categoriesIn(minutes)),
  ]);
  const facts = [
    words.timesheet,
    voice.format.range(range, 'year'),
    sheet.payrollNumber && `${words.payrollNumber} ${sheet.payrollNumber}`,
    sheet.rules !== 'none' && `${words.rules} ${RULE_SET_LABELS[sheet.rules][language]}`,
    !final && words.provisional,
  ];
  const overlaps = OVERLAPPING_CATEGORIES.some((category) => categories.includes(category));
  const totals: Content[] = [
    { text: words.totals, style: 'heading' },
    totalsTable(sheet, categories, voice),
    overlaps ? { text: words.overlapNote, style: 'muted', fontSize: 7.5, marginTop: 6 } : [],
  ];
  const body = createPdfBody({
    companyName: company.name,
    title: sheet.name,
    subtitle: facts.filter(Boolean).join(' · '),
    language,
    landscape: categories.length > MOST_CATEGORIES_UPRIGHT,
    content: [
      linesTable(sheet, categories, voice),
      { stack: totals, unbreakable: true },
      { text: words.changes, style: 'heading' },
      changesTable(await readChanges(db, sheet), voice),
    ],
  });
  const person = sheet.name.toLowerCase().replace(/[^\p{L}\p{N}]+/gu, '-');
  return { name: `timesheet-${person}-${range.from}-to-${range.to}.pdf`, type: PDF_TYPE, body };
}
