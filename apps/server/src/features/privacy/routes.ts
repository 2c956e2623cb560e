import { privacyRoutes } from '@timesheet/core/api/privacy';
import { done, implement, type Feature } from '../../http/feature';
import { anonymisePerson } from './anonymise-person';
import { companyArchive, ownArchive } from './archives';
import { closeCompany, eraseCompany } from './close-company';

export const privacy: Feature = {
  handlers: [
    implement(privacyRoutes.companyArchive, companyArchive),
    implement(privacyRoutes.ownArchive, async (ctx) => ownArchive(ctx)),
    implement(privacyRoutes.anonymise, (ctx, { params, body }) =>
      done(anonymisePerson(ctx, params.id, body)),
    ),
    implement(privacyRoutes.closeCompany, (ctx, { body }) => done(closeCompany(ctx, body))),
  ],
  jobs: [eraseCompany],
};
