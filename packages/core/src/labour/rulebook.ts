import type { RuleSet } from './rule-set';
import type { RuleSetName } from './rule-set-names';
import type { PersonalTerms } from './work';

/** All of a company's rules at one moment. Locking a period keeps a copy. */
export interface Rulebook {
  companyRules: RuleSetName;
  sets: Record<RuleSetName, RuleSet>;
  weekStartsOn: number;
  currency: string;
}

/** What sets a person apart. With no set of their own, they follow the company's. */
export interface OwnRules {
  rules: RuleSetName | null;
  labourTerms: PersonalTerms | null;
}
