import type { PunchUpload } from '@timesheet/core/api/entries';
import { ApiError, notFound } from '@timesheet/core/api/error';
import { hasRole, PLANNERS } from '@timesheet/core/roles';
import { prepare } from '../../db/prepare';
import type { Db } from '../../db/transaction';
import type { Context } from '../../http/context';
import { hasSite } from '../sites/scope';
import type { EntryRow } from './entry-rows';

const selectWorker = prepare((db, { userId }: { userId: string }) =>
  db.selectFrom('users').select('active').where('id', '=', userId).where('role', '<>', 'client'),
);

/** Someone who can have hours, which is anyone but a client's user. */
export async function findWorker(db: Db, userId: string): Promise<{ active: boolean }> {
  const [worker] = await selectWorker(db, { userId });
  return worker ?? notFound('userId');
}

/**
 * Everyone punches for themselves, anywhere. A team leader or a kiosk punches for others, at their
 * own sites alone. Tells whether the person, or the leader, has been deactivated since.
 */
export async function checkAuthority(
  { db, actor }: Context,
  upload: PunchUpload & { userId: string },
  known: EntryRow | undefined,
): Promise<{ afterDeactivation: boolean }> {
  const isKiosk = actor.role === 'kiosk';
  if (upload.userId === actor.id) {
    if (isKiosk) throw new ApiError('required', { field: 'userId' });
    return { afterDeactivation: !actor.active };
  }

  if (!isKiosk && !hasRole(actor, PLANNERS)) throw new ApiError('forbidden', { field: 'userId' });
  if (isKiosk && (upload.kind === 'travel' || upload.typed === 'entry')) {
    throw new ApiError('forbidden');
  }
  if (isKiosk && known?.kind === 'travel') notFound();
  if (!hasSite(actor, (known ?? upload).siteId)) notFound('siteId');
  if (actor.revokedAt && (known ?? upload).clockIn > actor.revokedAt) {
    throw new ApiError('punched_after_revocation');
  }
  const worker = await findWorker(db, upload.userId);
  return { afterDeactivation: !worker.active || !actor.active };
}
