import type { Wordings } from './wording';

export const importProblems = {} as const satisfies Wordings;
