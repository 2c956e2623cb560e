import { randomUUID } from 'node:crypto';
import { planRoutes, type ShiftValues } from '@timesheet/core/api/plan';
import { addDays, datesIn, weekdayOf, weekOf, type LocalDate } from '@timesheet/core/time/dates';
import { addMinutes, earliest, minutesBetween, overlaps } from '@timesheet/core/time/instants';
import { instantAt, spanAt } from '@timesheet/core/time/zones';
import { FACES, ZONE, type PersonKey } from './cast';
import type { Deed, Demo } from './demo';
import { ON_THE_ROTA, PICKING, slotOf, type Slot } from './rota';

const REST_MIN = 11 * 60;

export function shiftOf(demo: Demo, person: PersonKey, date: LocalDate, slot: Slot): ShiftValues {
  const mission = demo.missions[slot.mission];
  return {
    userId: demo.people[person].id,
    siteId: mission.siteId,
    missionId: mission.id,
    ...spanAt(date, slot.start, slot.end, ZONE),
    breakMin: slot.breakMin,
    note: '',
  };
}

/** Whoever tries the employee's role finds a shift that starts on the next hour. */
function shiftToTry(demo: Demo): ShiftValues {
  const usual = shiftOf(demo, FACES.employee, demo.today, PICKING);
  const nextHour = addMinutes(`${demo.now.slice(0, 13)}:00Z`, 60);
  const start = earliest(nextHour, instantAt(demo.today, '23:55', ZONE));
  return { ...usual, start, end: addMinutes(start, minutesBetween(usual.start, usual.end)) };
}

function shiftsOn(demo: Demo, date: LocalDate): ShiftValues[] {
  const toTry = shiftToTry(demo);
  const rest = { start: addMinutes(toTry.start, -REST_MIN), end: addMinutes(toTry.end, REST_MIN) };
  const usual = ON_THE_ROTA.flatMap((person) => {
    const slot = slotOf(person, date);
    return slot ? shiftOf(demo, person, date, slot) : [];
  }).filter((shift) => shift.userId !== toTry.userId || !overlaps(shift, rest));
  return date === demo.today ? [toTry, ...usual] : usual;
}

/** Publishes each week a week ahead, from the first day to the end of next week. */
export function seedShifts(demo: Demo): Promise<void> {
  const publishWeek = (monday: LocalDate): Deed => {
    const edits = datesIn(weekOf(monday, 1))
      .flatMap((date) => shiftsOn(demo, date))
      .map((values) => ({ id: randomUUID(), values }));
    return {
      at: instantAt(addDays(monday, -10), '16:00', ZONE),
      run: () => demo.people.paul.api(planRoutes.edit, { body: { edits, publish: true } }),
    };
  };
  const dates = datesIn({ from: demo.firstDay, to: addDays(demo.thisWeek.to, 7) });
  return demo.play(dates.filter((date) => weekdayOf(date) === 1).map(publishWeek));
}
