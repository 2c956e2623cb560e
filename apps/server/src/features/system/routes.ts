import { ApiError } from '@timesheet/core/api/error';
import { systemRoutes } from '@timesheet/core/api/system';
import { ROUTES } from '@timesheet/core/api/table';
import { implement, type Feature } from '../../http/feature';
import { deleteFailedMail } from '../../jobs/mail';
import { openApiDocument } from './openapi';

let document: Record<string, unknown> | undefined;

export const system: Feature = {
  handlers: [
    implement(systemRoutes.health, ({ database }) =>
      database.systemPool.query('SELECT').then(
        () => ({ status: 'ok' }) as const,
        () => new ApiError('unavailable'),
      ),
    ),
    implement(systemRoutes.openApi, () => Promise.resolve((document ??= openApiDocument(ROUTES)))),
  ],
  jobs: [deleteFailedMail],
};
