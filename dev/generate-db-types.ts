import { fileURLToPath } from 'node:url';
import { openDatabase } from '@timesheet/server/db/database';
import { Kysely, PostgresDialect as KyselyPostgresDialect } from 'kysely';
import { generate, PostgresDialect } from 'kysely-codegen';
import {
  databaseName,
  databaseUrl,
  dropDatabase,
  ensureDatabase,
  runSql,
  withDatabaseName,
} from './database';

/** Columns whose type PostgreSQL cannot tell. A `CHECK (column IN (...))` needs no line here. */
const COLUMN_TYPES: Record<string, string> = {
  'availabilities.limits': 'DayLimit[]',
  'billing_terms.surcharges': 'Surcharges',
  'events.change': 'Change',
  'notices.content': 'NoticeContent',
  'shifts.pending_values': 'DatedValues',
  'pay_corrections.category': 'PayCategory',
  'pay_periods.rulebook': 'Rulebook',
  'pay_periods.totals': 'PeriodTotals',
  'pay_sheets.figures': 'PayFigures',
  'pay_sheets.labour_terms': 'PersonalTerms',
  'pay_sheets.lines': 'PayLine[]',
  'pay_sheets.rules': 'RuleSetName',
  'pay_sheets.validators': 'Record<string, string>',
  'payroll_software.settings': 'PresetSettings',
  'rule_sets.rules': 'RuleSet',
  'statements.surcharges': 'Surcharges',
  'time_entries.breaks': 'Break[]',
  'time_entries.confirmed_break_min': 'Revised<number>',
  'time_entries.flags': 'EntryFlag[]',
  'time_entries.in_position': 'Position',
  'time_entries.note': 'Revised<string>',
  'time_entries.out_position': 'Position',
  'time_entries.plan': 'Plan',
  'time_entries.proposal': 'Proposal',
  'users.labour_terms': 'PersonalTerms',
};

const IMPORTS: Record<string, string> = {
  Break: '@timesheet/core/entries/punch',
  Change: '@timesheet/core/api/changes',
  DatedValues: '@timesheet/core/api/plan',
  DayLimit: '@timesheet/core/api/availability',
  EntryFlag: '@timesheet/core/entries/flags',
  NoticeContent: '@timesheet/core/api/notices',
  PayCategory: '@timesheet/core/labour/categories',
  PayFigures: '@timesheet/core/payroll/pay-sheet',
  PayLine: '@timesheet/core/payroll/pay-sheet',
  PeriodTotals: '@timesheet/core/api/pay-periods',
  PersonalTerms: '@timesheet/core/labour/work',
  Plan: '@timesheet/core/entries/worked-time',
  Position: '@timesheet/core/sites/distance',
  Proposal: '@timesheet/core/api/entry-events',
  PresetSettings: '@timesheet/core/api/pay-exports',
  Revised: '@timesheet/core/entries/punch',
  Rulebook: '@timesheet/core/labour/rulebook',
  RuleSet: '@timesheet/core/labour/rule-set',
  Surcharges: '@timesheet/core/billing/surcharges',
  RuleSetName: '@timesheet/core/labour/rule-set-names',
};

interface Column {
  path: string;
  nullable: boolean;
  generated: boolean;
  choices: string | null;
}

async function columnOverrides(url: string): Promise<Record<string, string>> {
  const columns = await runSql<Column>(
    url,
    `SELECT attrelid::regclass || '.' || attname AS path, NOT attnotnull AS nullable, atthasdef AS generated,
       (SELECT min(pg_get_constraintdef(oid)) FROM pg_constraint
        WHERE conrelid = attrelid AND conkey = ARRAY[attnum]
          AND pg_get_constraintdef(oid) LIKE '%= ANY (ARRAY[''%') AS choices
     FROM pg_attribute`,
  );
  const overrides: Record<string, string> = {};
  for (const { path, nullable, generated, choices } of columns) {
    const base = COLUMN_TYPES[path] ?? choices?.match(/'[^']*'/g)?.join(' | ');
    if (!base) continue;
    const type = nullable ? `${base} | null` : base;
    overrides[path] = generated ? `Generated<${type}>` : type;
  }
  return overrides;
}

const url = withDatabaseName(databaseUrl(), `${databaseName(databaseUrl())}_types`);
await dropDatabase(url);
await ensureDatabase(url);
const database = await openDatabase(url);
const columns = await columnOverrides(url);
// Not the server's `Db`: the introspection queries expect snake_case rows.
const db = new Kysely({ dialect: new KyselyPostgresDialect({ pool: database.systemPool }) });
await generate({
  db,
  dialect: new PostgresDialect(),
  outFile: fileURLToPath(new URL('../apps/server/src/db/schema.generated.ts', import.meta.url)),
  includePattern: 'public.*',
  camelCase: true,
  typeMapping: { date: 'string', timestamptz: 'string', numeric: 'string', int8: 'number' },
  customImports: IMPORTS,
  overrides: { columns },
});
await database.close();
await dropDatabase(url);
