import { ruleSetRoutes } from '@timesheet/core/api/rule-sets';
import { onePage } from '../../db/paginate';
import { implement, type Feature } from '../../http/feature';
import { getPersonRules, getRuleSet, saveRuleSet, setPersonRules } from './edit-rules';
import { listHolidayRegions, listHolidays } from './holidays';

export const labour: Feature = {
  handlers: [
    implement(ruleSetRoutes.get, (ctx, { params }) => getRuleSet(ctx, params.name)),
    implement(ruleSetRoutes.save, (ctx, { params, body }) => saveRuleSet(ctx, params.name, body)),
    implement(ruleSetRoutes.reset, (ctx, { params }) => saveRuleSet(ctx, params.name, null)),
    implement(ruleSetRoutes.ofPerson, (ctx, { params }) => getPersonRules(ctx, params.id)),
    implement(ruleSetRoutes.setForPerson, (ctx, { params, body }) =>
      setPersonRules(ctx, params.id, body),
    ),
    implement(ruleSetRoutes.regions, async ({ actor, services }) =>
      onePage(await listHolidayRegions(services.scripts, actor.language)),
    ),
    implement(ruleSetRoutes.holidays, async ({ actor, services }, { query }) =>
      onePage(
        await listHolidays(services.scripts, {
          region: query.region,
          years: [query.year],
          language: actor.language,
        }),
      ),
    ),
  ],
};
