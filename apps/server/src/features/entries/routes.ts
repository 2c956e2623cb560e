import { decisionRoutes, type SeenEntry } from '@timesheet/core/api/decisions';
import { entryRoutes, type Entry } from '@timesheet/core/api/entries';
import { ApiError } from '@timesheet/core/api/error';
import { assertTypedTimes } from '@timesheet/core/entries/typed-times';
import { only } from '@timesheet/core/lists';
import { onePage } from '../../db/paginate';
import type { Context } from '../../http/context';
import { implement, type Feature } from '../../http/feature';
import { withWarnings } from '../labour/read-warnings';
import { addEntries } from './add-entries';
import { correctEntry } from './correct-entry';
import { decideEntries, type Decision } from './decide-entries';
import { dismissConflict } from './dismiss-conflict';
import { erasePositions } from './erase-positions';
import { getEntry, listEntries, summariseEntries } from './read-entries';
import { readHistory } from './read-history';
import { recordPunch } from './record-punch';

async function decideOne(ctx: Context, seen: SeenEntry, decision: Decision): Promise<Entry> {
  const [refusal] = (await decideEntries(ctx, [seen], decision)).skipped;
  if (refusal) throw new ApiError(refusal.problem);
  return getEntry(ctx, seen.id);
}

export const entries: Feature = {
  jobs: [erasePositions],
  handlers: [
    implement(entryRoutes.list, async (ctx, { query }) => {
      const page = await listEntries(ctx, query);
      return query.warnings ? { ...page, items: await withWarnings(ctx, page.items) } : page;
    }),
    implement(entryRoutes.summary, (ctx, { query }) => summariseEntries(ctx, query)),
    implement(entryRoutes.get, (ctx, { params }) => getEntry(ctx, params.id)),
    implement(entryRoutes.history, async (ctx, { params }) =>
      onePage(await readHistory(ctx, params.id)),
    ),
    implement(entryRoutes.punch, (ctx, { params, body }) => recordPunch(ctx, params.id, body)),
    implement(entryRoutes.create, async (ctx, { body }) =>
      getEntry(ctx, only(await addEntries(ctx, [body]))),
    ),
    implement(entryRoutes.correct, async (ctx, { params, body }) => {
      await correctEntry(ctx, params.id, body);
      return getEntry(ctx, params.id);
    }),

    implement(decisionRoutes.validate, (ctx, { params, body }) =>
      decideOne(ctx, { ...params, ...body }, { type: 'entry.validated' }),
    ),
    implement(decisionRoutes.reject, (ctx, { params, body }) => {
      const { reason, proposal } = body;
      if (proposal) assertTypedTimes(proposal.clockIn, proposal.clockOut, proposal.breakMin);
      return decideOne(ctx, { ...params, ...body }, { type: 'entry.rejected', reason, proposal });
    }),
    implement(decisionRoutes.reopen, (ctx, { params, body }) =>
      decideOne(ctx, { ...params, ...body }, { type: 'entry.reopened', reason: body.reason }),
    ),
    implement(decisionRoutes.validateMany, (ctx, { body }) =>
      decideEntries(ctx, body.entries, { type: 'entry.validated' }, body),
    ),
    implement(decisionRoutes.reopenMany, (ctx, { body }) =>
      decideEntries(ctx, body.entries, { type: 'entry.reopened' }),
    ),
    implement(decisionRoutes.dismissConflict, async (ctx, { params, body }) => {
      await dismissConflict(ctx, { ...params, ...body }, body.reason);
      return getEntry(ctx, params.id);
    }),
  ],
};
