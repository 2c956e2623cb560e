import type { Wordings } from './wording';

export const accountProblems = {} as const satisfies Wordings;
