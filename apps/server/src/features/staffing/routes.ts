import { staffingRoutes } from '@timesheet/core/api/staffing';
import { onePage } from '../../db/paginate';
import { done, implement, type Feature } from '../../http/feature';
import { listCandidates } from './candidates';
import { claimShift } from './claim-shift';
import {
  approveHandover,
  declineHandover,
  listOffers,
  offerShift,
  withdrawFromOffer,
} from './offers';
import { listVacancies } from './vacancies';

export const staffing: Feature = {
  handlers: [
    implement(staffingRoutes.candidates, async (ctx, { query }) =>
      onePage(await listCandidates(ctx, query)),
    ),
    implement(staffingRoutes.vacancies, async (ctx) => onePage(await listVacancies(ctx))),
    implement(staffingRoutes.offers, async (ctx) => onePage(await listOffers(ctx))),
    implement(staffingRoutes.claim, (ctx, { params }) => done(claimShift(ctx, params.id))),
    implement(staffingRoutes.offer, (ctx, { params }) => done(offerShift(ctx, params.id))),
    implement(staffingRoutes.withdraw, (ctx, { params }) =>
      done(withdrawFromOffer(ctx, params.id)),
    ),
    implement(staffingRoutes.approve, (ctx, { params, body }) =>
      done(approveHandover(ctx, params.id, body.takerId)),
    ),
    implement(staffingRoutes.decline, (ctx, { params, body }) =>
      done(declineHandover(ctx, params.id, body.takerId)),
    ),
  ],
};
