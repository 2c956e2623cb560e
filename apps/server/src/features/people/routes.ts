import { peopleRoutes } from '@timesheet/core/api/people';
import { only } from '@timesheet/core/lists';
import { implement, type Feature } from '../../http/feature';
import { createPeople } from './create-people';
import { inviteAll, invitePerson } from './invite-people';
import { printInvites } from './invite-sheets';
import { countPeople, getPerson, listPeople } from './read-people';
import { updatePeople } from './update-people';

export const people: Feature = {
  handlers: [
    implement(peopleRoutes.list, (ctx, { query }) => listPeople(ctx, query)),
    implement(peopleRoutes.get, (ctx, { params }) => getPerson(ctx, params.id)),
    implement(peopleRoutes.create, async (ctx, { body }) =>
      getPerson(ctx, only(await createPeople(ctx, [body]))),
    ),
    implement(peopleRoutes.update, async (ctx, { params: { id }, body }) => {
      await updatePeople(ctx, [{ ...body, id }]);
      return getPerson(ctx, id);
    }),
    implement(peopleRoutes.invite, async (ctx, { body }) =>
      invitePerson(ctx, only(await createPeople(ctx, [body]))),
    ),
    implement(peopleRoutes.inviteAgain, (ctx, { params }) => invitePerson(ctx, params.id)),
    implement(peopleRoutes.inviteAll, (ctx) => inviteAll(ctx, ['not_invited'])),
    implement(peopleRoutes.inviteAllAgain, (ctx) => inviteAll(ctx, ['invited', 'expired'])),
    implement(peopleRoutes.inviteSheets, (ctx, { body }) => printInvites(ctx, body)),
    implement(peopleRoutes.headcount, countPeople),
  ],
};
