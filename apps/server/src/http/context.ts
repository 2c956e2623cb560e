import type { Topic } from '@timesheet/core/api/topics';
import type { Language } from '@timesheet/core/languages';
import type { ActorRole } from '@timesheet/core/roles';
import { toInstant, type Instant } from '@timesheet/core/time/instants';
import type { FastifyBaseLogger } from 'fastify';
import type { Selection } from 'kysely';
import type { Database } from '../db/database';
import type { DB } from '../db/schema.generated';
import type { Db } from '../db/transaction';
import type { Geocoder } from '../ports/geocoder';
import type { Mailer } from '../ports/mailer';
import type { HintBus } from '../realtime/hint-bus';
import type { Audience, Hint } from '../realtime/hints';
import type { Settings } from '../settings';
import type { ScriptRunner } from '../subprocess/script-runner';
import type { Tokens } from './tokens';

export interface Services {
  database: Database;
  /** Null when mail is off. */
  mailer: Mailer | null;
  geocoder: Geocoder | null;
  scripts: ScriptRunner;
  now: () => Date;
  settings: Settings;
  tokens: Tokens;
  hints: HintBus;
  log: FastifyBaseLogger;
}

/** Who is asking, as the database has them now rather than as their token says. */
export interface Actor {
  id: string;
  name: string;
  role: ActorRole;
  clientId: string | null;
  /** The sites of a narrowed manager, a client user or a kiosk. Null is every site. */
  siteIds: string[] | null;
  active: boolean;
  /** Set for a revoked kiosk, which can still hand in what it recorded before. */
  revokedAt?: Instant | null;
  language: Language;
  sessionId: string;
}

/** One transaction in one company. */
export interface CompanyContext {
  db: Db;
  company: Selection<DB, 'companies', (typeof COMPANY_COLUMNS)[number]>;
  now: Instant;
  services: Services;
  /** Tells open screens to refetch, once the transaction has committed. */
  announce: (topic: Topic, audience?: Audience) => void;
}

export interface Context extends CompanyContext {
  actor: Actor;
}

export const COMPANY_COLUMNS = [
  'companies.id',
  'companies.name',
  'companies.mode',
  'companies.timeZone',
  'companies.weekStartsOn',
  'companies.currency',
  'companies.rules',
  'companies.locationEnabled',
  'companies.twoStepRequired',
  'companies.emailConfirmed',
] as const;

export async function inTransaction<Result>(
  services: Services,
  companyId: string,
  work: (ctx: Omit<CompanyContext, 'company'>) => Promise<Result>,
): Promise<Result> {
  const hints: Hint[] = [];
  const result = await services.database.inCompany(companyId, (db) =>
    work({
      db,
      services,
      now: toInstant(services.now()),
      announce: (topic, audience) => void hints.push({ companyId, topic, ...audience }),
    }),
  );
  services.hints.publish(hints);
  return result;
}

/** For public routes and jobs, which have a company but no signed-in actor. */
export function withCompany<Result>(
  services: Services,
  companyId: string,
  work: (ctx: CompanyContext) => Promise<Result>,
): Promise<Result> {
  return inTransaction(services, companyId, async (ctx) => {
    const company = await ctx.db
      .selectFrom('companies')
      .select(COMPANY_COLUMNS)
      .executeTakeFirstOrThrow();
    return work({ ...ctx, company });
  });
}
