import { expect, test } from 'vitest';
import { instantAt, spanAt } from '../time/zones';
import { isExpected, standingsAt } from './crew';
import { nearestShift, nextShift } from './shifts';

const timeZone = 'Europe/Paris';
const at = (day, time) => instantAt(`2026-07-${day}`, time, timeZone);
function shift(day, start, end, userId = 'amira') {
  const workDate = `2026-07-${day}`;
  return {
    id: `${day} ${start}`,
    userId,
    workDate,
    timeZone,
    ...spanAt(workDate, start, end, timeZone),
  };
}

test.each([
  ['a night shift that has begun', at(13, '18:30'), '13 18:00'],
  ['last night’s shift while it still runs', at(14, '02:00'), '13 18:00'],
  ['today’s shift once the night is over', at(14, '08:00'), '14 14:00'],
  ['the next shift in the last minutes of one', at(14, '19:55'), '14 20:00'],
  ['a midnight shift just before midnight', at(15, '23:50'), '16 00:00'],
  ['no shift on a free day', at(15, '12:00'), undefined],
])('a punch is linked to %s', (_case, now, id) => {
  const shifts = [
    shift(13, '18:00', '07:00'),
    shift(14, '14:00', '20:00'),
    shift(14, '20:00', '22:00'),
    shift(16, '00:00', '06:00'),
  ];
  expect(nearestShift(shifts, now)?.id).toBe(id);
});

test('someone who leaves a site early is heading for the next shift, not the one that still runs', () => {
  const shifts = [shift(14, '08:00', '12:00'), shift(14, '13:00', '17:00')];
  expect(nextShift(shifts, [{ shiftId: '14 08:00' }], at(14, '10:00')).id).toBe('14 13:00');
});

test('a morning crew holds neither tonight’s shift nor someone at work on another site', () => {
  const shifts = [
    shift(14, '08:00', '16:00', 'day'),
    shift(14, '22:00', '06:00', 'night'),
    shift(14, '08:00', '16:00', 'away'),
  ];
  const people = ['day', 'night', 'away', 'unplanned', 'off'].map((id) => ({ id, name: id }));
  const open = (userId, siteId) => ({
    userId,
    siteId,
    kind: 'work',
    clockIn: at(14, '07:00'),
    clockOut: null,
    breaks: [],
  });
  const standings = standingsAt(
    { site: { id: 'here' }, shifts, people },
    [open('away', 'there'), open('unplanned', 'here')],
    at(14, '07:45'),
  );
  expect(standings.filter(isExpected).map(({ person }) => person.id)).toEqual(['day', 'unplanned']);
});
