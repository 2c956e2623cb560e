import { plannedMinutes } from '@timesheet/core/shifts/rules';
import { weekdayOf, type LocalDate } from '@timesheet/core/time/dates';
import { spanAt, type LocalTime } from '@timesheet/core/time/zones';
import type { PersonKey } from './cast';
import type { Missions } from './missions';

export interface Slot {
  mission: keyof Missions;
  start: LocalTime;
  end: LocalTime;
  breakMin: number;
}

export const PICKING: Slot = { mission: 'picking', start: '08:00', end: '15:30', breakMin: 30 };

export const PACKING: Slot = { mission: 'packing', start: '06:00', end: '13:30', breakMin: 30 };
export const BANQUET: Slot = { mission: 'banquet', start: '15:30', end: '23:00', breakMin: 30 };
export const STANDS: Slot = { mission: 'stands', start: '09:00', end: '17:00', breakMin: 60 };

const SLOTS: Record<string, Slot> = {
  P: PICKING,
  L: { mission: 'picking', start: '13:00', end: '20:30', breakMin: 30 },
  N: { mission: 'loading', start: '22:00', end: '06:00', breakMin: 60 },
  K: PACKING,
  R: { mission: 'rooms', start: '09:00', end: '15:30', breakMin: 30 },
  B: BANQUET,
  S: STANDS,
};

/** A slot a day, from Monday. Someone is at work at every hour of the week. */
const WEEKS: Partial<Record<PersonKey, string>> = {
  amira: 'PPPPK..',
  bastien: 'NNNN...',
  chloe: 'R.RR..R',
  diego: 'KK.KB..',
  elise: 'LLLLL..',
  farid: 'SSSSS..',
  gaelle: 'RR..RR.',
  hana: 'KKKK...',
  ibrahim: 'PPPSS..',
  julie: '.BB.BB.',
  karim: '...NNNN',
  lucas: 'SSS.NN.',
  maya: '.RRRRR.',
  noah: 'B..B.BB',
  olga: '..KKKKK',
  rafael: 'NNN...N',
  samira: '.LL.LLL',
  tomasz: 'L.LPP.P',
  victor: '.SSSSS.',
  yasmine: 'BBBB..B',
};

export const ON_THE_ROTA = Object.keys(WEEKS) as PersonKey[];

export function slotOf(person: PersonKey, date: LocalDate): Slot | undefined {
  return SLOTS[WEEKS[person]?.[weekdayOf(date) - 1] ?? ''];
}

export function weeklyMinutes(person: PersonKey): number | undefined {
  return WEEKS[person]
    ?.split('')
    .flatMap((letter) => SLOTS[letter] ?? [])
    .map(({ start, end, breakMin }) => ({ ...spanAt('2000-01-01', start, end, 'UTC'), breakMin }))
    .reduce((total, shift) => total + plannedMinutes(shift), 0);
}
