import { payPeriodRoutes } from '@timesheet/core/api/pay-periods';
import { lockPrices } from '../../db/locks';
import { onePage } from '../../db/paginate';
import { done, implement, type Feature } from '../../http/feature';
import { getEntry } from '../entries/read-entries';
import { carryEntries } from './carry-entries';
import { listFindings, runChecks } from './checks';
import { addCorrection, removeCorrection } from './corrections';
import { lockPeriod, unlockPeriod } from './lock-period';
import { readProgress } from './lock-progress';
import {
  createPeriod,
  getPeriod,
  listPeriods,
  removePeriod,
  rulebookOf,
  takePeriod,
} from './periods';
import { getSheet, listSummaries, readTotals } from './read-sheets';

export const payroll: Feature = {
  handlers: [
    implement(payPeriodRoutes.list, ({ db }, { query }) => listPeriods(db, query)),
    implement(payPeriodRoutes.get, ({ db }, { params }) => getPeriod(db, params.id)),
    implement(payPeriodRoutes.create, (ctx, { body }) => createPeriod(ctx, body)),
    implement(payPeriodRoutes.remove, (ctx, { params }) => done(removePeriod(ctx, params.id))),

    implement(payPeriodRoutes.lock, (ctx, { params, body }) => lockPeriod(ctx, params.id, body)),
    implement(payPeriodRoutes.unlock, (ctx, { params }) => unlockPeriod(ctx, params.id)),
    implement(payPeriodRoutes.lockProgress, async ({ db }, { params }) => ({
      percent: await readProgress(db, (await getPeriod(db, params.id)).id),
    })),
    implement(payPeriodRoutes.carry, async (ctx, { params, body }) => {
      const { start, end, locked } = await takePeriod(ctx.db, params.id);
      const entry = body.entryId ? await getEntry(ctx, body.entryId) : undefined;
      await lockPrices(ctx.db);
      return {
        carried: await carryEntries(ctx, {
          from: locked ? start : undefined,
          to: end,
          entryId: entry?.id,
        }),
      };
    }),

    implement(payPeriodRoutes.checklist, async (ctx, { params }) =>
      onePage(await runChecks(ctx, await getPeriod(ctx.db, params.id))),
    ),
    implement(payPeriodRoutes.findings, async (ctx, { params, query }) =>
      listFindings(ctx, await getPeriod(ctx.db, params.id), params.check, query),
    ),
    implement(payPeriodRoutes.totals, async (ctx, { params }) => {
      const period = await getPeriod(ctx.db, params.id);
      const { companyRules, sets } = await rulebookOf(ctx, period);
      return {
        totals: await readTotals(ctx, period, 'submitted'),
        ruleSet: companyRules,
        rules: sets[companyRules],
      };
    }),
    implement(payPeriodRoutes.people, async (ctx, { params, query }) =>
      listSummaries(ctx, await getPeriod(ctx.db, params.id), query),
    ),
    implement(payPeriodRoutes.sheet, async (ctx, { params }) =>
      getSheet(ctx, await getPeriod(ctx.db, params.id), params.userId),
    ),

    implement(payPeriodRoutes.addCorrection, (ctx, { params, body }) =>
      addCorrection(ctx, params.id, body),
    ),
    implement(payPeriodRoutes.removeCorrection, (ctx, { params }) =>
      done(removeCorrection(ctx, params.id, params.correctionId)),
    ),
  ],
};
