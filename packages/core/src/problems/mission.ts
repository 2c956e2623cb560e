import type { Wordings } from './wording';

export const missionProblems = {} as const satisfies Wordings;
