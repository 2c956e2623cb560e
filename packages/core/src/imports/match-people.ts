/**
 * Which person is each row? A payroll number, an e-mail address or a sign-in name decides first.
 * A name decides only among the people whom no row has claimed that way, and only if it fits one.
 */
import { ANSWERS } from '../api/imports';
import type { Person } from '../api/people';
import { getOrAdd } from '../lists';
import { indexStaff, personNameOf, toOptions, type StaffIndex } from './directory';
import { cellOf, type Reading, type Row } from './reading';
import { nameKey } from './text';

/** The holder of the row's number, address or sign-in name. Null when these contradict each other. */
export function identify(row: Row, staff: StaffIndex, reading: Reading): Person | null | undefined {
  const byNumber = staff.withNumber(row);
  const byEmail = staff.withEmail(row);
  const bySignInName = staff.withSignInName(row);
  if (!byNumber || byNumber === byEmail) return byEmail ?? bySignInName;

  const name = personNameOf(row);
  const isThem = name ? staff.named(name).includes(byNumber) : !row.email?.text;
  if (!byEmail && (isThem || byNumber === bySignInName)) return byNumber;
  if (byEmail && isThem)
    reading.refuse(cellOf(row, 'email'), 'import_email_of_another', { name: byEmail.name });
  else
    reading.refuse(cellOf(row, 'payrollNumber'), 'import_number_of_another', {
      name: byNumber.name,
    });
  return null;
}

function byName(row: Row, unclaimed: Person[], reading: Reading): Person | undefined {
  const namesakes = unclaimed.filter(
    ({ payrollNumber }) => !(payrollNumber && row.payrollNumber?.text),
  );
  const likely = namesakes.filter(({ email }) => !(email && row.email?.text));
  if (likely.length === 1 || namesakes.length === 0) return likely[0];
  const answer = reading.ask(
    { ...cellOf(row, 'name'), text: personNameOf(row) },
    {
      kind: 'namesake',
      subject: String(row.number),
      options: toOptions(namesakes),
      accepts: (given) => given === ANSWERS.new,
      // Another address is another person, unless the user knows better.
      assumed: likely.length === 0 ? ANSWERS.new : undefined,
    },
  );
  return namesakes.find(({ id }) => id === answer);
}

function refuseRepeats(rows: Row[], matches: Map<Row, Person | undefined>, reading: Reading): void {
  const firstRows = new Map<string, number>();
  for (const row of rows) {
    const email = row.email?.text.toLowerCase();
    const payrollNumber = row.payrollNumber?.text;
    const name = email || payrollNumber || row.signInName?.text ? '' : nameKey(personNameOf(row));
    const keys = [
      ['email', email, 'import_same_email'],
      ['payrollNumber', payrollNumber, 'import_same_number'],
      ['name', matches.get(row)?.id ?? name, 'import_same_person'],
    ] as const;
    for (const [field, key, problem] of keys) {
      const first = key ? getOrAdd(firstRows, `${field} ${key}`, () => row.number) : row.number;
      if (first === row.number) continue;
      reading.refuse(cellOf(row, field), problem, { row: first });
      break;
    }
  }
}

/** A row that matches nobody is a new person. */
export function matchPeople(
  rows: Row[],
  people: Person[],
  reading: Reading,
): Map<Row, Person | undefined> {
  const staff = indexStaff(people);
  const matches = new Map(rows.map((row) => [row, identify(row, staff, reading) ?? undefined]));
  const claimed = new Set(matches.values());
  for (const row of rows) {
    if (matches.get(row)) continue;
    const unclaimed = staff.named(personNameOf(row)).filter((person) => !claimed.has(person));
    matches.set(row, byName(row, unclaimed, reading));
  }
  refuseRepeats(rows, matches, reading);
  return matches;
}
