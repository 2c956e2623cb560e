import * as v from 'valibot';
import type { Person } from '../api/people';
import type { PlanShift, ShiftValues } from '../api/plan';
import { shiftFields } from '../api/shifts';
import type { Site } from '../api/sites';
import { getOrAdd, groupBy } from '../lists';
import { addDays, type LocalDate } from '../time/dates';
import { overlaps, type Span } from '../time/instants';
import { dateIn, instantAt } from '../time/zones';
import { nameReader, type Named } from './directory';
import type { Cell, Reading, Row } from './reading';
import { personReader, siteReader } from './shift-names';
import type { Slot } from './slots';
import { changesTo, type Step } from './steps';

const ShiftInput = v.object(shiftFields);

export interface GivenShift {
  row: Row;
  workDate: LocalDate;
  values: ShiftValues;
  hasBreak: boolean;
}

function spanOf({ date, endDate, start, end, offsets }: Slot, zone: string): Span {
  const lastDate = endDate && endDate !== date ? endDate : addDays(date, end < start ? 1 : 0);
  return offsets
    ? { start: `${date}T${start}${offsets.start}`, end: `${lastDate}T${end}${offsets.end}` }
    : { start: instantAt(date, start, zone), end: instantAt(lastDate, end, zone) };
}

/** Returns a function that looks up a slot's names, and converts its times from its site's zone. */
export function createSlotResolver(
  known: { people: Person[]; sites: Site[]; missions: (Named & { siteId: string })[] },
  reading: Reading,
): (slot: Slot) => GivenShift | undefined {
  const readPerson = personReader(reading, known.people);
  const readSite = siteReader(reading, known.sites);
  const missionsAt = groupBy(known.missions, ({ siteId }) => siteId);
  const missionReaders = new Map<string, (cell?: Cell) => Named | undefined>();

  return (slot) => {
    const { row, breakMin } = slot;
    const site = readSite(slot);
    const userId = readPerson(row);
    if (!site || userId === undefined) return undefined;
    const readMission = getOrAdd(missionReaders, site.id, () =>
      nameReader(reading, 'mission', missionsAt.get(site.id) ?? [], { scope: `${site.name}:` }),
    );
    const { start, end } = spanOf(slot, site.timeZone);
    const values = reading.check(row, ShiftInput, {
      start,
      end,
      userId,
      siteId: site.id,
      missionId: readMission(row.missionId)?.id,
      breakMin: breakMin ?? 0,
      note: row.note?.text,
    });
    if (!values) return undefined;
    return {
      row,
      values,
      workDate: dateIn(values.start, site.timeZone),
      hasBreak: breakMin !== undefined,
    };
  };
}

function changesOf(before: PlanShift, { values, hasBreak }: GivenShift): Partial<ShiftValues> {
  return changesTo(before, {
    ...values,
    missionId: values.missionId ?? before.missionId,
    breakMin: hasBreak ? values.breakMin : before.breakMin,
    note: values.note || before.note,
  });
}

/**
 * A planned shift of the same person, site and day is the same shift if it is identical or, failing
 * that, overlaps: a revised rota moves it. An import never removes a shift.
 */
export function planShifts(given: GivenShift[], plan: PlanShift[]): Step<ShiftValues>[] {
  const placeOf = ({ userId, siteId }: ShiftValues, workDate: LocalDate): string =>
    `${userId} ${siteId} ${workDate}`;
  const unclaimed = groupBy(plan, (shift) => placeOf(shift, shift.workDate));
  const matches = new Map<GivenShift, PlanShift>();
  const claim = (fits: (planned: PlanShift, shift: GivenShift) => boolean): void => {
    for (const shift of given) {
      const there = unclaimed.get(placeOf(shift.values, shift.workDate)) ?? [];
      const match = !matches.has(shift) && there.find((planned) => fits(planned, shift));
      if (!match) continue;
      matches.set(shift, match);
      there.splice(there.indexOf(match), 1);
    }
  };
  claim(
    (planned, shift) =>
      planned.start === shift.values.start && Object.keys(changesOf(planned, shift)).length === 0,
  );
  claim((planned, { values }) =>
    values.userId
      ? overlaps(planned, values)
      : planned.start === values.start && planned.end === values.end,
  );

  return given.map((shift) => {
    const { row, values } = shift;
    const before = matches.get(shift);
    return before ? { row, before, values: changesOf(before, shift) } : { row, values };
  });
}
