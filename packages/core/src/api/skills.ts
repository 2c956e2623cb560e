import * as v from 'valibot';
import { PLANNERS, STAFF } from '../roles';
import { ById, DateField, Done, Id, requiredText, text } from './fields';
import { pageOf, pageQuery } from './paging';
import { defineRoute } from './route';

const Skill = v.object({ id: v.string(), name: v.string() });
export type Skill = v.InferOutput<typeof Skill>;

/** `expiresOn` is the last day on which it is valid. */
const HeldSkill = v.object({ ...Skill.entries, expiresOn: v.nullable(v.string()) });
export type HeldSkill = v.InferOutput<typeof HeldSkill>;

/** A skill is known by its name, whatever the case and accents, and exists while it is in use. */
const name = requiredText(100);

const planners = { roles: PLANNERS, topics: ['skills'] } as const;
const adding = { ...planners, method: 'POST', params: ById, response: Skill } as const;
const removing = {
  ...planners,
  method: 'DELETE',
  params: v.object({ id: Id, skillId: Id }),
  response: Done,
} as const;

export const skillRoutes = {
  list: defineRoute({
    ...planners,
    method: 'GET',
    path: '/skills',
    summary: 'List the skills in use, by name',
    query: v.object({ search: v.optional(text(100)), ...pageQuery }),
    response: pageOf(Skill),
  }),
  ofPerson: defineRoute({
    ...planners,
    method: 'GET',
    path: '/users/:id/skills',
    summary: 'List a person’s skills',
    roles: STAFF,
    params: ById,
    response: pageOf(HeldSkill),
  }),
  grant: defineRoute({
    ...adding,
    path: '/users/:id/skills',
    summary: 'Give a person a skill, or change its expiry date',
    body: v.object({ name, expiresOn: v.nullish(DateField, null) }),
  }),
  revoke: defineRoute({
    ...removing,
    path: '/users/:id/skills/:skillId',
    summary: 'Take a skill from a person',
  }),
  ofMission: defineRoute({
    ...planners,
    method: 'GET',
    path: '/missions/:id/skills',
    summary: 'List the skills that a mission requires',
    params: ById,
    response: pageOf(Skill),
  }),
  require: defineRoute({
    ...adding,
    path: '/missions/:id/skills',
    summary: 'Make a mission require a skill',
    body: v.object({ name }),
  }),
  waive: defineRoute({
    ...removing,
    path: '/missions/:id/skills/:skillId',
    summary: 'Stop requiring a skill',
  }),
};
