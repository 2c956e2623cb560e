import { billingRoutes } from '@timesheet/core/api/billing';
import { statementRoutes } from '@timesheet/core/api/statements';
import { equalsIfGiven, isAnyOf } from '../../db/expressions';
import { onePage } from '../../db/paginate';
import { done, implement, type Feature } from '../../http/feature';
import { readBillingTerms, saveBillingTerms } from './client-terms';
import { listDrafts, previewStatement } from './draft-statements';
import { issueStatements } from './issue-statements';
import { readMargin } from './read-margin';
import { getStatement, listStatements } from './read-statements';
import { listSkippedDates } from './skipped-dates';
import { listSpecialRates, removeSpecialRate, setSpecialRate } from './special-rates';
import { statementCsv } from './statement-csv';
import { statementPdf } from './statement-pdf';
import { voidStatement } from './void-statement';
import { xeroCsv } from './xero-csv';

export const billing: Feature = {
  handlers: [
    implement(statementRoutes.drafts, async (ctx, { query }) =>
      onePage(await listDrafts(ctx, query)),
    ),
    implement(statementRoutes.skippedDates, async ({ db }, { query }) =>
      onePage(await listSkippedDates(db, query)),
    ),
    implement(statementRoutes.preview, (ctx, { params, query }) =>
      previewStatement(ctx, params.id, query),
    ),
    implement(statementRoutes.issue, async (ctx, { body }) => {
      const ids = await issueStatements(ctx, body, body.clients);
      return listStatements(ctx, isAnyOf('id', ids), { limit: ids.length });
    }),
    implement(statementRoutes.list, (ctx, { query }) =>
      listStatements(ctx, equalsIfGiven('clientId', query.clientId), query),
    ),
    implement(statementRoutes.get, (ctx, { params }) => getStatement(ctx, params.id)),
    implement(statementRoutes.void, async (ctx, { params, body }) => {
      await voidStatement(ctx, params.id, body.reason);
      return getStatement(ctx, params.id);
    }),
    implement(statementRoutes.pdf, (ctx, { params }) => statementPdf(ctx, params.id)),
    implement(statementRoutes.csv, (ctx, { params }) => statementCsv(ctx, params.id)),
    implement(statementRoutes.xero, (ctx, { query }) => xeroCsv(ctx, query)),

    implement(billingRoutes.terms, (ctx, { params }) => readBillingTerms(ctx, params.id)),
    implement(billingRoutes.setTerms, (ctx, { params, body }) =>
      saveBillingTerms(ctx, params.id, body),
    ),
    implement(billingRoutes.specialRates, async (ctx, { params }) =>
      onePage(await listSpecialRates(ctx, params.id)),
    ),
    implement(billingRoutes.setSpecialRate, (ctx, { params, body }) =>
      done(setSpecialRate(ctx, params.id, body)),
    ),
    implement(billingRoutes.removeSpecialRate, (ctx, { params }) =>
      done(removeSpecialRate(ctx, params.id)),
    ),
    implement(billingRoutes.margin, (ctx, { query }) => readMargin(ctx, query)),
  ],
};
