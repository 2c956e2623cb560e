import { notFound } from '@timesheet/core/api/error';
import type { Page, PageRequest } from '@timesheet/core/api/paging';
import type { Device, PasswordProof } from '@timesheet/core/api/security';
import Bowser from 'bowser';
import { sql } from 'kysely';
import { paginate } from '../../db/paginate';
import type { Context } from '../../http/context';
import { assertOwnPassword } from '../accounts/passwords';
import { endOtherSessions, endSessions, oldestLiveRenewal } from '../accounts/sessions';

function describeAgent(userAgent: string): Pick<Device, 'browser' | 'system'> {
  // The phone app is known by its platform's HTTP library.
  if (userAgent.includes('CFNetwork')) return { browser: null, system: 'iOS' };
  if (userAgent.startsWith('okhttp')) return { browser: null, system: 'Android' };
  if (!userAgent.startsWith('Mozilla')) return { browser: null, system: null };
  const { browser, os } = Bowser.parse(userAgent);
  return { browser: browser.name ?? null, system: os.name ?? null };
}

export async function listDevices(
  { db, actor, now }: Context,
  request: PageRequest,
): Promise<Page<Device>> {
  const sessions = db
    .selectFrom('sessions')
    .select(['id', 'userAgent', 'createdAt as signedInAt', 'renewedAt as lastSeenAt'])
    .where('userId', '=', actor.id)
    .where('renewedAt', '>', oldestLiveRenewal(now));
  const { items, nextCursor } = await paginate(
    sessions,
    [
      ['renewedAt', 'lastSeenAt', 'instant'],
      ['id', 'id', 'id'],
    ],
    { ...request, order: 'desc' },
  );
  const devices = items.map(({ userAgent, ...session }) => ({
    ...session,
    ...describeAgent(userAgent),
    current: session.id === actor.sessionId,
  }));
  return { items: devices, nextCursor };
}

export async function signOutDevices(
  ctx: Context,
  { currentPassword, deviceId }: PasswordProof & { deviceId?: string },
): Promise<void> {
  await assertOwnPassword(ctx, currentPassword);
  if (!deviceId) await endOtherSessions(ctx);
  else if (!(await endSessions(ctx, ctx.actor.id, sql`id = ${deviceId}`))) notFound('deviceId');
}
