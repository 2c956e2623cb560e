import type { Language } from './languages';
import type { Money } from './money/amounts';
import { addDays, daysBetween, type DateRange, type LocalDate } from './time/dates';
import type { Instant } from './time/instants';
import { wallClock } from './time/zones';

const LOCALES: Record<Language, string> = { en: 'en-GB', fr: 'fr' };

const DATE_STYLES = {
  /** 13 Jan */
  short: { day: 'numeric', month: 'short' },
  /** Wed 13 Jan */
  medium: { weekday: 'short', day: 'numeric', month: 'short' },
  /** Wednesday 13 January */
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  /** 13 Jan 2027 */
  year: { day: 'numeric', month: 'short', year: 'numeric' },
  /** Wed 13 */
  day: { weekday: 'short', day: 'numeric' },
  /** Wed */
  weekday: { weekday: 'short' },
  /** Wednesday */
  weekdayLong: { weekday: 'long' },
  /** January 2027 */
  month: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;
type DateStyle = keyof typeof DATE_STYLES;

export interface Region {
  currency: string;
  timeZone: string;
}

/** Where a `zone` is optional, it is the company's. */
export interface Format {
  number: (value: number, decimals?: number) => string;
  /** 0.42 is "42%". */
  percent: (ratio: number) => string;
  /** 0.078 is "+7.8%". */
  signedPercent: (ratio: number) => string;
  /** 420 is "7.00 h". */
  hours: (minutes: number) => string;
  /** "45 min" */
  minutes: (minutes: number) => string;
  /** "+45 min", "−24 min" */
  signedMinutes: (minutes: number) => string;
  /** 466 is "7:46". */
  duration: (minutes: number) => string;
  /** A missing amount is a dash, never a zero. */
  money: (amount: Money | null | undefined) => string;
  /** "€13,009", for a headline. */
  wholeMoney: (amount: Money | number | null) => string;
  /** "€12K", for a chart's axis. */
  compactMoney: (amount: Money | number) => string;
  /** "€18.125/h" */
  rate: (amount: Money | null | undefined) => string;
  /** "500 m", "1.2 km" */
  distance: (metres: number | null | undefined) => string;
  date: (date: LocalDate, style?: DateStyle) => string;
  /** 1 is "Monday". */
  weekday: (weekday: number) => string;
  /** "11 – 17 Jan" */
  range: (range: DateRange, style?: 'short' | 'year') => string;
  /** "09:00", or "09:00 GMT+4" when the device's clock shows another time. */
  time: (instant: Instant, zone?: string) => string;
  /** "08:00–15:30", "22:00–06:00 +1", "08:00–…", labelled like `time`. */
  timeRange: (start: Instant, end: Instant | null | undefined, zone?: string) => string;
  /** "Wed 13 Jan, 09:00", labelled like `time`. */
  dateTime: (instant: Instant, zone?: string) => string;
  /** Null when the device's clock agrees with the zone. */
  zoneLabel: (instant: Instant, zone?: string) => string | null;
}

const ANY_SUNDAY = '2024-01-07';
const MISSING = '–';
const MINUS = '−';
const withUnit = (figure: string, unit: string): string => `${figure}\u00a0${unit}`;

/** Building an `Intl` formatter costs as much as using it a hundred times. */
function cached<Key, Value>(build: (key: Key) => Value): (key: Key) => Value {
  const built = new Map<Key, Value>();
  return (key) => {
    const value = built.get(key) ?? build(key);
    built.set(key, value);
    return value;
  };
}

export function createFormat(language: Language, region: Region, deviceZone: string): Format {
  const locale = LOCALES[language];
  const numbers = (options: Intl.NumberFormatOptions): Intl.NumberFormat =>
    new Intl.NumberFormat(locale, options);
  const inCurrency = {
    style: 'currency',
    currency: region.currency,
    currencyDisplay: 'narrowSymbol',
  } as const;
  const amounts = numbers(inCurrency);
  const compactAmounts = numbers({ ...inCurrency, notation: 'compact' });
  const rates = numbers({ ...inCurrency, maximumFractionDigits: 4 });
  const wholeAmounts = numbers({
    ...inCurrency,
    minimumFractionDigits: 0,
    maximumFractionDigits: 0,
  });
  const finePercents = numbers({ style: 'percent', minimumFractionDigits: 1 });
  const percents = numbers({ style: 'percent' });
  const decimals = cached((digits: number) =>
    numbers({ minimumFractionDigits: digits, maximumFractionDigits: digits }),
  );
  const dates = cached(
    (style: DateStyle) =>
      new Intl.DateTimeFormat(locale, { ...DATE_STYLES[style], timeZone: 'UTC' }),
  );
  const zoneNames = cached(
    (timeZone: string) => new Intl.DateTimeFormat(locale, { timeZone, timeZoneName: 'short' }),
  );

  const number: Format['number'] = (value, digits = 0) =>
    decimals(digits).format(value).replace('-', MINUS);
  const minutes: Format['minutes'] = (value) => withUnit(number(value), 'min');
  const date: Format['date'] = (day, style = 'medium') => dates(style).format(new Date(day));

  const zoneLabel: Format['zoneLabel'] = (instant, zone = region.timeZone) => {
    if (wallClock(instant, zone).time === wallClock(instant, deviceZone).time) return null;
    const parts = zoneNames(zone).formatToParts(new Date(instant));
    return parts.find((part) => part.type === 'timeZoneName')?.value ?? zone;
  };
  const labelled = (times: string, instant: Instant, zone: string): string =>
    [times, zoneLabel(instant, zone)].filter(Boolean).join(' ');
  const time: Format['time'] = (instant, zone = region.timeZone) =>
    labelled(wallClock(instant, zone).time, instant, zone);

  return {
    number,
    minutes,
    date,
    weekday: (weekday) => date(addDays(ANY_SUNDAY, weekday), 'weekdayLong'),
    time,
    zoneLabel,
    percent: (ratio) => percents.format(ratio),
    signedPercent: (ratio) =>
      `${ratio < 0 ? MINUS : ratio > 0 ? '+' : ''}${finePercents.format(Math.abs(ratio))}`,
    hours: (value) => withUnit(number(value / 60, 2), 'h'),
    signedMinutes: (value) => `${value > 0 ? '+' : ''}${minutes(value)}`,
    duration: (value) => {
      const size = Math.abs(value);
      const sign = value < 0 ? MINUS : '';
      return `${sign}${Math.floor(size / 60)}:${String(size % 60).padStart(2, '0')}`;
    },
    money: (amount) => (amount == null ? MISSING : amounts.format(Number(amount))),
    wholeMoney: (amount) => (amount === null ? MISSING : wholeAmounts.format(Number(amount))),
    compactMoney: (amount) => compactAmounts.format(Number(amount)),
    rate: (amount) => (amount == null ? MISSING : `${rates.format(Number(amount))}/h`),
    distance: (metres) => {
      if (metres == null) return MISSING;
      return metres < 1000
        ? withUnit(number(metres), 'm')
        : withUnit(number(metres / 1000, metres < 100_000 ? 1 : 0), 'km');
    },
    range: ({ from, to }, style = 'short') => {
      if (from === to) return date(to, style);
      if (from.slice(0, 4) !== to.slice(0, 4)) return `${date(from, style)} – ${date(to, 'year')}`;
      const sameMonth = from.slice(0, 7) === to.slice(0, 7);
      return `${sameMonth ? Number(from.slice(8)) : date(from, 'short')} – ${date(to, style)}`;
    },
    timeRange: (start, end, zone = region.timeZone) => {
      const from = wallClock(start, zone);
      const to = end ? wallClock(end, zone) : { date: from.date, time: '…' };
      const days = daysBetween(from.date, to.date);
      return labelled(`${from.time}–${to.time}${days > 0 ? `\u00a0+${days}` : ''}`, start, zone);
    },
    dateTime: (instant, zone = region.timeZone) =>
      `${date(wallClock(instant, zone).date)}, ${time(instant, zone)}`,
  };
}
