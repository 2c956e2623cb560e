import { NewClient } from '@timesheet/core/api/clients';
import { ApiError } from '@timesheet/core/api/error';
import { ANSWERS, type Review, type ReviewRequest } from '@timesheet/core/api/imports';
import { parseInput } from '@timesheet/core/api/parse-input';
import { NewSite } from '@timesheet/core/api/sites';
import {
  IMPORTERS,
  MAX_IMPORT_COLUMNS,
  MAX_IMPORT_ROWS,
  tooLargeToImport,
  type ImportKind,
} from '@timesheet/core/imports/fields';
import { missingFields } from '@timesheet/core/imports/headings';
import { Reading } from '@timesheet/core/imports/reading';
import { describeColumns, describeDoubts } from '@timesheet/core/imports/review';
import { readRows } from '@timesheet/core/imports/rows';
import { chooseTable, type Sheet } from '@timesheet/core/imports/table';
import { unique } from '@timesheet/core/lists';
import { hasRole } from '@timesheet/core/roles';
import { dateIn } from '@timesheet/core/time/zones';
import { sql } from 'kysely';
import { takeTurn } from '../../db/locks';
import type { Context } from '../../http/context';
import { createClients } from '../clients/save-clients';
import { createSites } from '../sites/save-sites';
import { importClients, importPeople, importSites } from './import-lists';
import { importShifts } from './import-shifts';
import type { Importer } from './importer';

const IMPORT_BY_KIND: Record<ImportKind, Importer> = {
  people: importPeople,
  clients: importClients,
  sites: importSites,
  shifts: importShifts,
};

export function assertMayImport({ actor }: Context, kind: ImportKind): void {
  if (!hasRole(actor, IMPORTERS[kind])) throw new ApiError('forbidden');
}

const CREATORS = {
  site: (ctx: Context, names: string[]) =>
    createSites(
      ctx,
      names.map((name) => parseInput(NewSite, { name, address: '' })),
    ),
  client: (ctx: Context, names: string[]) =>
    createClients(
      ctx,
      names.map((name) => parseInput(NewClient, { name })),
    ),
};

/** Creates the sites and clients that answers ask for, and answers with their ids instead. */
async function createAskedFor(ctx: Context, { answers }: Reading): Promise<void> {
  for (const kind of ['site', 'client'] as const) {
    const asked = Object.entries(answers).flatMap(([id, answer]) =>
      id.split(':')[0] === kind && answer?.startsWith(ANSWERS.create)
        ? { id, name: answer.slice(ANSWERS.create.length) }
        : [],
    );
    if (asked.length === 0) continue;
    assertMayImport(ctx, `${kind}s`);
    const names = unique(asked.map(({ name }) => name));
    const ids = await CREATORS[kind](ctx, names);
    for (const { id, name } of asked) answers[id] = ids[names.indexOf(name)];
  }
}

/** A preview makes the real writes and takes them back, so it meets every rule that saving would. */
async function tentatively(ctx: Context, work: (ctx: Context) => Promise<Review>): Promise<Review> {
  const hints: Parameters<Context['announce']>[] = [];
  await sql`SAVEPOINT import`.execute(ctx.db);
  const review = await work({ ...ctx, announce: (...hint) => void hints.push(hint) });
  if (review.saved) for (const hint of hints) ctx.announce(...hint);
  else await sql`ROLLBACK TO SAVEPOINT import`.execute(ctx.db);
  return review;
}

export async function reviewImport(
  outer: Context,
  sheets: Sheet[],
  { kind, answers, confirm, language = outer.actor.language }: Omit<ReviewRequest, 'source'>,
): Promise<Review> {
  const today = dateIn(outer.now, outer.company.timeZone);
  const reading = new Reading({ ...answers });
  const table = chooseTable(kind, sheets, reading, today);
  const sheetIsKnown = reading.isSound;
  const missing = missingFields(kind, table.fields, table.dayColumns.length > 0);
  const { rows, skippedRows } = readRows(kind, table, reading);
  if (rows.length > MAX_IMPORT_ROWS || table.headings.length > MAX_IMPORT_COLUMNS)
    throw tooLargeToImport();
  if (rows.length === 0 && reading.questions.length === 0) throw new ApiError('import_empty');

  const columns = describeColumns(
    table,
    rows.map(({ number }) => number),
  );
  const layout = { columns, skippedRows, missingFields: missing };
  if (!sheetIsKnown || missing.length > 0) {
    const nothing = { created: 0, updated: 0, unchanged: 0, preview: [], saved: false };
    return { ...layout, ...nothing, ...describeDoubts(reading) };
  }

  // The same file sent twice at once must find its own rows the second time.
  await takeTurn(outer.db, 'import');
  return tentatively(outer, async (ctx) => {
    await createAskedFor(ctx, reading);
    const outcome = await IMPORT_BY_KIND[kind](ctx, {
      table,
      rows,
      reading,
      language,
      today,
      confirm,
    });
    return { ...layout, ...outcome, ...describeDoubts(reading), saved: confirm && reading.isSound };
  });
}
