import type { Wordings } from './wording';

export const billingProblems = {} as const satisfies Wordings;
