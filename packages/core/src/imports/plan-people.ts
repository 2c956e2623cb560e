import { NewPerson, type Person } from '../api/people';
import { unique } from '../lists';
import { rateReader } from './conventions';
import { nameReader, personNameOf, withoutZeros, type Named } from './directory';
import { matchPeople } from './match-people';
import { readDuration } from './read-time';
import { cellOf, type Cell, type Reading, type Row } from './reading';
import { changesTo, type Step } from './steps';
import { nameKey, titleKey } from './text';
import { readActive, readLanguage, readRole } from './words';

export type PersonValues = NewPerson & { active?: boolean };

export const SITE_SEPARATOR = ' | ';

/** "LECOEUR Eloise" is no correction of "Éloïse Lecœur". */
function chooseName(row: Row, known: string | undefined): string {
  const given = personNameOf(row);
  if (!known || given === known) return given;
  // An empty or missing first or last name must not erase that half.
  const isWhole = row.name?.text || (row.firstName?.text && row.lastName?.text);
  if (!isWhole) return known;
  if (nameKey(given) !== nameKey(known)) return given;
  const isCareful = /\p{Lu}\p{Ll}/u.test(given) && !/\p{Lu}{3}/u.test(given);
  return isCareful && titleKey(given) === titleKey(known) ? given : known;
}

/** A spreadsheet drops a number's spaces, plus sign and leading zeros: that is no change. */
function unlessSame(
  given: string | undefined,
  known: string | null | undefined,
  strip: (text: string) => string,
): string | undefined {
  return given && known && given.length <= known.length && strip(given) === strip(known)
    ? known
    : given;
}

const digitsOf = (phone: string): string => withoutZeros(phone.replace(/\D/g, ''));

/** A spreadsheet shows a long number as 3.364E+10, and saves it with those digits gone. */
const unlessRounded = (text: string): string | undefined =>
  /^\d([.,]\d+)?E\+\d+$/i.test(text) ? undefined : text;

/** Returns a function that plans one of `rows`, or gives undefined for a row with an error. */
export function createPersonPlanner(
  rows: Row[],
  known: { people: Person[]; clients: Named[]; sites: Named[] },
  reading: Reading,
): (row: Row) => Step<PersonValues> | undefined {
  const matches = matchPeople(rows, known.people, reading);
  const readRate = rateReader(
    reading,
    rows.map((row) => row.hourlyCost),
  );
  const readClient = nameReader(reading, 'client', known.clients, { optional: false });
  const readSite = nameReader(reading, 'site', known.sites, { optional: false });
  const readDigits = (cell?: Cell): string | undefined =>
    reading.read(cell, unlessRounded, 'import_rounded_number');
  const readSites = (cell: Cell): string[] =>
    unique(
      cell.text.split(SITE_SEPARATOR).flatMap((text) => readSite({ ...cell, text })?.id ?? []),
    );

  return (row) => {
    const before = matches.get(row);
    const role = readRole(reading, row.role) ?? before?.role ?? 'employee';
    const active = readActive(reading, row.active);
    const name = chooseName(row, before?.name);
    if (!name) reading.refuse(cellOf(row, 'name'), 'import_no_name');
    const person = reading.check(row, NewPerson, {
      name,
      role,
      email: row.email?.text || undefined,
      phone: unlessSame(readDigits(row.phone), before?.phone, digitsOf),
      payrollNumber: unlessSame(readDigits(row.payrollNumber), before?.payrollNumber, withoutZeros),
      hourlyCost: role === 'client' ? undefined : readRate(row.hourlyCost),
      contractMin: reading.read(
        row.contractMin,
        (text) => readDuration(text, 'hours'),
        'import_bad_hours',
      ),
      language: reading.read(row.language, readLanguage, 'import_bad_language'),
      clientId: role === 'client' ? readClient(row.clientId)?.id : undefined,
      siteIds:
        (role === 'manager' || role === 'client') && row.siteIds?.text
          ? readSites(row.siteIds)
          : undefined,
    });
    if (!person) return undefined;
    const values = { active, ...person };
    return before ? { row, before, values: changesTo(before, values) } : { row, values };
  };
}
