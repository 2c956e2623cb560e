import { exportRoutes, importRoutes } from '@timesheet/core/api/imports';
import { implement, type Feature } from '../../http/feature';
import { getSite } from '../sites/read-sites';
import { exportList, exportShifts, exportTemplate } from './export-lists';
import { importUpload } from './import-upload';
import { pinSites } from './pin-sites';
import { readFile, readText } from './read-file';
import { assertMayImport, reviewImport } from './review-import';

export const imports: Feature = {
  handlers: [
    implement(importRoutes.review, async (ctx, { body: { source, ...request } }) => {
      const { kind } = request;
      assertMayImport(ctx, kind);
      const sheets =
        'pasted' in source
          ? await readText(kind, source.pasted)
          : await readFile(kind, Buffer.from(source.base64, 'base64'));
      return reviewImport(ctx, sheets, request);
    }),
    implement(importRoutes.people, (ctx, input) => importUpload(ctx, 'people', input)),
    implement(importRoutes.sites, (ctx, input) => importUpload(ctx, 'sites', input)),
    implement(importRoutes.clients, (ctx, input) => importUpload(ctx, 'clients', input)),
    implement(importRoutes.shifts, async (ctx, input) => {
      if (input.query.siteId) await getSite(ctx, input.query.siteId);
      return importUpload(ctx, 'shifts', input);
    }),
    implement(importRoutes.template, async (ctx, { query }) =>
      exportTemplate(ctx, query.kind, query.language),
    ),
    implement(exportRoutes.people, (ctx, { query }) => exportList(ctx, 'people', query.language)),
    implement(exportRoutes.sites, (ctx, { query }) => exportList(ctx, 'sites', query.language)),
    implement(exportRoutes.clients, (ctx, { query }) => exportList(ctx, 'clients', query.language)),
    implement(exportRoutes.shifts, async (ctx, { query }) => {
      if (query.siteId) await getSite(ctx, query.siteId);
      return exportShifts(ctx, query);
    }),
  ],
  jobs: [pinSites],
};
