import type { Wordings } from './wording';

export const organisationProblems = {} as const satisfies Wordings;
