import { ApiError } from '@timesheet/core/api/error';
import {
  clientCells,
  FIGURE_FIELDS,
  personCells,
  shiftCells,
  siteCells,
  type Cells,
} from '@timesheet/core/imports/cells';
import {
  EXPORTED_FIELDS,
  FIELD_TITLES,
  type Field,
  type ImportKind,
} from '@timesheet/core/imports/fields';
import { WORDS } from '@timesheet/core/imports/words';
import type { Language } from '@timesheet/core/languages';
import { byId } from '@timesheet/core/lists';
import { addDays, daysBetween, type DateRange } from '@timesheet/core/time/dates';
import { dateIn } from '@timesheet/core/time/zones';
import { inBatches } from '../../db/expressions';
import { mapInBatches } from '../../event-loop';
import { CSV_TYPE, csvFile, type CsvColumn } from '../../files/csv';
import type { ZipEntry } from '../../files/zip';
import type { Context } from '../../http/context';
import { streamed, type Download } from '../../http/download';
import { readPlannedShifts } from '../shifts/read-plan';
import { knownClients, knownMissions, knownPeople, knownSegments, knownSites } from './known';

const FILE_NAMES: Record<ImportKind | 'template', Record<Language, string>> = {
  people: { en: 'people', fr: 'personnel' },
  sites: { en: 'sites', fr: 'sites' },
  clients: { en: 'clients', fr: 'clients' },
  shifts: { en: 'shifts', fr: 'planning' },
  template: { en: 'template', fr: 'modele' },
};

const MAX_EXPORT_DAYS = 366;

function columnsOf(fields: Field[], language: Language): CsvColumn<Cells>[] {
  return fields.map((field): CsvColumn<Cells> => {
    const title = FIELD_TITLES[field][language];
    const read = (cells: Cells): string | undefined => cells[field];
    return FIGURE_FIELDS.includes(field) ? { title, figure: read } : { title, text: read };
  });
}

function toDownload(
  ctx: Context,
  {
    kind,
    language,
    suffix,
    fields = EXPORTED_FIELDS[kind],
  }: { kind: ImportKind; language: Language; suffix?: string; fields?: Field[] },
  batches: (ctx: Context) => AsyncIterable<Cells[]> | Iterable<Cells[]>,
): Download {
  return {
    name: `${FILE_NAMES[kind][language]}-${suffix ?? dateIn(ctx.now, ctx.company.timeZone)}.csv`,
    type: CSV_TYPE,
    body: streamed(ctx, (db) =>
      csvFile(columnsOf(fields, language), batches({ ...ctx, db }), language),
    ),
  };
}

const LISTS = {
  async people(ctx: Context, language: Language): Promise<Cells[]> {
    const records = byId([...(await knownClients(ctx)), ...(await knownSites(ctx))]);
    return (await knownPeople(ctx)).map((person) => personCells(person, { language, records }));
  },
  async sites(ctx: Context, language: Language): Promise<Cells[]> {
    const records = byId([...(await knownClients(ctx)), ...(await knownSegments(ctx))]);
    return (await knownSites(ctx)).map((site) => siteCells(site, { language, records }));
  },
  async clients(ctx: Context, language: Language): Promise<Cells[]> {
    return (await knownClients(ctx)).map((client) =>
      clientCells(client, { language, records: new Map() }),
    );
  },
};

export async function exportList(
  ctx: Context,
  kind: keyof typeof LISTS,
  language = ctx.actor.language,
): Promise<Download> {
  const rows = await LISTS[kind](ctx, language);
  return toDownload(ctx, { kind, language }, () => inBatches(rows));
}

/** The same exports, for the company's archive. */
export function importableLists(ctx: Context): ZipEntry[] {
  const { language } = ctx.actor;
  return (['clients', 'sites', 'people'] as const).map((kind) => ({
    name: `${FILE_NAMES[kind][language]}.csv`,
    async *read() {
      const rows = await LISTS[kind](ctx, language);
      yield* csvFile(columnsOf(EXPORTED_FIELDS[kind], language), inBatches(rows), language);
    },
  }));
}

export function exportShifts(
  outer: Context,
  {
    from,
    to,
    siteId,
    language = outer.actor.language,
  }: DateRange & { siteId?: string; language?: Language },
): Download {
  if (to < from) throw new ApiError('end_before_start', { field: 'to' });
  if (daysBetween(from, to) >= MAX_EXPORT_DAYS)
    throw new ApiError('range_too_long', { field: 'to' });

  return toDownload(
    outer,
    { kind: 'shifts', language, suffix: `${from}-${to}` },
    async function* (ctx) {
      const records = byId(
        (await Promise.all([knownPeople(ctx), knownSites(ctx), knownMissions(ctx)])).flat(),
      );
      // A week at a time keeps a large agency's year out of memory.
      for (let first = from; first <= to; first = addDays(first, 7)) {
        const last = addDays(first, Math.min(6, daysBetween(first, to)));
        const shifts = await readPlannedShifts(ctx, { from: first, to: last }, siteId);
        const rows = await mapInBatches(shifts, (shift) =>
          shiftCells(shift, { language, records }),
        );
        yield* inBatches(rows);
      }
    },
  );
}

/** The usual columns, and one row to type over. */
export function exportTemplate(
  ctx: Context,
  kind: ImportKind,
  language = ctx.actor.language,
): Download {
  const site = { en: 'North Depot', fr: 'Dépôt Nord' }[language];
  const name = 'Camille Martin';
  const date = addDays(dateIn(ctx.now, ctx.company.timeZone), 1);
  const examples: Record<ImportKind, Cells> = {
    people: {
      name,
      email: 'camille@example.com',
      role: WORDS.employee[language],
      phone: '',
      hourlyCost: '18.50',
      payrollNumber: 'A017',
      contractMin: '35',
    },
    sites: {
      name: site,
      address: '12 quai Perrache, 69002 Lyon',
      clientId: '',
      lat: '',
      lng: '',
      radiusM: '150',
    },
    clients: { name: 'Hôtel Bellerive', billRate: '32.00' },
    shifts: {
      name,
      date,
      start: '09:00',
      end: '17:00',
      breakMin: '60',
      siteId: site,
      missionId: '',
      note: '',
    },
  };
  const fields = EXPORTED_FIELDS[kind].filter((field) => field in examples[kind]);
  return toDownload(ctx, { kind, language, fields, suffix: FILE_NAMES.template[language] }, () => [
    [examples[kind]],
  ]);
}
