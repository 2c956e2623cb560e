import { clockRoutes } from '@timesheet/core/api/clock';
import { CLOCK_OUT_REMINDER_MIN, plannedEnd } from '@timesheet/core/clock/shifts';
import { addMinutes } from '@timesheet/core/time/instants';
import { useApiQuery } from '../../api/queries';
import { useFormat } from '../../i18n/format';
import type { Reminder } from '../../platform/notifications';
import { useClockText } from './text';
import { useMyEntries } from './use-my-entries';

const SHOWN_FOR_MIN = 8 * 60;

/** One for an entry that is still open after its shift. Clocking out withdraws it. */
export function useClockOutReminders(): Reminder[] {
  const t = useClockText();
  const format = useFormat();
  const open = useMyEntries().entries.filter(({ local }) => local.clockOut === null);
  const plan = useApiQuery(clockRoutes.plan, undefined, { enabled: open.length > 0 });

  return open.flatMap((entry) => {
    const end = plannedEnd(entry, plan.data?.shifts);
    if (!end) return [];
    return {
      id: `clock-out ${entry.id} ${end}`,
      at: addMinutes(end, CLOCK_OUT_REMINDER_MIN),
      until: addMinutes(end, SHOWN_FOR_MIN),
      title: t('reminder'),
      body: t('reminderBody', { time: format.time(end, entry.timeZone) }),
      path: '/app',
    };
  });
}
