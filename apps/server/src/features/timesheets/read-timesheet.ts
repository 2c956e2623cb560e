import { notFound } from '@timesheet/core/api/error';
import type { Timesheet } from '@timesheet/core/api/timesheets';
import {
  categoriesIn,
  inPayOrder,
  isOvertime,
  overtimeCategoriesOf,
  paidAbsenceMinutes,
} from '@timesheet/core/labour/categories';
import { payCounter } from '@timesheet/core/payroll/pay-lines';
import type { PaySheet } from '@timesheet/core/payroll/pay-sheet';
import { hasRole, OFFICE } from '@timesheet/core/roles';
import { covers, type DateRange } from '@timesheet/core/time/dates';
import type { Actor, Context } from '../../http/context';
import { readWarnings } from '../labour/read-warnings';
import {
  isCounted,
  WORKER_COLUMNS,
  workReader,
  type PersonWork,
  type WorkedEntry,
} from '../labour/read-work';
import { sheetWriter } from '../payroll/write-sheet';
import { hasSite, personScope } from '../sites/scope';

const maySee = (actor: Actor, { userId, siteId }: WorkedEntry): boolean =>
  userId === actor.id || hasSite(actor, siteId);

/** A manager gets the hours at their own sites, counted among all of the person's hours. */
export async function sheetForDates(
  ctx: Context,
  userId: string,
  range: DateRange,
): Promise<{ sheet: PaySheet; work: PersonWork }> {
  const { db, actor } = ctx;
  const isOwn = userId === actor.id;
  if (!isOwn && !hasRole(actor, OFFICE)) notFound();
  const people = await db
    .selectFrom('users')
    .select(WORKER_COLUMNS)
    .where('id', '=', userId)
    .$if(!isOwn, (query) => query.where(personScope(actor, 'users.id')))
    .execute();
  const reader = await workReader(ctx);
  const [work = notFound()] = await reader.read(people, range);

  const counted = work.entries.filter(isCounted);
  const payOf = payCounter(counted, work.absences, work.termsOn);
  const writer = await sheetWriter(db, reader.rulebook, [work], range);
  const lines = counted
    .filter((entry) => covers(range, entry.workDate) && maySee(actor, entry))
    .map((entry) => writer.entryLine('entry', entry, payOf(entry)));
  return { sheet: writer.sheet(work, lines), work };
}

export async function getTimesheet(
  ctx: Context,
  userId: string,
  range: DateRange,
): Promise<Timesheet> {
  const { actor } = ctx;
  const { sheet, work } = await sheetForDates(ctx, userId, range);
  const { minutes, workedMin, cost, premiumCost, missingRate } = sheet.figures;
  const rates = inPayOrder([
    'regular',
    ...overtimeCategoriesOf(work.termsOn(range.to).rules),
    ...categoriesIn(minutes).filter(isOvertime),
  ]);
  const visible = work.entries.filter((entry) => maySee(actor, entry));
  const visibleIds = new Set(visible.map(({ id }) => id));
  const seesMoney = hasRole(actor, OFFICE) && visible.every(({ siteId }) => hasSite(actor, siteId));

  return {
    userId,
    name: sheet.name,
    rules: sheet.rules,
    workedMin,
    minutes: Object.fromEntries(rates.map((category) => [category, minutes[category] ?? 0])),
    nightMin: minutes.night ?? 0,
    sundayMin: minutes.sunday ?? 0,
    holidayMin: minutes.holiday ?? 0,
    travelMin: minutes.travel ?? 0,
    paidBreakMin: minutes.paidBreak ?? 0,
    mealPremiumMin: minutes.mealPremium ?? 0,
    paidAbsenceMin: paidAbsenceMinutes(minutes),
    sickMin: minutes.sickLeave ?? 0,
    unpaidAbsenceMin: minutes.unpaidLeave ?? 0,
    warnings: (await readWarnings(ctx, [work], range)).filter(({ workId }) =>
      visibleIds.has(workId),
    ),
    ...(seesMoney && (missingRate ? { cost: null, premiumCost: null } : { cost, premiumCost })),
  };
}
