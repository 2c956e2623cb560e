import { createHash } from 'node:crypto';
import type { CallApi } from '@timesheet/core/api/route';
import type { DateRange, LocalDate } from '@timesheet/core/time/dates';
import type { Instant } from '@timesheet/core/time/instants';
import type { PersonKey } from './cast';
import type { Missions } from './missions';
import type { Places } from './places';

export interface DemoPerson {
  id: string;
  name: string;
  api: CallApi;
}

export interface Agency extends Places {
  companyId: string;
  people: Record<PersonKey, DemoPerson>;
  missions: Missions;
}

/** Something that someone did, and when. */
export interface Deed {
  at: Instant;
  run: () => Promise<unknown>;
}

export interface Demo extends Agency {
  now: Instant;
  today: LocalDate;
  thisWeek: DateRange;
  /** The Monday on which the history starts. */
  firstDay: LocalDate;
  /** Runs deeds in time order, each with the server's clock set to it. Future ones are left out. */
  play: (deeds: Deed[]) => Promise<void>;
}

/** A whole number from `min` to `max` that looks random, and is always the same for a key. */
export function vary(key: string, min: number, max: number): number {
  return min + (createHash('sha256').update(key).digest().readUInt32BE() % (max - min + 1));
}
