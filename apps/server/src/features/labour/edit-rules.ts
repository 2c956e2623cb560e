import { ApiError, notFound } from '@timesheet/core/api/error';
import { ruleSetRoutes, type PersonRules, type RuleSetRecord } from '@timesheet/core/api/rule-sets';
import type { RuleSet } from '@timesheet/core/labour/rule-set';
import type { RuleSetName } from '@timesheet/core/labour/rule-set-names';
import { STATUTORY_RULES } from '@timesheet/core/labour/statutory-rules';
import * as v from 'valibot';
import { recordEvents } from '../../db/events';
import type { Context } from '../../http/context';
import { listHolidayRegions } from './holidays';
import { loadRulebook } from './rulebook';

export async function getRuleSet(ctx: Context, name: RuleSetName): Promise<RuleSetRecord> {
  const rules = (await loadRulebook(ctx)).sets[name];
  return { name, rules, edited: rules !== STATUTORY_RULES[name] };
}

/** Null brings the statutory values back. */
export async function saveRuleSet(
  ctx: Context,
  name: RuleSetName,
  rules: RuleSet | null,
): Promise<RuleSetRecord> {
  const region = rules?.holidayRegion;
  if (region) {
    const regions = await listHolidayRegions(ctx.services.scripts, ctx.actor.language);
    if (!regions.some(({ code }) => code === region))
      throw new ApiError('bad_region', { field: 'holidayRegion' });
  }
  await (rules
    ? ctx.db
        .insertInto('ruleSets')
        .values({ name, rules })
        .onConflict((conflict) => conflict.columns(['companyId', 'name']).doUpdateSet({ rules }))
        .execute()
    : ctx.db.deleteFrom('ruleSets').where('name', '=', name).execute());
  await recordEvents(ctx, [{ change: { type: 'rules.changed', name } }]);
  ctx.announce('company');
  return getRuleSet(ctx, name);
}

export async function getPersonRules({ db }: Context, userId: string): Promise<PersonRules> {
  const person = db.selectFrom('users').select(['rules', 'labourTerms']).where('id', '=', userId);
  const { rules, labourTerms } = (await person.executeTakeFirst()) ?? notFound();
  return v.parse(ruleSetRoutes.ofPerson.response, { rules, ...labourTerms });
}

export async function setPersonRules(
  ctx: Context,
  userId: string,
  own: PersonRules,
): Promise<PersonRules> {
  const { rules, ...labourTerms } = own;
  const update = ctx.db
    .updateTable('users')
    .set({ rules, labourTerms })
    .where('id', '=', userId)
    .returning('id');
  if (!(await update.executeTakeFirst())) notFound();
  await recordEvents(ctx, [{ userId, change: { type: 'rules.changed', name: rules } }]);
  ctx.announce('people', { userIds: [userId] });
  return own;
}
