import { absenceRoutes, type Absence } from '@timesheet/core/api/absences';
import { CLOCK_WINDOW_DAYS, clockRoutes } from '@timesheet/core/api/clock';
import { shiftRoutes, type Shift } from '@timesheet/core/api/shifts';
import { staffingRoutes, type Offer } from '@timesheet/core/api/staffing';
import { covers, widen, type DateRange } from '@timesheet/core/time/dates';
import { overlaps, toInstant } from '@timesheet/core/time/instants';
import { useApiList, useApiQuery } from '../../api/queries';
import { useSession } from '../../session/session';

export interface MyShift extends Shift {
  /** The shifts of those who are at the same site at the same time. */
  colleagues: Shift[];
  offer: Offer | undefined;
}

interface MyWeek {
  data: MyShift[] | undefined;
  absences: Absence[];
  /** Whether the shifts are the server's answer of this moment, rather than an older copy. */
  isFresh: boolean;
  error: unknown;
  isPaused: boolean;
  refetch: () => unknown;
}

export function useMyWeek(week: DateRange): MyWeek {
  const userId = useSession().user.id;
  const query = { ...week, status: 'published' } as const;
  const own = useApiList(shiftRoutes.list, { query: { ...query, userId } });
  const team = useApiList(shiftRoutes.list, { query }, { persist: false }).data ?? [];
  const offers = useApiQuery(staffingRoutes.offers).data?.items ?? [];
  const absences =
    useApiList(absenceRoutes.list, { query: { userId, from: week.from, status: 'approved' } })
      .data ?? [];

  // With no signal, a week that was never opened still shows, from what the clock keeps on the device.
  const kept = useApiQuery(clockRoutes.plan);
  const keptOn = toInstant(kept.dataUpdatedAt).slice(0, 10);
  const keptDates = widen({ from: keptOn, to: keptOn }, CLOCK_WINDOW_DAYS - 1);
  const isKeptNewer =
    kept.dataUpdatedAt > own.dataUpdatedAt &&
    covers(keptDates, week.from) &&
    covers(keptDates, week.to);
  const shifts = isKeptNewer
    ? kept.data?.shifts.filter(({ workDate }) => covers(week, workDate))
    : own.data;

  return {
    data: shifts?.map((shift) => ({
      ...shift,
      colleagues: team.filter(
        (other) =>
          other.userId &&
          other.userId !== userId &&
          other.siteId === shift.siteId &&
          overlaps(other, shift),
      ),
      offer: offers.find((offer) => offer.shift.id === shift.id),
    })),
    absences,
    isFresh: own.isSuccess && own.fetchStatus === 'idle',
    error: own.error,
    isPaused: own.isPaused,
    refetch: own.refetch,
  };
}
