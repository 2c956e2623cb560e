import type { Language } from '@timesheet/core/languages';
import { dateIn } from '@timesheet/core/time/zones';
import { sql, type RawBuilder } from 'kysely';
import { readInBatches } from '../../db/cursor';
import { recordEvents } from '../../db/events';
import type { Db } from '../../db/transaction';
import { csvFile, type CsvColumn } from '../../files/csv';
import { ZIP_TYPE, zipFile, type ZipEntry } from '../../files/zip';
import type { Context } from '../../http/context';
import { streamed, type Download } from '../../http/download';
import { importableLists } from '../imports/export-lists';
import { EXTENSIONS } from '../messages/read-messages';
import { companyTables } from './catalogue';
import { readableMessages, SECRET_COLUMN, TABLE_POLICIES } from './tables';

type Cells = (string | null)[];

const READ_ME: Record<Language, string> = {
  en: `Each file in tables/ is UTF-8 CSV. A column ending in _id holds the id of a row in another file.
Times are in UTC and durations in minutes. Lists and details are JSON.
Text that a spreadsheet would run as a formula has an apostrophe before it.
Passwords, codes and other people's conversations are left out.
`,
  fr: `Chaque fichier de tables/ est un CSV en UTF-8. Une colonne en _id renvoie à une ligne d'un autre fichier.
Les heures sont en UTC et les durées en minutes. Les listes et les détails sont en JSON.
Un texte qu'un tableur prendrait pour une formule est précédé d'une apostrophe.
Les mots de passe, les codes et les conversations des autres n'y figurent pas.
`,
};

async function* readRows(
  db: Db,
  table: string,
  columns: string[],
  which: RawBuilder<boolean>,
): AsyncGenerator<Cells[]> {
  const cells = columns.map((column) => sql`to_json(${sql.ref(column)}) #>> '{}'`);
  const query = db
    .selectFrom(sql.table(table).as(table))
    .select(sql<Cells>`to_json(ARRAY[${sql.join(cells)}])`.as('cells'))
    .where(which);
  for await (const rows of readInBatches(db, query)) yield rows.map((row) => row.cells);
}

/** The rows and columns of a table that an archive holds. */
type Selector = (
  table: string,
  columns: string[],
) => { rows: RawBuilder<boolean>; columns: string[] } | undefined;

async function tableEntries(db: Db, select: Selector): Promise<ZipEntry[]> {
  return (await companyTables(db)).flatMap(({ name, columns: all, figures }) => {
    const chosen = select(name, all);
    if (!chosen) return [];
    const names = chosen.columns.filter((column) => !SECRET_COLUMN.test(column));
    const columns = names.map((title, index): CsvColumn<Cells> =>
      figures.includes(title)
        ? { title, figure: (cells) => cells[index] }
        : { title, text: (cells) => cells[index] },
    );
    return {
      name: `tables/${name}.csv`,
      read: () => csvFile(columns, readRows(db, name, names, chosen.rows)),
    };
  });
}

async function attachmentEntries({ db, actor }: Context): Promise<ZipEntry[]> {
  const messages = db.selectFrom('messages').where(readableMessages(actor.id));
  const files = await messages
    .select(['id', 'attachmentType'])
    .where('attachmentType', 'is not', null)
    .execute();
  return files.map(({ id, attachmentType }) => ({
    name: `attachments/${id}${attachmentType ? EXTENSIONS[attachmentType] : ''}`,
    async *read() {
      const { attachment } = await messages
        .select('attachment')
        .where('id', '=', id)
        .executeTakeFirstOrThrow();
      if (attachment) yield attachment;
    },
  }));
}

function archive(
  outer: Context,
  title: string,
  entriesOf: (ctx: Context) => Promise<ZipEntry[]>,
): Download {
  return {
    name: `${title}-${dateIn(outer.now, outer.company.timeZone)}.zip`,
    type: ZIP_TYPE,
    body: streamed(outer, async function* (db) {
      const ctx = { ...outer, db };
      const readMe = { name: 'README.txt', read: () => [READ_ME[ctx.actor.language]] };
      yield* zipFile([readMe, ...(await entriesOf(ctx)), ...(await attachmentEntries(ctx))]);
    }),
  };
}

export async function companyArchive(outer: Context): Promise<Download> {
  await recordEvents(outer, [{ change: { type: 'company.exported' } }]);
  return archive(outer, 'company-data', async (ctx) => [
    ...importableLists(ctx).map((list) => ({ ...list, name: `lists/${list.name}` })),
    ...(await tableEntries(ctx.db, (table, columns) => {
      const policy = TABLE_POLICIES[table];
      if (!policy || policy.secret || policy.derived) return undefined;
      return { columns, rows: policy.companyRows?.(ctx.actor.id) ?? sql`true` };
    })),
  ]);
}

export function ownArchive(outer: Context): Download {
  return archive(outer, 'my-data', ({ db, actor }) =>
    tableEntries(db, (table) => {
      const own = TABLE_POLICIES[table]?.own;
      return own && { columns: own.columns.split(/\s+/), rows: own.rows(actor.id) };
    }),
  );
}
