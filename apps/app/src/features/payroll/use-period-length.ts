import { frequencyOf, type PeriodDates } from '@timesheet/core/payroll/periods';
import { addDays, daysBetween, isoWeekOf } from '@timesheet/core/time/dates';
import { usePayrollText } from './text';

/** "Week 53" or "31 days". A week takes the number of its middle day, whichever day it starts on. */
export function usePeriodLength(): (period: PeriodDates) => string {
  const t = usePayrollText();
  return (period) =>
    frequencyOf([period]) === 'weekly'
      ? t('week', { week: isoWeekOf(addDays(period.start, 3)).week })
      : t('days', { count: daysBetween(period.start, period.end) + 1 });
}
