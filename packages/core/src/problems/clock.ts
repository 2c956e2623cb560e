import type { Wordings } from './wording';

export const clockProblems = {} as const satisfies Wordings;
