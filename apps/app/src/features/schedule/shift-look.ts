import type { Shift } from '@timesheet/core/api/shifts';
import type { Format } from '@timesheet/core/format';
import type { Span } from '@timesheet/core/time/instants';
import { dateIn } from '@timesheet/core/time/zones';
import { hueOf, type Hue, type Theme } from '../../ui/theme';

export function shiftHue(
  theme: Theme,
  { missionId, siteId }: Pick<Shift, 'missionId' | 'siteId'>,
): Hue {
  return hueOf(theme, missionId ?? siteId);
}

/** "35 h" or "7.5 h", for where "35.00 h" would be more exact than useful. */
export function roundHours(format: Format, minutes: number): string {
  const decimals = minutes % 60 === 0 ? 0 : minutes % 30 === 15 ? 2 : 1;
  return `${format.number(minutes / 60, decimals)}\u00a0h`;
}

/** "Mon 18 Jan, 09:00–17:00" */
export function dayAndTimes(
  format: Format,
  { start, end, timeZone }: Span & { timeZone: string },
): string {
  return `${format.date(dateIn(start, timeZone))}, ${format.timeRange(start, end, timeZone)}`;
}
