import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addDays, daysBetween } from '../time/dates';
import { dateReader, rateReader } from './conventions';
import { matchHeadings } from './headings';
import { readDate, splitDateTime } from './read-date';
import { readMetres, readNumber } from './read-number';
import {
  clockText,
  guessTwelveHourRange,
  readDuration,
  readTime,
  readTimeRanges,
} from './read-time';
import { Reading } from './reading';
import { cleanCell, nameKey } from './text';

const TODAY = '2027-01-14';
const dates = fc.nat(365 * 40).map((days) => addDays('2015-01-01', days));
const minutesOfDay = fc.nat(24 * 60 - 1);
const cells = (...texts) => texts.map((text, index) => ({ row: index + 2, column: 'A', text }));
const two = (number) => String(number).padStart(2, '0');

describe('dates', () => {
  const formats = ['en-GB', 'en-US', 'fr-FR'].flatMap((locale) =>
    [
      { dateStyle: 'full' },
      { dateStyle: 'long' },
      { dateStyle: 'medium' },
      { weekday: 'short', day: 'numeric', month: 'short' },
      { day: 'numeric', month: 'short' },
    ].map((options) => new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' })),
  );

  test('a date in words, with or without its year, reads as itself in either order', () => {
    fc.assert(
      fc.property(dates, fc.integer({ min: -170, max: 170 }), (date, distance) => {
        for (const format of formats) {
          const text = format.format(new Date(date));
          expect(readDate(text, addDays(date, distance)), text).toEqual({ day: date, month: date });
        }
      }),
    );
  });

  test('a date in figures reads as itself in the order in which it was written', () => {
    fc.assert(
      fc.property(dates, fc.constantFrom('/', '.', '-'), fc.boolean(), (date, mark, short) => {
        const [year, month, day] = date
          .split('-')
          .map((part, index) => (!short ? part : index ? Number(part) : part.slice(2)));
        expect(readDate([day, month, year].join(mark), TODAY).day).toBe(date);
        expect(readDate([month, day, year].join(mark), TODAY).month).toBe(date);
        const excelDay = String(daysBetween('1899-12-30', date));
        for (const text of [date.replaceAll('-', mark), date.replaceAll('-', ''), excelDay]) {
          expect(readDate(text, TODAY)).toEqual({ day: date, month: date });
        }
      }),
    );
  });

  test('a column of dates is read rightly or asked about, and never guessed', () => {
    fc.assert(
      fc.property(
        fc.array(dates, { minLength: 1, maxLength: 3 }),
        fc.constantFrom('day', 'month'),
        (meant, order) => {
          const column = cells(
            ...meant.map((date) =>
              date.replace(/(.+)-(.+)-(.+)/, order === 'day' ? '$3/$2/$1' : '$2/$3/$1'),
            ),
          );
          const unanswered = new Reading();
          const read = column.map(dateReader(unanswered, column, TODAY));
          expect(read.filter((date, index) => date && date !== meant[index])).toEqual([]);
          expect(unanswered.isSound).toBe(!read.includes(undefined));
          expect(column.map(dateReader(new Reading({ dateOrder: order }), column, TODAY))).toEqual(
            meant,
          );
        },
      ),
    );
  });

  test.each([
    ['1er févr. 2027', '2027-02-01'],
    ['25-Jan-27', '2027-01-25'],
    ['Monday 25th of January', '2027-01-25'],
    ['Mon 01/02/2027', '2027-02-01'],
    ['mar. 02/03', '2027-03-02'],
    ['Mar 2', '2027-03-02'],
    ['28 Dec', '2026-12-28'],
  ])('%s is %s', (text, date) => {
    expect(readDate(text, TODAY).day).toBe(date);
  });

  test.each([
    '30/02/2027',
    'Tue 25 Jan 2027',
    '5 jui 2027',
    'January 2027',
    '9-17',
    '9.30',
    '12',
    '9-12 14-18',
    '9h-12h',
    'OFF',
  ])('%s is no date', (text) => {
    expect(Object.values(readDate(text, TODAY)).filter(Boolean)).toEqual([]);
  });

  test.each([
    ['2027-01-11T09:00:00.000Z', { date: '2027-01-11', time: '09:00:00.000', offset: 'Z' }],
    ['1/11/2027 9:00 AM', { date: '1/11/2027', time: '9:00 AM' }],
    ['11 janv. 2027 à 9h30', { date: '11 janv. 2027', time: '9h30' }],
    ['46398.375', { date: '46398', time: '0.375' }],
    ['9:00 AM', { date: '9:00 AM' }],
  ])('%s parts into its date and time', (text, parts) => {
    expect(splitDateTime(text)).toEqual(parts);
  });
});

describe('times', () => {
  const spellings = (minutes) => {
    const [hour, minute] = [Math.floor(minutes / 60), two(minutes % 60)];
    const twelve = `${hour % 12 || 12}:${minute}`;
    const half = hour < 12 ? 'a' : 'p';
    return [
      `${two(hour)}:${minute}`,
      `${hour}:${minute}:00`,
      `${hour}h${minute}`,
      `${hour} h ${minute}`,
      `${two(hour)}${minute}`,
      `${twelve} ${half.toUpperCase()}M`,
      `${twelve}${half}`,
      `${twelve} ${half}.m.`,
    ];
  };

  test('every minute of the day reads back from each of its spellings', () => {
    fc.assert(
      fc.property(minutesOfDay, (minutes) => {
        for (const text of spellings(minutes))
          expect(readTime(text), text).toBe(clockText(minutes));
        const round = minutes - (minutes % 5);
        expect(readTime(String(Number((round / 1440).toFixed(9))))).toBe(clockText(round));
      }),
    );
  });

  test('a cell of one or more ranges reads back whatever stands between them', () => {
    const ranges = fc.array(fc.tuple(minutesOfDay, minutesOfDay), { minLength: 1, maxLength: 3 });
    const dashes = fc.constantFrom('-', ' - ', '–', ' to ', ' à ');
    fc.assert(
      fc.property(
        ranges,
        fc.nat(7),
        dashes,
        fc.constantFrom('\n', ' / ', ', ', ' ', ' et '),
        (meant, style, dash, between) => {
          const text = meant
            .map((ends) => ends.map((end) => spellings(end)[style]).join(dash))
            .join(between);
          expect(readTimeRanges(text), text).toEqual(
            meant.map(([start, end]) => ({ start: clockText(start), end: clockText(end) })),
          );
        },
      ),
      { numRuns: 500 },
    );
  });

  test.each([
    ['3p - 12a', '15:00', '00:00'],
    ['1-5pm', '13:00', '17:00'],
    ['9-5pm', '09:00', '17:00'],
    ['9am-5', '09:00', '17:00'],
    ['10pm-6', '22:00', '06:00'],
    ['de 9h à midi', '09:00', '12:00'],
    ['9h/17h30', '09:00', '17:30'],
    ['16:00-24:00', '16:00', '00:00'],
  ])('%s runs from %s to %s', (text, start, end) => {
    expect(readTimeRanges(text)).toEqual([{ start, end }]);
  });

  test.each(['9-17 kitchen', '9-close', '25:00-26:00', '09:00', 'M'])(
    '%s is not taken for times',
    (text) => {
      expect(readTimeRanges(text)).toBeUndefined();
    },
  );

  test.each([
    ['9-5', { start: '09:00', end: '17:00' }],
    ['2-10', { start: '14:00', end: '22:00' }],
    ['5-12', { start: '17:00', end: '00:00' }],
    ['4-1', { start: '16:00', end: '01:00' }],
    ['09:00-05:00', undefined],
  ])('%s may be on a 12-hour clock: %j', (text, guess) => {
    expect(guessTwelveHourRange(text)).toEqual(guess);
  });

  test('a duration reads back from each of its spellings', () => {
    fc.assert(
      fc.property(fc.integer({ min: 5, max: 3000 }), (minutes) => {
        const clock = clockText(minutes);
        const hours = (minutes / 60).toFixed(2);
        for (const text of [
          `${minutes}`,
          `${minutes} min`,
          clock,
          `${clock}:00`,
          clock.replace(':', 'h'),
          `${hours.replace('.', ',')} h`,
        ]) {
          expect(readDuration(text), text).toBe(minutes);
        }
        expect(readDuration(hours, 'hours')).toBe(minutes);
      }),
    );
  });

  test('a break of 1 or 0.5 is in hours, unless its heading says minutes', () => {
    expect([readDuration('1'), readDuration('0.5'), readDuration('1', 'minutes')]).toEqual([
      60, 30, 1,
    ]);
  });
});

describe('numbers', () => {
  const formats = [
    ['en-GB', 'point'],
    ['en-US', 'point'],
    ['de-CH', 'point'],
    ['fr-FR', 'comma'],
    ['de-DE', 'comma'],
  ].flatMap(([locale, mark]) =>
    [{}, { style: 'currency', currency: 'EUR' }, { style: 'currency', currency: 'CHF' }].map(
      (options) => ({
        mark,
        format: new Intl.NumberFormat(locale, options),
      }),
    ),
  );

  test('an amount reads as itself under the decimal mark of its writer', () => {
    fc.assert(
      fc.property(fc.nat(999_999_999), (cents) => {
        for (const { format, mark } of formats) {
          const text = cleanCell(format.format(cents / 100));
          expect(readNumber(text)[mark], text).toBe(String(cents / 100));
        }
      }),
    );
  });

  test('1,234 is asked about, unless another cell shows the mark', () => {
    const read = (reading, ...texts) => cells(...texts).map(rateReader(reading, cells(...texts)));
    const alone = new Reading();
    expect(read(alone, '1,234', '24')).toEqual([undefined, '24.00']);
    expect(alone.questions).toMatchObject([{ kind: 'decimalMark', text: '1,234' }]);
    expect(read(new Reading(), '1,234', '18,50 €/h', '18€25', '1,850E+01')).toEqual([
      '1.234',
      '18.50',
      '18.25',
      '18.50',
    ]);
    expect(read(new Reading({ decimalMark: 'point' }), '¥1,234')).toEqual(['1234.00']);
  });

  test.each(['about twenty', '18-20', '1,23,4', '12%', '18 50', '€', '#REF!'])(
    '%s is no number',
    (text) => {
      expect(readNumber(text)).toEqual({});
    },
  );

  test('a distance is whole metres', () => {
    expect(['150', '150.0', '1,500 m', '2.000', '1.5'].map(readMetres)).toEqual([
      150,
      150,
      1500,
      2000,
      undefined,
    ]);
  });
});

test('no text makes a reader throw', () => {
  const scraps = fc.string({
    unit: fc.constantFrom(...'0123456789 /-.,:h€T'.split(''), 'mar', 'jan', 'pm'),
  });
  fc.assert(
    fc.property(fc.oneof(scraps, fc.string({ unit: 'binary' })), (text) => {
      for (const read of [readNumber, readTime, readTimeRanges, readDuration, splitDateTime]) {
        expect(() => read(text)).not.toThrow();
      }
      expect(() => readDate(text, TODAY)).not.toThrow();
    }),
    { numRuns: 300 },
  );
});

test('a name is the same whatever its case, accents, apostrophes and order', () => {
  expect(nameKey('LECOEUR, Eloise')).toBe(nameKey('Éloïse Lecœur'));
  expect(nameKey("ana d'souza")).toBe(nameKey('Ana D’Souza'));
  expect(nameKey('JÜRGEN WEISS')).toBe(nameKey('Jürgen Weiß'));
  expect(nameKey('王伟')).not.toBe(nameKey('李伟'));
});

test.each([
  [
    'people',
    ['NOM', 'Prénom', 'Coût horaire (€)', 'Employee #', 'Shoe size'],
    ['lastName', 'firstName', 'hourlyCost', 'payrollNumber', null],
  ],
  ['people', ['Hourly rate', 'hourlyCost', 'E-MAIL *'], [null, 'hourlyCost', 'email']],
  ['shifts', ['Day', 'Date', 'Heure de début', 'Chantier'], [null, 'date', 'start', 'siteId']],
  ['sites', ['Chantier', 'Client'], ['name', 'clientId']],
  ['clients', ['Client', 'Taux horaire'], ['name', 'billRate']],
])('headings of %s are matched: %j', (kind, headings, fields) => {
  expect(matchHeadings(kind, headings)).toEqual(fields);
});
