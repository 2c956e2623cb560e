import type { Money } from '@timesheet/core/money/amounts';
import { sql, type Expression, type RawBuilder } from 'kysely';

/** A value, or a column of the surrounding query given as `sql.ref('table.column')`. */
type Operand = string | null | Expression<unknown>;

const inForceOn = (date: Operand): RawBuilder<boolean> =>
  sql`(rates.effective_from IS NULL OR rates.effective_from <= ${date})`;

/** Null when the rate is missing. */
export function hourlyCostOn(date: Operand, userId: Operand): RawBuilder<Money | null> {
  return sql`(
    SELECT amount FROM rates
    WHERE rates.kind = 'cost' AND rates.user_id = ${userId} AND ${inForceOn(date)}
    ORDER BY rates.effective_from DESC NULLS LAST LIMIT 1)`;
}

/** A placed person's own rate comes before the mission's, and that before the client's. */
export function billRateOn(
  date: Operand,
  {
    clientId,
    missionId = null,
    userId = null,
  }: { clientId: Operand; missionId?: Operand; userId?: Operand },
): RawBuilder<Money | null> {
  return sql`(
    SELECT amount FROM rates
    WHERE rates.kind = 'bill' AND rates.client_id = ${clientId} AND ${inForceOn(date)}
      AND (rates.user_id IS NULL OR rates.user_id = ${userId})
      AND (rates.mission_id IS NULL OR rates.mission_id = ${missionId})
    ORDER BY rates.user_id, rates.mission_id, rates.effective_from DESC NULLS LAST LIMIT 1)`;
}
