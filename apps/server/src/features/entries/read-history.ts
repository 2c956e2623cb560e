import type { EntryChange, EntryEvent, EntrySnapshot } from '@timesheet/core/api/entry-events';
import { actorNameOf } from '../../db/events';
import type { Actor, Context } from '../../http/context';
import { hasSite, siteScope } from '../sites/scope';
import { getEntry } from './read-entries';

/** An entry that was moved must not tell its new client where it came from. */
export function withoutOtherSites(actor: Actor, change: EntryChange): EntryChange {
  const hide = ({ siteId, missionId, ...times }: EntrySnapshot): EntrySnapshot =>
    siteId && hasSite(actor, siteId) ? { ...times, siteId, missionId } : times;
  if ('before' in change)
    return { ...change, before: hide(change.before), after: hide(change.after) };
  return 'after' in change ? { ...change, after: hide(change.after) } : change;
}

export async function readHistory(ctx: Context, entryId: string): Promise<EntryEvent[]> {
  const { id } = await getEntry(ctx, entryId);
  const events = await ctx.db
    .selectFrom('events')
    .select(['events.id', 'at', 'actorId', actorNameOf('events.actorId').as('actorName'), 'change'])
    .where('entryId', '=', id)
    .where('type', 'like', 'entry.%')
    .$if(ctx.actor.role === 'client', (all) => all.where(siteScope(ctx.actor, 'events.siteId')))
    .orderBy('events.id')
    .$narrowType<{ change: EntryChange }>()
    .execute();
  return events.map((event) => ({ ...event, change: withoutOtherSites(ctx.actor, event.change) }));
}
