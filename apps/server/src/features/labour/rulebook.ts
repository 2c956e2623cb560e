import type { OwnRules, Rulebook } from '@timesheet/core/labour/rulebook';
import { STATUTORY_RULES } from '@timesheet/core/labour/statutory-rules';
import type { Terms } from '@timesheet/core/labour/work';
import { getOrAdd } from '@timesheet/core/lists';
import type { CompanyContext } from '../../http/context';
import { createHolidayPredicate } from './holidays';

export type Books = Pick<CompanyContext, 'db' | 'company' | 'services'>;
export type TermsFor = (person: OwnRules) => Terms;

export async function loadRulebook({ db, company }: Books): Promise<Rulebook> {
  const edited = await db.selectFrom('ruleSets').select(['name', 'rules']).execute();
  return {
    companyRules: company.rules,
    sets: {
      ...STATUTORY_RULES,
      ...Object.fromEntries(edited.map(({ name, rules }) => [name, rules])),
    },
    weekStartsOn: company.weekStartsOn,
    currency: company.currency,
  };
}

/** People with the same rules get the same object, so that their weeks are counted once. */
export function termsIn({ companyRules, sets, weekStartsOn, currency }: Rulebook): TermsFor {
  const known = new Map<string, Terms>();
  return ({ rules: ownSet, labourTerms }) =>
    getOrAdd(known, `${ownSet ?? companyRules} ${JSON.stringify(labourTerms)}`, () => {
      const rules = sets[ownSet ?? companyRules];
      return {
        ...labourTerms,
        rules,
        weekStartsOn,
        currency,
        isHoliday: createHolidayPredicate(rules),
      };
    });
}

/** Gives the rules that govern a person now. */
export async function loadTerms(ctx: Books): Promise<TermsFor> {
  return termsIn(await loadRulebook(ctx));
}
