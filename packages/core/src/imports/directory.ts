import { ANSWERS, type Question } from '../api/imports';
import type { Person } from '../api/people';
import { byId, groupBy } from '../lists';
import { questionId, type Cell, type Reading, type Row } from './reading';
import { nameKey, titleKey, toSingleLine } from './text';

export interface Named {
  id: string;
  name: string;
  active: boolean;
  code?: string;
  address?: string;
}

const MAX_OPTIONS = 20;

export function toOptions(records: (Named & Partial<Person>)[]): Question['options'] {
  return records.slice(0, MAX_OPTIONS).map((record) => ({
    value: record.id,
    label: record.name,
    detail: [record.email ?? record.signInName, record.payrollNumber, record.address, record.code]
      .filter(Boolean)
      .join(' · '),
  }));
}

/** The only one; else the only one still active. */
export function soleMatch<Item extends Named>(matches: Item[]): Item | undefined {
  const likely = matches.length > 1 ? matches.filter(({ active }) => active) : matches;
  return likely.length === 1 ? likely[0] : undefined;
}

/** Finds the record that a cell names, and asks when there is none or several. */
export function nameReader<Item extends Named>(
  reading: Reading,
  kind: 'site' | 'client' | 'segment' | 'mission',
  records: Item[],
  { scope = '', optional = true } = {},
): (cell: Cell | undefined) => Item | undefined {
  const ids = byId(records);
  const names = groupBy(records, ({ name }) => titleKey(name));
  const codes = groupBy(records, ({ code }) => code && titleKey(code));
  const accepts = (answer: string): boolean =>
    ids.has(answer) || (optional && answer === ANSWERS.none);
  return (cell) => {
    if (!cell?.text) return undefined;
    const key = titleKey(cell.text);
    const matches = codes.get(key) ?? names.get(key) ?? [];
    const subject = scope + key;
    const sole = soleMatch(matches);
    // A record that an answer has just created matches by name, yet its question must stay in sight.
    if (sole && !reading.answers[questionId(kind, subject)]) return sole;
    return ids.get(
      reading.ask(cell, { kind, subject, options: toOptions(matches), accepts }) ?? '',
    );
  };
}

const NAME_SUFFIX = /^(?:jr|sr|ii|iii|iv|phd|md|rn)\.?$/i;

/** One name from "Name", from "First name" and "Last name", or from "Lecœur, Éloïse". */
export function personNameOf({ name, firstName, lastName }: Row): string {
  const [last, first, ...rest] = name?.text.split(/ ?, ?/) ?? [];
  const isReversed = first && rest.length === 0 && !NAME_SUFFIX.test(first);
  const whole = isReversed ? `${first} ${last}` : name?.text;
  return toSingleLine(whole || `${firstName?.text ?? ''} ${lastName?.text ?? ''}`);
}

/** A spreadsheet turns "00017" into 17. */
export const withoutZeros = (number: string): string => number.replace(/^0+(?=\d+$)/, '');

export interface StaffIndex {
  withEmail: (row: Row) => Person | undefined;
  withNumber: (row: Row) => Person | undefined;
  withSignInName: (row: Row) => Person | undefined;
  named: (name: string) => Person[];
}

export function indexStaff(people: Person[]): StaffIndex {
  const emails = new Map(people.map((person) => [person.email, person]));
  const signInNames = new Map(people.map((person) => [person.signInName, person]));
  const numbers = groupBy(
    people,
    ({ payrollNumber }) => payrollNumber && withoutZeros(payrollNumber),
  );
  const names = groupBy(people, ({ name }) => nameKey(name));
  return {
    withEmail: ({ email }) => emails.get(email?.text.toLowerCase() ?? ''),
    withSignInName: ({ signInName }) => signInNames.get(signInName?.text ?? ''),
    withNumber({ payrollNumber: { text } = { text: '' } }) {
      const holders = numbers.get(withoutZeros(text));
      return holders?.find(({ payrollNumber }) => payrollNumber === text) ?? holders?.[0];
    },
    named: (name) => names.get(nameKey(name)) ?? [],
  };
}
