import type { Wordings } from './wording';

export const messageProblems = {} as const satisfies Wordings;
