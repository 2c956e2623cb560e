import fc from 'fast-check';
import { expect, test } from 'vitest';
import { toInstant } from '../time/instants';
import { assessEntry } from './assess';
import { changeFlags } from './flags';
import { workedTime } from './worked-time';

const at = (time) => toInstant(`2027-01-11T${time}Z`);
const plan = { start: at('09:00'), end: at('17:00'), breakMin: 60, plannedMin: 420 };
const lunch = { start: at('12:00'), end: at('12:40') };

function assess(fields, neighbours = []) {
  const entry = {
    kind: 'work',
    shiftId: 's',
    plan,
    distanceM: 150,
    radiusM: 150,
    clockIn: plan.start,
    clockOut: plan.end,
  };
  const { flags, workedMin, breakSource } = assessEntry({ ...entry, ...fields }, neighbours);
  return [workedMin, breakSource, changeFlags([], flags)];
}

test.each([
  ['the planned day', {}, [420, 'assumed', []]],
  ['a punched break', { breaks: [lunch] }, [440, 'punched', []]],
  [
    'a confirmed break over a punched one',
    { breaks: [lunch], confirmedBreakMin: 30 },
    [450, 'confirmed', []],
  ],
  [
    'a corrected break over all',
    { confirmedBreakMin: 30, correctedBreakMin: 0 },
    [480, 'corrected', ['over_plan']],
  ],
  [
    'overlapping breaks',
    { breaks: [lunch, { start: at('12:30'), end: at('13:00') }] },
    [420, 'punched', []],
  ],
  [
    'a break left open',
    { breaks: [{ start: at('16:00'), end: null }] },
    [420, 'punched', ['open_break']],
  ],
  ['leaving at midday', { clockOut: at('12:00') }, [180, 'none', []]],
  [
    'leaving just past three quarters',
    { clockOut: at('14:45') },
    [315, 'assumed', ['partial_break']],
  ],
  ['starting 15 minutes late', { clockIn: at('09:15') }, [405, 'assumed', []]],
  ['starting 16 minutes late', { clockIn: at('09:16') }, [404, 'assumed', ['late']]],
  ['half a minute more', { clockOut: at('17:00:30') }, [421, 'assumed', []]],
  ['a metre outside the fence', { distanceM: 151 }, [420, 'assumed', ['off_site']]],
  ['a break longer than the day', { confirmedBreakMin: 600 }, [0, 'confirmed', []]],
])('%s gives the right minutes and flags', (_what, fields, expected) => {
  expect(assess(fields)).toEqual(expected);
});

test('the afternoon half of a shift is not late, and no break is assumed', () => {
  const morning = {
    shiftId: 's',
    status: 'submitted',
    clockIn: at('09:00'),
    clockOut: at('10:00'),
    workedMin: 60,
  };
  expect(assess({ clockIn: at('11:00') }, [morning])).toEqual([360, 'none', []]);
});

test('staying longer never pays less', () => {
  fc.assert(
    fc.property(
      fc.nat(960),
      fc.nat(180),
      fc.nat(60_000),
      fc.nat(5000),
      (plannedMin, breakMin, seconds, more) => {
        const after = (elapsed) =>
          workedTime({
            clockIn: toInstant(0),
            clockOut: toInstant(elapsed * 1000),
            solePlan: { plannedMin, breakMin },
          });
        expect(after(seconds + more).workedMin).toBeGreaterThanOrEqual(after(seconds).workedMin);
      },
    ),
    { numRuns: 1000 },
  );
});
