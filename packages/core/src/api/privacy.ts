import * as v from 'valibot';
import { ADMINS, ROLES } from '../roles';
import { ById, Done, Name } from './fields';
import { defineRoute } from './route';
import { PasswordProof } from './security';

const Closure = v.object({ ...PasswordProof.entries, companyName: Name });
export type Closure = v.InferOutput<typeof Closure>;

export const privacyRoutes = {
  companyArchive: defineRoute({
    method: 'GET',
    path: '/company/archive.zip',
    summary: 'Download all the company’s data, without secrets or other people’s conversations',
    roles: ADMINS,
    topics: [],
    response: 'file',
  }),
  ownArchive: defineRoute({
    method: 'GET',
    path: '/auth/my-data.zip',
    summary: 'Download what is stored about you',
    roles: ROLES,
    topics: [],
    response: 'file',
  }),
  anonymise: defineRoute({
    method: 'POST',
    path: '/users/:id/anonymise',
    summary: 'Erase for good what identifies a deactivated person. Their hours and amounts stay',
    roles: ADMINS,
    topics: [
      'people',
      'entries',
      'shifts',
      'absences',
      'messages',
      'payPeriods',
      'skills',
      'statements',
    ],
    params: ById,
    body: PasswordProof,
    response: Done,
  }),
  closeCompany: defineRoute({
    method: 'POST',
    path: '/company/close',
    summary: 'Sign everyone out and erase the company for good',
    roles: ADMINS,
    topics: [],
    body: Closure,
    response: Done,
  }),
};
