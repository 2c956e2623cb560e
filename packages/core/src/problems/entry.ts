import type { Wordings } from './wording';

export const entryProblems = {} as const satisfies Wordings;
