import type { Language } from '../languages';

export interface Wording extends Record<Language, string> {
  status: 400 | 401 | 403 | 404 | 409 | 413 | 429 | 500 | 503;
}

/** `{name}` in a sentence stands for the value of that name. */
export type Wordings = Record<string, Wording>;
