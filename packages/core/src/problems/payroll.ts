import type { Wordings } from './wording';

export const payrollProblems = {} as const satisfies Wordings;
