import { ApiError, notFound } from '@timesheet/core/api/error';
import { kioskRoutes, type KioskState, type PairingCode } from '@timesheet/core/api/kiosks';
import { addMinutes, toInstant } from '@timesheet/core/time/instants';
import { sql } from 'kysely';
import { withActor } from '../../http/authenticate';
import type { Context, Services } from '../../http/context';
import { hashCode, randomCode } from '../accounts/codes';
import { readKioskState, signKioskToken } from './read-state';

const CODE_LIFETIME_MIN = 60;

export async function issuePairingCode(
  { db, now, announce }: Context,
  id: string,
): Promise<PairingCode> {
  const issued = { id, code: randomCode(3), expiresAt: addMinutes(now, CODE_LIFETIME_MIN) };
  const kiosk = await db
    .updateTable('kiosks')
    .set({ codeHash: hashCode(issued.code), codeExpiresAt: issued.expiresAt })
    .where('id', '=', id)
    .returning('revokedAt')
    .executeTakeFirst();
  if ((kiosk ?? notFound()).revokedAt) throw new ApiError('wrong_status');
  announce('kiosks');
  return issued;
}

export async function pairKiosk(services: Services, code: string): Promise<KioskState> {
  const kiosk = await services.database.acrossCompanies((db) =>
    db
      .updateTable('kiosks')
      .set({ codeHash: null, codeExpiresAt: null })
      .where('codeHash', '=', hashCode(code))
      .where('codeExpiresAt', '>', toInstant(services.now()))
      .returning(['id', 'companyId'])
      .executeTakeFirst(),
  );
  if (!kiosk) throw new ApiError('bad_pairing_code', { field: 'code' });

  const token = await signKioskToken(services, kiosk);
  return withActor(services, token, kioskRoutes.state, (ctx) => {
    ctx.announce('kiosks');
    return readKioskState(ctx);
  });
}

export async function revokeKiosk({ db, now, announce }: Context, id: string): Promise<void> {
  const revoked = await db
    .updateTable('kiosks')
    .set({ revokedAt: sql`coalesce(revoked_at, ${now})`, codeHash: null })
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirst();
  if (!revoked) notFound();
  announce('kiosks');
}
