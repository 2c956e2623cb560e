import * as v from 'valibot';
import { normaliseRate } from '../money/amounts';
import { isLocalDate, type DateRange } from '../time/dates';
import { toInstant } from '../time/instants';
import { parseTime } from '../time/parse-time';
import { isTimeZone } from '../time/zones';

// Any version: a punch is not to be refused for the way its device makes ids.
const UUID = /^[\da-fA-F]{8}(-[\da-fA-F]{4}){3}-[\da-fA-F]{12}$/;
export const Id = v.pipe(
  v.string('required'),
  v.nonEmpty('required'),
  v.regex(UUID),
  v.toLowerCase(),
);
export const ById = v.object({ id: Id });

/** PostgreSQL stores neither NUL nor half a surrogate pair. */
const isStorable = (input: string): boolean => !input.includes('\0') && !/\p{Cs}/u.test(input);

/** Trimmed text, which may be empty. */
export function text(maxLength: number): v.GenericSchema<string> {
  return v.pipe(
    v.string('required'),
    v.trim(),
    v.maxLength(maxLength, 'text_too_long'),
    v.check(isStorable, 'bad_characters'),
  );
}

export function requiredText(maxLength: number): v.GenericSchema<string> {
  return v.pipe(text(maxLength), v.nonEmpty('required'));
}

export const Name = requiredText(200);
export const Reason = requiredText(2000);
export const Email = v.pipe(requiredText(254), v.toLowerCase(), v.rfcEmail('bad_email'));
export const Phone = v.pipe(text(40), v.regex(/^\+?[\d\s().-]{3,}$/, 'bad_phone'));

export const DateField = v.pipe(v.string('required'), v.check(isLocalDate, 'bad_date'));

/** Refuses swapped dates, whose empty answer would read as "nobody worked". */
export function datesInOrder<Input, Query extends Partial<DateRange>>(
  query: v.GenericSchema<Input, Query>,
): v.GenericSchema<Input, Query> {
  return v.pipe(
    query,
    v.check(({ from, to }) => !from || !to || from <= to, 'end_before_start'),
  );
}

const ISO_INSTANT = /^\d{4}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d{1,9})?)?(Z|[+-]\d\d:?\d\d)$/;

/** Takes any offset, and gives the canonical UTC spelling. */
export const InstantField = v.pipe(
  v.string('bad_instant'),
  v.regex(ISO_INSTANT, 'bad_instant'),
  v.check((input) => isLocalDate(input.slice(0, 10)) && !isNaN(Date.parse(input)), 'bad_instant'),
  v.transform((input) => toInstant(input)),
);

export const TimeZoneField = v.pipe(text(64), v.check(isTimeZone, 'bad_time_zone'));

export const Minutes = v.pipe(
  v.number('bad_minutes'),
  v.integer('bad_minutes'),
  v.minValue(0, 'bad_minutes'),
  v.maxValue(1_000_000_000),
);

/** The version of a record that the caller last saw. */
export const Version = v.pipe(
  v.number('required'),
  v.integer(),
  v.minValue(0),
  v.maxValue(2 ** 31 - 1),
);

/** An amount per hour. A decimal comma is accepted, but not "1,234", which reads two ways. */
export const RateField = v.pipe(
  v.string('bad_amount'),
  v.trim(),
  v.regex(/^\d{1,9}(\.\d{1,4}|,\d{1,2}|,\d{4})?$/, 'bad_amount'),
  v.transform((input) => normaliseRate(input.replace(',', '.'))),
);

export const Latitude = v.pipe(v.number(), v.minValue(-90), v.maxValue(90));
export const Longitude = v.pipe(v.number(), v.minValue(-180), v.maxValue(180));

/** A yes or no in a query string. */
export const QueryFlag = v.pipe(
  v.union([v.boolean(), v.picklist(['true', 'false'])]),
  v.transform((input) => String(input) === 'true'),
);

export const IdOrNone = v.union([v.literal('none'), Id]);

/** Spread into a query that can be narrowed by where the work is done. */
export const placeFilter = {
  siteId: v.optional(Id),
  clientId: v.optional(IdOrNone),
  segmentId: v.optional(IdOrNone),
};
export type PlaceFilter = Partial<Record<keyof typeof placeFilter, string>>;

/** The answer of a write that leaves no record to show. */
export const Done = v.object({});

/** A wall-clock time as people type it, given as `HH:mm`. */
export const TimeField = v.pipe(requiredText(20), v.transform(parseTime), v.string('bad_time'));

/** Monday is 1, Sunday 7. */
export const Weekday = v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(7));
export const Weekdays = v.pipe(v.array(Weekday), v.minLength(1, 'required'), v.maxLength(7));
