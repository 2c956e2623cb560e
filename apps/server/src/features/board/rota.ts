import type { BoardQuery } from '@timesheet/core/api/board';
import { ApiError } from '@timesheet/core/api/error';
import { MAX_PAGE_SIZE } from '@timesheet/core/api/paging';
import type { Shift } from '@timesheet/core/api/shifts';
import { createFormat, type Format } from '@timesheet/core/format';
import { groupBy } from '@timesheet/core/lists';
import { sumPlanned } from '@timesheet/core/shifts/rules';
import { datesIn, weekOf, type DateRange } from '@timesheet/core/time/dates';
import type { Content } from 'pdfmake/interfaces';
import { spend } from '../../db/throttle';
import { createPdfBody, PDF_TYPE, pdfTable, type PdfColumn } from '../../files/pdf';
import type { Context } from '../../http/context';
import type { Download } from '../../http/download';
import { listShifts } from '../shifts/read-shifts';
import { getSite } from '../sites/read-sites';

const WORDS = {
  en: {
    title: 'Rota',
    person: 'Person',
    hours: 'Hours',
    open: 'Open shift',
    none: 'No published shifts.',
  },
  fr: {
    title: 'Planning',
    person: 'Personne',
    hours: 'Heures',
    open: 'À pourvoir',
    none: 'Aucun créneau publié.',
  },
};

const DAY_WIDTH = 80;
/** Rendering takes about a millisecond a shift, during which other PDFs wait. */
const SHIFTS_PRINTED_PER_HOUR = 30_000;

function weekTable(
  week: DateRange,
  shifts: Shift[],
  words: typeof WORDS.en,
  format: Format,
): Content {
  const nameOf = ([shift]: Shift[]): string => shift?.userName ?? '';
  // An open shift gets a row of its own, which leaves room to write a name on the paper.
  const rows = [...groupBy(shifts, ({ userId, id }) => userId ?? id).values()];
  const describe = ({ start, end, timeZone, ...shift }: Shift): Content => [
    { text: format.timeRange(start, end, timeZone), bold: true },
    {
      text: [shift.missionTitle, shift.siteName].filter(Boolean).join('\n'),
      style: 'muted',
      fontSize: 7.5,
    },
  ];
  const days = datesIn(week).map((date): PdfColumn<Shift[]> => ({
    title: format.date(date),
    width: DAY_WIDTH,
    cell: (row) => row.filter(({ workDate }) => workDate === date).map(describe),
  }));
  return pdfTable<Shift[]>(
    [
      {
        title: words.person,
        width: 96,
        cell: (row) => nameOf(row) || { text: words.open, style: 'muted' },
      },
      ...days,
      {
        title: words.hours,
        width: '*',
        align: 'right',
        cell: (row) => format.hours(sumPlanned(row)),
      },
    ],
    rows.sort((a, b) => nameOf(a).localeCompare(nameOf(b))),
  );
}

export async function printRota(ctx: Context, { from, to, siteId }: BoardQuery): Promise<Download> {
  const { company, actor } = ctx;
  const site = siteId ? await getSite(ctx, siteId) : null;
  const { items, nextCursor } = await listShifts(ctx, {
    from,
    to,
    siteId,
    status: 'published',
    limit: MAX_PAGE_SIZE,
  });
  if (nextCursor) throw new ApiError('rota_too_large');

  const allowance = { key: `rota ${actor.id}`, max: SHIFTS_PRINTED_PER_HOUR, windowMin: 60 };
  if (!(await spend(ctx, allowance, items.length))) throw new ApiError('rate_limited');

  const words = WORDS[actor.language];
  const format = createFormat(actor.language, company, site?.timeZone ?? company.timeZone);
  const weeks = groupBy(items, ({ workDate }) => weekOf(workDate, company.weekStartsOn).from);
  const tables = [...weeks].map(([firstDay, shifts], index): Content => ({
    stack: [weekTable(weekOf(firstDay, company.weekStartsOn), shifts, words, format)],
    pageBreak: index > 0 ? 'before' : undefined,
  }));
  const body = createPdfBody({
    companyName: company.name,
    title: [words.title, site?.name].filter(Boolean).join(' · '),
    subtitle: format.range({ from, to }, 'year'),
    language: actor.language,
    landscape: true,
    content: tables.length > 0 ? tables : [words.none],
  });
  return { name: `${words.title.toLowerCase()}-${from}.pdf`, type: PDF_TYPE, body };
}
