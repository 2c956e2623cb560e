import { skillRoutes } from '@timesheet/core/api/skills';
import { onePage } from '../../db/paginate';
import { done, implement, type Feature } from '../../http/feature';
import { findOwnPerson } from '../absences/scope';
import { findMission } from '../missions/read-missions';
import { listSkills, readHeldSkills, readRequiredSkills } from './read-skills';
import { grantSkill, requireSkill, revokeSkill, waiveSkill } from './save-skills';

export const skills: Feature = {
  handlers: [
    implement(skillRoutes.list, ({ db }, { query }) => listSkills(db, query)),
    implement(skillRoutes.ofPerson, async (ctx, { params }) => {
      await findOwnPerson(ctx, params.id);
      return onePage(await readHeldSkills(ctx.db, [params.id]));
    }),
    implement(skillRoutes.grant, (ctx, { params, body }) => grantSkill(ctx, params.id, body)),
    implement(skillRoutes.revoke, (ctx, { params }) =>
      done(revokeSkill(ctx, params.id, params.skillId)),
    ),
    implement(skillRoutes.ofMission, async (ctx, { params }) => {
      await findMission(ctx, params.id);
      return onePage(await readRequiredSkills(ctx.db, [params.id]));
    }),
    implement(skillRoutes.require, (ctx, { params, body }) =>
      requireSkill(ctx, params.id, body.name),
    ),
    implement(skillRoutes.waive, (ctx, { params }) =>
      done(waiveSkill(ctx, params.id, params.skillId)),
    ),
  ],
};
