import type { Board } from '@timesheet/core/api/board';
import { countPay } from '@timesheet/core/labour/count-pay';
import { countedDates } from '@timesheet/core/shifts/absences';
import { concernsOfPlan } from '@timesheet/core/shifts/concerns';
import { hourlyCostOf } from '@timesheet/core/shifts/costs';
import type { Instant } from '@timesheet/core/time/instants';
import type { Member } from '../staffing/roster';

type Review = Pick<Board, 'concerns' | 'premiums'>;

/** Runs each person's whole plan through the rules, and reports on the shifts that are shown. */
export function reviewPlan(members: Member[], shownIds: Set<string>, now: Instant): Review {
  const review: Review = { concerns: {}, premiums: {} };
  for (const member of members) {
    if (!member.jobs.some(({ id }) => shownIds.has(id))) continue;
    for (const [id, concerns] of concernsOfPlan(member, now)) {
      if (shownIds.has(id) && concerns.length > 0) review.concerns[id] = concerns;
    }

    // Of the absences, only paid leave can count towards an overtime threshold.
    const paidLeave = member.absences
      .filter(({ kind, status }) => kind === 'paid_leave' && status === 'approved')
      .flatMap((leave) =>
        countedDates(leave).map((date) => ({
          date,
          category: 'paidLeave' as const,
          minutes: leave.dailyMin,
        })),
      );
    const work = member.jobs.map((job) => ({ rate: hourlyCostOf(member, job.workDate), ...job }));
    for (const [id, { premiumCost }] of countPay(work, member.terms, paidLeave)) {
      if (shownIds.has(id) && premiumCost && Number(premiumCost) > 0)
        review.premiums[id] = premiumCost;
    }
  }
  return review;
}
