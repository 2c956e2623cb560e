import type { Effect, ShiftLine } from '@timesheet/core/api/plan-notices';
import { groupBy } from '@timesheet/core/lists';
import { countEffects, type ShiftEffect } from '@timesheet/core/shifts/effects';
import { inBatches } from '../../db/expressions';
import type { Context } from '../../http/context';
import { queueMail } from '../../jobs/mail';
import type { Mail } from '../../ports/mailer';
import { notify } from '../notices/notify';
import type { References } from './references';
import { buildScheduleMail } from './schedule-mail';

type EffectLine = ShiftLine & { effect: Effect };

const MAX_LINES_PER_NOTICE = 7;
const MAX_LINES_WITH_ADDITIONS = 2;

function toLines(effects: ShiftEffect[], { sites, zoneOf }: References): EffectLine[] {
  return effects
    .map(({ effect, shift: { start, end, siteId } }) => {
      const siteName = sites.get(siteId)?.name ?? '';
      return { effect, start, end, siteName, timeZone: zoneOf(siteId) };
    })
    .sort((a, b) => Date.parse(a.start) - Date.parse(b.start));
}

/** A notice only counts a batch of new shifts, and lists those that were changed or cancelled. */
function selectNoticeLines(lines: EffectLine[]): EffectLine[] {
  if (lines.length <= MAX_LINES_WITH_ADDITIONS) return lines;
  return lines.filter(({ effect }) => effect !== 'added').slice(0, MAX_LINES_PER_NOTICE);
}

/**
 * Sends each user affected one notice and one e-mail, about their shifts that have not ended.
 * Returns the number of e-mails that the daily cap held back.
 */
export async function notifyStaff(
  ctx: Context,
  effects: ShiftEffect[],
  references: References,
): Promise<number> {
  const upcoming = effects.filter(({ shift }) => shift.end > ctx.now);
  const effectsByUser = groupBy(upcoming, ({ shift }) => shift.userId);
  const mails: Mail[] = [];
  for (const batch of inBatches([...effectsByUser])) {
    const notices: Parameters<typeof notify>[1] = [];
    for (const [userId, userEffects] of batch) {
      const person = userId ? references.people.get(userId) : undefined;
      if (!userId || !person?.active || userId === ctx.actor.id) continue;
      const { name, email, language } = person;
      const lines = toLines(userEffects, references);
      const counts = countEffects(userEffects);
      const shifts = selectNoticeLines(lines);
      notices.push({ userId, content: { kind: 'schedule_changed', shifts, ...counts } });
      if (email) mails.push(buildScheduleMail(ctx, { name, email, language }, lines, counts.from));
    }
    await notify(ctx, notices);
  }
  const isQueued = await queueMail(ctx, mails);
  return isQueued || !ctx.services.mailer ? 0 : mails.length;
}
