import { ApiError } from '../api/error';
import { minutesBetween, type Instant } from '../time/instants';

/** Times that a person types must make sense, unlike a punch, which is kept whatever it says. */
export function assertTypedTimes(
  clockIn: Instant,
  clockOut: Instant | null,
  breakMin: number | null,
): void {
  if (clockOut === null) return;
  if (clockOut < clockIn) throw new ApiError('end_before_start', { field: 'clockOut' });
  if ((breakMin ?? 0) > minutesBetween(clockIn, clockOut)) {
    throw new ApiError('break_exceeds_entry', { field: 'breakMin' });
  }
}
