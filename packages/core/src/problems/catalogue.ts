import type { Language } from '../languages';
import { accountProblems } from './account';
import { billingProblems } from './billing';
import { clockProblems } from './clock';
import { entryProblems } from './entry';
import { generalProblems } from './general';
import { importProblems } from './import';
import { messageProblems } from './message';
import { missionProblems } from './mission';
import { organisationProblems } from './organisation';
import { payrollProblems } from './payroll';
import { planningProblems } from './planning';
import { privacyProblems } from './privacy';

/** Every refusal, worded once for the API and the screens. A schema's message is a name here. */
export const PROBLEMS = {
  ...generalProblems,
  ...accountProblems,
  ...billingProblems,
  ...clockProblems,
  ...entryProblems,
  ...importProblems,
  ...messageProblems,
  ...missionProblems,
  ...organisationProblems,
  ...payrollProblems,
  ...planningProblems,
  ...privacyProblems,
};

export type Problem = keyof typeof PROBLEMS;
export type ProblemValues = Record<string, string | number>;

export function isProblem(name: unknown): name is Problem {
  return typeof name === 'string' && Object.hasOwn(PROBLEMS, name);
}

export function describeProblem(
  problem: Problem,
  language: Language,
  values: ProblemValues = {},
): string {
  return PROBLEMS[problem][language].replace(/\{(\w+)\}/g, (_match, name: string) =>
    String(values[name] ?? ''),
  );
}
