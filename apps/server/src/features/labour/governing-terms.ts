/**
 * One set of rules governs each person's week: those of the first locked period that paid any of
 * it, or else today's. Editing the rules therefore never reprices hours that are already paid.
 */
import { isDeepStrictEqual } from 'node:util';
import type { OwnRules, Rulebook } from '@timesheet/core/labour/rulebook';
import type { Terms } from '@timesheet/core/labour/work';
import { getOrAdd, groupBy, unique } from '@timesheet/core/lists';
import type { TermsOn } from '@timesheet/core/payroll/pay-lines';
import { weekOf, widen, type DateRange, type LocalDate } from '@timesheet/core/time/dates';
import { isAnyOf } from '../../db/expressions';
import type { Db } from '../../db/transaction';
import { termsIn, type TermsFor } from './rulebook';

type Person = OwnRules & { id: string };
type ReadTerms = (
  people: readonly Person[],
  range: DateRange,
) => Promise<(person: Person) => TermsOn>;

export function termsReader(db: Db, today: Rulebook): ReadTerms {
  const termsToday = termsIn(today);
  const termsByPeriod = new Map<string, TermsFor>();
  const weeks = new Map<LocalDate, DateRange>();

  async function readRulebooks(periodIds: string[]): Promise<void> {
    const unread = unique(periodIds).filter((id) => !termsByPeriod.has(id));
    if (unread.length === 0) return;
    const periods = await db
      .selectFrom('payPeriods')
      .select(['id', 'rulebook'])
      .where(isAnyOf('id', unread))
      .execute();
    for (const { id, rulebook } of periods) {
      termsByPeriod.set(
        id,
        !rulebook || isDeepStrictEqual(rulebook, today) ? termsToday : termsIn(rulebook),
      );
    }
  }

  return async (people, range) => {
    const { from, to } = widen(range, 6);
    const sheets = await db
      .selectFrom('paySheets')
      .innerJoin('payPeriods', 'payPeriods.id', 'periodId')
      .select(['userId', 'periodId', 'firstDate', 'lastDate', 'rules', 'labourTerms'])
      .where(
        isAnyOf(
          'userId',
          people.map(({ id }) => id),
        ),
      )
      .where('lastDate', '>=', from)
      .where('firstDate', '<=', to)
      .orderBy('lockNumber')
      .execute();
    await readRulebooks(sheets.map(({ periodId }) => periodId));
    const sheetsByPerson = groupBy(sheets, ({ userId }) => userId);

    return (person) => {
      const currentTerms = termsToday(person);
      const frozenSheets = (sheetsByPerson.get(person.id) ?? []).map((sheet) => ({
        terms: termsByPeriod.get(sheet.periodId)?.(sheet),
        ...sheet,
      }));
      return (date): Terms => {
        const week = getOrAdd(weeks, date, () => weekOf(date, today.weekStartsOn));
        const sheet = frozenSheets.find(
          ({ firstDate, lastDate }) => firstDate <= week.to && lastDate >= week.from,
        );
        return sheet?.terms ?? currentTerms;
      };
    };
  };
}
