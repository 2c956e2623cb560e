import { randomUUID } from 'node:crypto';
import { messageRoutes } from '@timesheet/core/api/messages';
import { EVERYONE, NEW_ID, STAFF, type Cases } from '../case';

const cases: Cases = async ({ api, callers: { admin, manager, payroll, employee } }) => {
  const team = { title: 'Crew', memberIds: [manager.id, payroll.id, employee.id] };
  const { id } = await api(messageRoutes.createTeam, { body: team });
  const upload = {
    query: { name: 'plan.pdf', type: 'application/pdf' as const },
    body: new Uint8Array(4),
  };
  const attached = { id, messageId: randomUUID() };
  await api(messageRoutes.sendAttachment, { params: attached, ...upload });

  const params = { id };
  const fresh = { id, messageId: NEW_ID };
  // A client user is never in a team.
  const forMembers = { roles: EVERYONE, refusals: { client: 'not_found' } };
  return {
    'GET /contacts': { roles: EVERYONE, sharedWith: ['manager', 'employee'] },
    'GET /contacts/:id': {
      roles: EVERYONE,
      input: (me) => ({ params: { id: me.id === manager.id ? admin.id : manager.id } }),
      sharedWith: ['manager', 'employee'],
    },
    'GET /threads': { roles: EVERYONE },
    'GET /threads/unread': { roles: EVERYONE },
    'GET /threads/:id': { ...forMembers, input: { params } },
    'POST /threads': { roles: STAFF, input: { body: team }, sharedWith: ['manager', 'employee'] },
    'PATCH /threads/:id': {
      roles: STAFF,
      input: { params, body: team },
      refusals: { payroll: 'forbidden', employee: 'forbidden' },
    },
    'POST /threads/:id/leave': { roles: STAFF, input: { params } },
    'POST /threads/:id/read': { ...forMembers, input: { params, body: { number: 1 } } },
    'GET /threads/:id/messages': { ...forMembers, input: { params } },
    'PUT /threads/:id/messages/:messageId': {
      ...forMembers,
      input: { params: fresh, body: { body: 'Hello' } },
    },
    'PUT /threads/:id/attachments/:messageId': {
      ...forMembers,
      input: { params: fresh, ...upload },
    },
    'GET /threads/:id/attachments/:messageId': { ...forMembers, input: { params: attached } },
  };
};
export default cases;
