import type { LocalDate } from '@timesheet/core/time/dates';
import type { Instant } from '@timesheet/core/time/instants';
import { sql, type RawBuilder } from 'kysely';

/**
 * Whether a shift has started and no punch has come. A punch at the right site counts even when it
 * is not linked to the shift. `since` is a date before any shift asked about.
 */
export function shiftIsUnpunched(now: Instant, since: LocalDate): RawBuilder<boolean> {
  return sql`(start_at <= ${now} AND NOT EXISTS (
    SELECT FROM time_entries AS entry
    WHERE entry.user_id = shifts.user_id AND entry.work_date >= ${since}
      AND (entry.shift_id = shifts.id OR (
        entry.site_id = shifts.site_id
        AND entry.clock_in BETWEEN start_at - interval '12 hours' AND end_at
        AND coalesce(entry.clock_out, 'infinity') > start_at))))`;
}
