import { companyRoutes, type SetUpProgress } from '@timesheet/core/api/company';
import { sql } from 'kysely';
import type { Context } from '../../http/context';
import { implement, type Feature } from '../../http/feature';
import { updateCompany } from './update-company';

function readSetUpProgress({ db, actor }: Context): Promise<SetUpProgress> {
  return db
    .selectNoFrom([
      sql<boolean>`EXISTS (SELECT FROM sites)`.as('hasSite'),
      sql<boolean>`EXISTS (SELECT FROM users WHERE id <> ${actor.id})`.as('hasPeople'),
      sql<boolean>`EXISTS (SELECT FROM shifts)`.as('hasShift'),
      sql<boolean>`EXISTS (SELECT FROM time_entries)`.as('hasEntry'),
    ])
    .executeTakeFirstOrThrow();
}

export const company: Feature = {
  handlers: [
    implement(companyRoutes.update, (ctx, { body }) => updateCompany(ctx, body)),
    implement(companyRoutes.setUpProgress, readSetUpProgress),
  ],
};
