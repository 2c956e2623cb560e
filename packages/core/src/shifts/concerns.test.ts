import { expect, it } from 'vitest';
import { STATUTORY_RULES } from '../labour/statutory-rules';
import { minutesBetween } from '../time/instants';
import { spanAt } from '../time/zones';
import { concernsOfTaking, fitConcerns, mayClaim, type Profile } from './concerns';

const free: Profile = {
  active: true,
  limits: [],
  skills: [],
  absences: [],
  jobs: [],
  earlierWeeks: [],
  terms: {
    rules: STATUTORY_RULES.france,
    weekStartsOn: 1,
    currency: 'EUR',
    isHoliday: () => false,
  },
};

/** 18 January 2027 is a Monday. */
function job(day: number, start: string, end: string) {
  const [workDate, timeZone] = [`2027-01-${day}`, 'Europe/Paris'];
  const span = spanAt(workDate, start, end, timeZone);
  return {
    ...span,
    id: span.start,
    workDate,
    timeZone,
    breakMin: 0,
    workedMin: minutesBetween(span.start, span.end),
    requires: [],
  };
}

const limits = [
  { weekday: 1, hours: { from: '20:00', to: '06:00' } },
  { weekday: 2, hours: null },
  { weekday: 6, hours: null },
];

it.each([
  [18, '22:00', '06:00', true],
  [18, '19:00', '23:00', false],
  [19, '01:00', '05:00', true],
  [19, '09:00', '12:00', false],
  [20, '22:00', '06:00', true],
  [22, '16:00', '00:00', true],
  [22, '22:00', '06:00', false],
])(
  'finds someone with Monday nights, and no Tuesdays or Saturdays, available on %i Jan %s–%s: %s',
  (day, start, end, available) => {
    expect(fitConcerns({ ...free, limits }, job(day, start, end)).length === 0).toBe(available);
  },
);

it('counts the rest that a shift takes from the next one', () => {
  const profile = { ...free, jobs: [job(19, '06:00', '10:00')] };
  expect(concernsOfTaking(profile, job(18, '19:00', '23:00'))).toMatchObject([
    { warning: { code: 'daily_rest' } },
  ]);
  expect(mayClaim(profile, job(18, '19:00', '23:00'))).toBe(false);
});

it('lets anyone claim a shift whose only fault is its own missing break', () => {
  expect(concernsOfTaking(free, job(18, '09:00', '17:00'))).not.toEqual([]);
  expect(mayClaim(free, job(18, '09:00', '17:00'))).toBe(true);
});
