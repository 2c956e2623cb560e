import type { PersonalTerms } from '@timesheet/core/labour/work';
import type { PayLine, PaySheet, PaySummary } from '@timesheet/core/payroll/pay-sheet';
import type { DateRange } from '@timesheet/core/time/dates';
import { sql, type SelectQueryBuilder } from 'kysely';
import { isAnyOf, jsonb } from '../../db/expressions';
import type { DB } from '../../db/schema.generated';
import type { Db } from '../../db/transaction';

type Frozen<Row> = SelectQueryBuilder<DB, 'paySheets', Row & { sortName: string }>;

export function selectSummaries(db: Db, periodId: string): Frozen<PaySummary> {
  return db
    .selectFrom('paySheets')
    .select([
      'userId',
      'name',
      'sortName',
      'payrollNumber',
      'rules',
      'figures',
      'hourlyCosts',
      'adjustments',
    ])
    .select([sql.lit(0).as('toValidate'), sql.lit(0).as('toResolve')])
    .where('periodId', '=', periodId);
}

export function selectSheets(db: Db, periodId: string): Frozen<PaySheet> {
  return selectSummaries(db, periodId).select(['lines', 'validators']);
}

/** The lines that locked periods hold for these people on these dates. */
export async function readFrozenLines(
  db: Db,
  userIds: string[],
  range: DateRange,
): Promise<PayLine[]> {
  const within = sql<
    PayLine[]
  >`jsonb_path_query_array(lines, '$[*] ? (@.date >= $from && @.date <= $to)', ${jsonb(range)})`;
  const sheets = await db
    .selectFrom('paySheets')
    .select(within.as('lines'))
    .where(isAnyOf('userId', userIds))
    .where('lastDate', '>=', range.from)
    .where('firstDate', '<=', range.to)
    .execute();
  return sheets.flatMap(({ lines }) => lines);
}

/** Each sheet has at least one line, and its lines are in date order. */
export async function freezeSheets(
  db: Db,
  periodId: string,
  sheets: (PaySheet & { labourTerms?: PersonalTerms | null })[],
): Promise<void> {
  await sql`
    INSERT INTO pay_sheets (period_id, first_date, last_date, user_id, name, payroll_number, rules,
      labour_terms, figures, hourly_costs, adjustments, validators, lines)
    SELECT ${periodId}::uuid, (lines -> 0 ->> 'date')::date, (lines -> -1 ->> 'date')::date, *
    FROM jsonb_to_recordset(${jsonb(sheets)}) AS ("userId" uuid, name text, "payrollNumber" text, rules text,
      "labourTerms" jsonb, figures jsonb, "hourlyCosts" text[], adjustments integer, validators jsonb, lines jsonb)`.execute(
    db,
  );
}

/** The one change that a frozen sheet allows. It takes a system connection. */
export async function anonymiseInPayroll(
  db: Db,
  { companyId, id, name }: { companyId: string; id: string; name: string },
): Promise<void> {
  const sheets = db.updateTable('paySheets').where('companyId', '=', companyId);
  const withoutReasons = sql<PayLine[]>`(
    SELECT jsonb_agg(jsonb_set(line, '{correction,reason}', '""', false) ORDER BY place)
    FROM jsonb_array_elements(lines) WITH ORDINALITY AS items (line, place))`;
  await sheets
    .set({ name, payrollNumber: null, lines: withoutReasons })
    .where('userId', '=', id)
    .execute();
  await sheets
    .set({ validators: sql`validators || ${jsonb({ [id]: name })}` })
    .where(sql<boolean>`validators ? ${id}`)
    .execute();
  await db
    .updateTable('payCorrections')
    .set({ reason: '' })
    .where('companyId', '=', companyId)
    .where('userId', '=', id)
    .execute();
}
