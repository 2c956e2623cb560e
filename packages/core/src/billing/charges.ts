import type { Work } from '../labour/work';
import { getOrAdd, groupBy } from '../lists';
import type { Money } from '../money/amounts';
import type { LocalDate } from '../time/dates';
import { surchargesOn, type Calendar, type Share, type Surcharges } from './surcharges';

interface Placement {
  userId: string;
  siteId: string;
  missionId: string | null;
  workDate: LocalDate;
}

/** A validated entry at one of the client's sites. */
export interface Billable extends Work, Placement {
  billRate: Money | null;
}

/** Some of an entry's minutes at one price. Negative minutes take back what was billed. */
export interface Charge extends Placement, Share {
  entryId: string;
  billRate: Money;
}

export interface BilledCharge extends Charge {
  /** The client's terms when its statement was issued. */
  surcharges: Surcharges;
}

interface Account {
  /** The entries to bring up to date. One that is not among `validated` is due nothing. */
  entryIds: ReadonlySet<string>;
  /** Those entries, and the earlier ones of their weeks. */
  validated: readonly Billable[];
  /** What statements in force hold for those entries, oldest first. */
  billed: readonly BilledCharge[];
  surcharges: Surcharges;
  calendar: Calendar;
}

function mergeCharges(charges: Charge[]): Charge[] {
  const net = new Map<string, Charge>();
  for (const charge of charges) {
    const { entryId, userId, siteId, missionId, workDate, kind, percent, billRate } = charge;
    const what = { entryId, userId, siteId, missionId, workDate, kind, percent, billRate };
    getOrAdd(net, Object.values(what).join(), () => ({ ...what, minutes: 0 })).minutes +=
      charge.minutes;
  }
  return [...net.values()];
}

/**
 * What a client's next statement holds: what is due now, less what is already billed. New hours,
 * late hours, corrections and the effects of voiding all come out of that one subtraction, which is
 * why no minute is billed twice. An entry keeps the rate and the surcharges it was first billed at.
 */
export function outstandingCharges({
  entryIds,
  validated,
  billed,
  surcharges,
  calendar,
}: Account): { charges: Charge[]; unpricedMin: number } {
  const billedByEntry = groupBy(billed, ({ entryId }) => entryId);
  const dueFirstTime: Charge[] = [];
  const dueAgain: Charge[] = [];
  let unpricedMin = 0;

  for (const work of groupBy(validated, ({ userId }) => userId).values()) {
    const sharesByTerms = new Map<Surcharges, Map<string, Share[]>>();
    for (const entry of work.filter(({ id }) => entryIds.has(id))) {
      const { id: entryId, userId, siteId, missionId, workDate, workedMin } = entry;
      const earlier = billedByEntry.get(entryId) ?? [];
      const sameJob = earlier.find(
        (charge) => charge.missionId === missionId && charge.workDate === workDate,
      );
      const { billRate } = sameJob ?? entry;
      if (billRate === null) {
        unpricedMin += workedMin;
        continue;
      }
      const terms = earlier[0]?.surcharges ?? surcharges;
      const extras = getOrAdd(sharesByTerms, terms, () => surchargesOn(work, terms, calendar));
      const shares: Share[] = [
        { kind: 'hours', percent: 100, minutes: workedMin },
        ...(extras.get(entryId) ?? []),
      ];
      const due = earlier.length > 0 ? dueAgain : dueFirstTime;
      for (const { kind, percent, minutes } of shares) {
        due.push({
          entryId,
          userId,
          siteId,
          missionId,
          workDate,
          billRate,
          kind,
          percent,
          minutes,
        });
      }
    }
  }
  const takenBack = billed.map((charge) => ({ ...charge, minutes: -charge.minutes }));
  const charges = [...dueFirstTime, ...mergeCharges([...dueAgain, ...takenBack])];
  return { charges: charges.filter(({ minutes }) => minutes !== 0), unpricedMin };
}
