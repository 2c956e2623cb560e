import type { EntrySummary } from '@timesheet/core/api/entries';

type Group = EntrySummary['groups'][number];
export type Tally = Pick<Group, 'count' | 'workedMin'>;

/** Adds up the groups of a summary that match. */
export function tally(
  summary: EntrySummary | undefined,
  { status, flagged }: Partial<Pick<Group, 'status' | 'flagged'>> = {},
): Tally {
  const total = { count: 0, workedMin: 0 };
  for (const group of summary?.groups ?? []) {
    if (group.status !== (status ?? group.status) || group.flagged !== (flagged ?? group.flagged))
      continue;
    total.count += group.count;
    total.workedMin += group.workedMin;
  }
  return total;
}
