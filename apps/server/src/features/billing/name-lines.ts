import type { StatementLine } from '@timesheet/core/api/statements';
import type { Line } from '@timesheet/core/billing/lines';
import { CHARGE_KINDS } from '@timesheet/core/billing/surcharges';
import { unique } from '@timesheet/core/lists';
import { sql } from 'kysely';
import { isAnyOf } from '../../db/expressions';
import type { Db } from '../../db/transaction';

/** Gives lines today's names, and the order in which they are printed: by person, adjustments last. */
export async function nameLines(db: Db, lines: Line[]): Promise<(Line & StatementLine)[]> {
  const isNamed = isAnyOf(
    'id',
    unique(lines.flatMap(({ userId, siteId, missionId }) => [userId, siteId, missionId ?? siteId])),
  );
  const { rows } = await sql<{ id: string; name: string }>`
    SELECT id, name, sort_name FROM users WHERE ${isNamed}
    UNION ALL SELECT id, name, sort_name FROM sites WHERE ${isNamed}
    UNION ALL SELECT id, title, sort_name FROM missions WHERE ${isNamed}
    ORDER BY sort_name, id`.execute(db);
  const known = new Map<string | null, { name: string; rank: number }>(
    rows.map(({ id, name }, rank) => [id, { name, rank }]),
  );
  const rankOf = (id: string | null): number => known.get(id)?.rank ?? -1;

  return lines
    .map((line) => ({
      ...line,
      personName: known.get(line.userId)?.name ?? '',
      siteName: known.get(line.siteId)?.name ?? '',
      missionTitle: known.get(line.missionId)?.name ?? null,
    }))
    .sort(
      (a, b) =>
        Number(a.adjustment) - Number(b.adjustment) ||
        rankOf(a.userId) - rankOf(b.userId) ||
        rankOf(a.siteId) - rankOf(b.siteId) ||
        rankOf(a.missionId) - rankOf(b.missionId) ||
        CHARGE_KINDS.indexOf(a.kind) - CHARGE_KINDS.indexOf(b.kind) ||
        Number(a.rate) - Number(b.rate) ||
        b.minutes - a.minutes,
    );
}
