import type { Activity } from '@timesheet/core/api/activity';
import { statementNumber } from '@timesheet/core/billing/words';
import type { EntryChange, EntrySnapshot } from '@timesheet/core/api/entry-events';
import { useFormat } from '../../i18n/format';
import { useNavigationText } from '../../navigation/text';
import { useSettingChange } from '../settings/use-setting-change';
import { useDeedText } from './deed-text';
import { useActivityText } from './text';

export interface Description {
  who: string;
  deed: string;
  details: string[];
}

type Detail = string | false | null | undefined;
type Facts = Extract<EntryChange, { type: 'entry.punched' }>['facts'];

/** Puts an event into words: who did what, then whom and what it concerns. */
export function useDescribe(): (event: Activity) => Description {
  const t = useActivityText();
  const deedOf = useDeedText();
  const roleName = useNavigationText();
  const format = useFormat();
  const wordSetting = useSettingChange();

  return ({ change, actorId, actorName, userId, userName, timeZone, workDate }) => {
    const zone = timeZone ?? undefined;
    const actor = actorName ?? t('system');
    const other = userId !== actorId && userName;
    const say = (who: string, deed: string, ...details: Detail[]): Description => ({
      who,
      deed,
      details: details.flatMap((detail) => detail || []),
    });
    const span = ({ clockIn, clockOut }: EntrySnapshot): string =>
      format.timeRange(clockIn, clockOut, zone);

    function punch(facts: Facts): Description {
      const times = facts.filter((fact) => 'at' in fact);
      const has = (type: string): boolean => times.some((fact) => fact.type === type);
      const latest = has('clock_out')
        ? 'clock_out'
        : has('clock_in')
          ? 'clock_in'
          : times.at(-1)?.type;
      const deed =
        change.type === 'entry.punched' && latest
          ? t(has('clock_in') && has('clock_out') ? 'inAndOut' : latest)
          : deedOf(change.type === 'entry.conflict' ? change.type : 'entry.punched');
      return say(
        userName ?? actor,
        deed,
        times.map(({ at }) => format.time(at, zone)).join(', '),
        other && t('punchedBy', { name: actor }),
      );
    }

    switch (change.type) {
      case 'entry.punched':
      case 'entry.conflict':
        return punch(change.facts);
      case 'task.ticked':
        return say(actor, change.done ? deedOf(change.type) : t('unticked'), change.label);
      case 'plan.changed': {
        const counts = (['added', 'changed', 'removed'] as const).map(
          (effect) => change[effect] > 0 && t(effect, { count: change[effect] }),
        );
        return say(
          actor,
          deedOf(change.type),
          userId ? other : t('openShifts'),
          ...counts,
          format.range(change),
        );
      }
      case 'rate.changed': {
        const since =
          change.effectiveFrom && t('since', { date: format.date(change.effectiveFrom, 'year') });
        return say(actor, t(`${change.kind}Rate`), other, format.rate(change.amount), since);
      }
      case 'person.role_changed':
        return say(
          actor,
          deedOf(change.type),
          other,
          `${roleName(change.from)} → ${roleName(change.to)}`,
        );
      case 'company.changed':
        return say(actor, deedOf(change.type), wordSetting(change));
      default:
        return say(
          actor,
          deedOf(change.type),
          other,
          workDate && format.date(workDate),
          'start' in change && format.range({ from: change.start, to: change.end }),
          'number' in change && `${statementNumber(change.number)} ${change.clientName}`,
          'minutes' in change && format.signedMinutes(change.minutes),
          'after' in change &&
            ('before' in change
              ? `${span(change.before)} → ${span(change.after)}`
              : span(change.after)),
          'reason' in change && change.reason,
        );
    }
  };
}
