import type { KioskState } from '@timesheet/core/api/kiosks';
import type { Context, Services } from '../../http/context';
import { readRoster } from '../clock/read-roster';
import { selectKioskPeople } from './kiosk-people';

export function signKioskToken(
  { tokens }: Services,
  { id, companyId }: { id: string; companyId: string },
): Promise<string> {
  return tokens.sign({ sub: id, sid: id, companyId, role: 'kiosk', clientId: null });
}

export async function readKioskState(ctx: Context): Promise<KioskState> {
  const kiosk = await ctx.db
    .updateTable('kiosks')
    .set({ lastSeenAt: ctx.now })
    .where('id', '=', ctx.actor.id)
    .returning(['id', 'companyId', 'name', 'siteId'])
    .executeTakeFirstOrThrow();
  const people = await selectKioskPeople(ctx, kiosk.siteId)
    .where('pinHash', 'is not', null)
    .$narrowType<{ pinHash: string }>()
    .orderBy('sortName')
    .execute();
  const roster = await readRoster(ctx, kiosk.siteId);
  return { ...kiosk, ...roster, people, token: await signKioskToken(ctx.services, kiosk) };
}
