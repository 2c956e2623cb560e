import type { Wordings } from './wording';

export const planningProblems = {} as const satisfies Wordings;
