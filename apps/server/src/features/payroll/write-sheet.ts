import type { Pay } from '@timesheet/core/labour/count-pay';
import type { Rulebook } from '@timesheet/core/labour/rulebook';
import { byId, groupBy, unique } from '@timesheet/core/lists';
import type { Money } from '@timesheet/core/money/amounts';
import { priceHours } from '@timesheet/core/payroll/pay-lines';
import {
  summarise,
  type EntryFacts,
  type PayLine,
  type PaySheet,
} from '@timesheet/core/payroll/pay-sheet';
import { covers, type DateRange } from '@timesheet/core/time/dates';
import type { Instant } from '@timesheet/core/time/instants';
import { wallClock } from '@timesheet/core/time/zones';
import { sql } from 'kysely';
import { isAnyOf } from '../../db/expressions';
import type { Db } from '../../db/transaction';
import type { PersonWork, WorkedEntry } from '../labour/read-work';
import { hourlyCostOn } from '../rates/rate-on';

function localTime(instant: Instant, zone: string): string {
  const { date, time } = wallClock(instant, zone);
  return `${date} ${time}`;
}

function idsIn(entries: WorkedEntry[], field: 'siteId' | 'missionId' | 'decidedBy'): string[] {
  return unique(entries.map((entry) => entry[field])).filter((id) => id !== null);
}

async function entryDescriber(
  db: Db,
  entries: WorkedEntry[],
): Promise<(entry: WorkedEntry) => EntryFacts> {
  const sites = byId(
    await db
      .selectFrom('sites')
      .leftJoin('clients', 'clients.id', 'clientId')
      .leftJoin('segments', 'segments.id', 'segmentId')
      .select(['sites.id', 'sites.name', 'clients.name as client', 'segments.name as segment'])
      .where(isAnyOf('sites.id', idsIn(entries, 'siteId')))
      .execute(),
  );
  const missions = byId(
    await db
      .selectFrom('missions')
      .leftJoin('segments', 'segments.id', 'segmentId')
      .select(['missions.id', 'title', 'segments.name as segment'])
      .where(isAnyOf('missions.id', idsIn(entries, 'missionId')))
      .execute(),
  );
  return (entry) => {
    const site = sites.get(entry.siteId);
    const mission = missions.get(entry.missionId ?? '');
    return {
      id: entry.id,
      clockIn: localTime(entry.start, entry.timeZone),
      clockOut: localTime(entry.end, entry.timeZone),
      breakMin: entry.breakMin,
      site: site?.name ?? '',
      mission: mission?.title ?? null,
      segment: mission?.segment ?? site?.segment ?? null,
      client: site?.client ?? null,
      rebillAmount: entry.rebillAmount,
      validatorId: entry.decidedBy,
    };
  };
}

async function readAbsenceLines(
  db: Db,
  works: readonly PersonWork[],
  range: DateRange,
): Promise<(userId: string) => PayLine[]> {
  const days = works.flatMap(({ person, absences, termsOn }) =>
    absences
      .filter(({ date, minutes }) => minutes > 0 && covers(range, date))
      .map((day) => ({ ...day, userId: person.id, terms: termsOn(day.date) })),
  );
  if (days.length === 0) return () => [];
  const { rows } = await sql<{ rate: Money | null }>`
    SELECT ${hourlyCostOn(sql.ref('away.day'), sql.ref('away.person'))} AS rate
    FROM unnest(${days.map(({ userId }) => userId)}::uuid[], ${days.map(({ date }) => date)}::date[])
      WITH ORDINALITY AS away (person, day, place)
    ORDER BY place`.execute(db);
  const rated = days.map((day, index) => ({ ...day, hourlyCost: rows[index]?.rate ?? null }));
  const byPerson = groupBy(rated, ({ userId }) => userId);
  return (userId) =>
    byPerson.get(userId)?.map((day) => ({ kind: 'absence', ...priceHours(day, day.terms) })) ?? [];
}

export interface SheetWriter {
  entryLine: (
    kind: 'entry' | 'carried',
    entry: WorkedEntry,
    pay: Pay,
  ) => PayLine & { entry: EntryFacts };
  /** Adds the person's absences, and totals it all. */
  sheet: (work: PersonWork, lines: PayLine[]) => PaySheet;
}

/** Looks up the names and rates that these people's lines within `range` need. */
export async function sheetWriter(
  db: Db,
  rulebook: Rulebook,
  works: readonly PersonWork[],
  range: DateRange,
): Promise<SheetWriter> {
  const entries = works.flatMap((work) => work.entries);
  const describe = await entryDescriber(db, entries);
  const absenceLinesOf = await readAbsenceLines(db, works, range);
  const deciderIds = idsIn(entries, 'decidedBy');
  const deciders = byId(
    await db.selectFrom('users').select(['id', 'name']).where(isAnyOf('id', deciderIds)).execute(),
  );

  return {
    entryLine: (kind, entry, { minutes, premiumCost }) => ({
      kind,
      date: entry.workDate,
      workedMin: entry.workedMin,
      minutes,
      hourlyCost: entry.rate,
      cost: entry.cost,
      premiumCost,
      entry: describe(entry),
    }),
    sheet({ person }, otherLines) {
      const lines = [...otherLines, ...absenceLinesOf(person.id)].sort(
        (a, b) => Number(a.date > b.date) - Number(a.date < b.date),
      );
      const validatorIds = unique(lines.flatMap(({ entry }) => entry?.validatorId ?? []));
      return {
        userId: person.id,
        name: person.name,
        payrollNumber: person.payrollNumber,
        rules: person.rules ?? rulebook.companyRules,
        ...summarise(lines, rulebook.currency),
        toValidate: lines.filter(({ entry }) => entry?.validatorId === null).length,
        toResolve: 0,
        lines,
        validators: Object.fromEntries(
          validatorIds.map((id) => [id, deciders.get(id)?.name ?? '']),
        ),
      };
    },
  };
}
