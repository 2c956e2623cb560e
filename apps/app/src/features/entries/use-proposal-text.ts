import type { Proposal } from '@timesheet/core/api/entry-events';
import { workedTime } from '@timesheet/core/entries/worked-time';
import { useFormat } from '../../i18n/format';
import { useEntriesText } from './text';

export function useProposalText(): (proposal: Proposal, zone: string) => string {
  const t = useEntriesText();
  const format = useFormat();
  return ({ clockIn, clockOut, breakMin }, zone) =>
    t('proposed', {
      times: format.timeRange(clockIn, clockOut, zone),
      break: format.minutes(breakMin),
      hours: format.hours(workedTime({ clockIn, clockOut, correctedBreakMin: breakMin }).workedMin),
    });
}
