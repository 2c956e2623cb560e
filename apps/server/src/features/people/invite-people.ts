import { ApiError } from '@timesheet/core/api/error';
import { MAX_PAGE_SIZE } from '@timesheet/core/api/paging';
import type { Invite, Invites, InviteState, Person } from '@timesheet/core/api/people';
import { only } from '@timesheet/core/lists';
import { recordEvents } from '../../db/events';
import { takeTurn } from '../../db/locks';
import type { Context } from '../../http/context';
import { queueMail } from '../../jobs/mail';
import { issueCodes } from '../accounts/codes';
import { codeMails } from '../accounts/mails';
import { getPerson, listPeople } from './read-people';

const asInvited = (person: Person): Person =>
  person.inviteState === 'joined' ? person : { ...person, inviteState: 'invited' };

async function invitePeople(ctx: Context, people: Person[]): Promise<Invite[]> {
  const issued = await issueCodes(ctx, 'invite', people.map(asInvited));
  const wentOut = await queueMail(ctx, codeMails(ctx, 'invite', issued), 'invites');
  await recordEvents(
    ctx,
    people.map(({ id }) => ({ userId: id, change: { type: 'person.invited' } })),
  );
  ctx.announce('people');
  return issued.map((invite) => ({ ...invite, mailed: wentOut && Boolean(invite.user.email) }));
}

/** For someone whom no reset mail can reach, a new invite is also the way to a new password. */
export async function invitePerson(ctx: Context, id: string): Promise<Invite> {
  await takeTurn(ctx.db, 'people');
  const person = await getPerson(ctx, id);
  if (!person.active) throw new ApiError('reactivate_first');
  const canHelpThemselves = id === ctx.actor.id || (person.email && ctx.services.mailer);
  if (person.inviteState === 'joined' && canHelpThemselves) throw new ApiError('already_joined');
  return only(await invitePeople(ctx, [person]));
}

export async function inviteAll(ctx: Context, states: InviteState[]): Promise<Invites> {
  await takeTurn(ctx.db, 'people');
  const people: Person[] = [];
  for (const inviteState of states) {
    let cursor: string | undefined;
    do {
      const page = await listPeople(ctx, {
        active: true,
        inviteState,
        limit: MAX_PAGE_SIZE,
        cursor,
      });
      people.push(...page.items);
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
  }

  const invites = await invitePeople(ctx, people);
  const toHandOver = invites.filter(({ mailed }) => !mailed);
  // Confirming an address is quicker than handing out a pile of codes.
  if (ctx.services.mailer && toHandOver.some(({ user }) => user.email))
    throw new ApiError('confirm_email_first');
  return { mailed: invites.length - toHandOver.length, toHandOver };
}
