import { skillRoutes } from '@timesheet/core/api/skills';
import { expect, test } from 'vitest';
import { createCrew } from '../../../../../test/support/planning';
import { startTestServer } from '../../../../../test/support/server';

const server = await startTestServer();

test('a skill is listed until it is revoked from its last holder', async () => {
  const { manager, ana, ben } = await createCrew(server);
  const body = { name: 'First aid', expiresOn: null };
  const skill = await manager.api(skillRoutes.grant, { params: ana, body });
  await manager.api(skillRoutes.grant, { params: ben, body });
  const listSkills = async () => (await manager.api(skillRoutes.list, { query: {} })).items;

  await manager.api(skillRoutes.revoke, { params: { id: ana.id, skillId: skill.id } });
  expect(await listSkills()).toEqual([skill]);

  await manager.api(skillRoutes.revoke, { params: { id: ben.id, skillId: skill.id } });
  expect(await listSkills()).toEqual([]);
});
