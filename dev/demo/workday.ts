import { randomUUID } from 'node:crypto';
import { entryRoutes, type PunchUpload } from '@timesheet/core/api/entries';
import type { Shift } from '@timesheet/core/api/shifts';
import { taskRoutes } from '@timesheet/core/api/tasks';
import { only } from '@timesheet/core/lists';
import { daysBetween } from '@timesheet/core/time/dates';
import { addMinutes, type Instant } from '@timesheet/core/time/instants';
import { vary, type Deed, type Demo } from './demo';

/** How a day departs from the plan. */
export interface Twist {
  lateMin?: number;
  overMin?: number;
  /** From the site's pin; null with location turned off. */
  awayM?: number | null;
  note?: string;
}

const METRES_PER_DEGREE = 111_195;
/** Older days are sent in one upload and have no ticks, which keeps the seeding short. */
const DETAILED_DAYS = 4;
const ONCE_ONLY_TASKS_DONE = 3;

const withId = <Item extends { id: string }>(items: Record<string, Item>, id: unknown): Item =>
  only(Object.values(items).filter((item) => item.id === id));

function ticksOf(demo: Demo, shift: Shift): Deed[] {
  const { api } = withId(demo.people, shift.userId);
  return withId(demo.missions, shift.missionId)
    .tasks.filter(({ repeats, label }, index) =>
      repeats
        ? vary(`${shift.workDate} ${shift.userName} ${label}`, 0, 14) > 0
        : index < ONCE_ONLY_TASKS_DONE,
    )
    .map(({ id }, index) => {
      const at = addMinutes(shift.start, 35 + index * 150 + vary(`${shift.userName}`, 0, 20));
      const body = { shiftId: shift.id, done: true, at };
      return { at, run: () => api(taskRoutes.tick, { params: { id }, body }) };
    });
}

/** The punches and ticks of one person on one shift. */
export function workday(demo: Demo, shift: Shift, twist: Twist = {}): Deed[] {
  const key = `${shift.userName} ${shift.workDate}`;
  const {
    lateMin = vary(`${key} in`, -7, 3),
    overMin = vary(`${key} out`, -2, 14),
    awayM = vary(`${key} away`, 12, 85),
  } = twist;
  const site = withId(demo.sites, shift.siteId);
  const [lat, lng] =
    awayM === null || site.lat === null ? [] : [site.lat + awayM / METRES_PER_DEGREE, site.lng];
  const clockIn = addMinutes(shift.start, lateMin);
  const clockOut = addMinutes(shift.end, overMin);
  const pause = addMinutes(shift.start, vary(`${key} break`, 195, 240));
  const resume = addMinutes(pause, shift.breakMin);

  const params = { id: randomUUID() };
  const upload = (at: Instant, body: PunchUpload): Deed => ({
    at,
    run: () => withId(demo.people, shift.userId).api(entryRoutes.punch, { params, body }),
  });
  const started = { siteId: site.id, shiftId: shift.id, clockIn, inLat: lat, inLng: lng };
  const rested = { ...started, breaks: [{ start: pause, end: resume }] };
  const ended = { ...rested, clockOut, outLat: lat, outLng: lng, note: twist.note };

  if (daysBetween(shift.workDate, demo.today) > DETAILED_DAYS) return [upload(clockOut, ended)];
  return [
    upload(clockIn, started),
    upload(resume, rested),
    upload(clockOut, ended),
    ...ticksOf(demo, shift),
  ];
}
