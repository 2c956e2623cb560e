/**
 * A topic is a kind of record. A read is refetched when one of its route's topics changes, by a
 * write from this device or by a hint on the live socket.
 */
export const TOPICS = [
  'absences',
  'account',
  'clients',
  'company',
  'entries',
  'kiosks',
  'messages',
  'missions',
  'notices',
  'payPeriods',
  'people',
  'rates',
  'segments',
  'shifts',
  'sites',
  'skills',
  'statements',
  'vacancies',
] as const;
export type Topic = (typeof TOPICS)[number];

export const LIVE_PATH = '/live';

/** A phone sends this first; a browser is known by its cookie. */
export interface LiveHello {
  token: string;
}

/** Frames name topics only: the data itself always comes through a scoped route. */
export type LiveFrame = { type: 'ready' } | { type: 'changed'; topics: Topic[] };
