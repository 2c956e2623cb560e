import type { HoursNotice, NoticedHours } from '@timesheet/core/api/hours-notices';
import type { NoticeContent } from '@timesheet/core/api/notices';
import Clock from 'lucide-react-native/icons/clock';
import { defineText } from '../../i18n/define-text';
import { useFormat } from '../../i18n/format';
import type { NoticeWording } from '../notices/wording';

const useText = defineText('hours-notices', {
  en: {
    hours_added: '{{name}} entered your hours of {{date}}',
    hours_corrected: '{{name}} changed your hours of {{date}}',
    hours_rejected: '{{name}} rejected your hours of {{date}}',
    hours_adjusted: '{{name}} adjusted your paid hours of {{date}}',
    punch_dismissed: '{{name}} did not accept a late punch of {{date}}',
    hours: '{{times}}, {{pause}} break = {{worked}}',
    before: 'Before: {{hours}}',
    after: 'After: {{hours}}',
    reason: '“{{reason}}”',
  },
  fr: {
    hours_added: '{{name}} a saisi vos heures du {{date}}',
    hours_corrected: '{{name}} a modifié vos heures du {{date}}',
    hours_rejected: '{{name}} a refusé vos heures du {{date}}',
    hours_adjusted: '{{name}} a régularisé vos heures payées du {{date}}',
    punch_dismissed: '{{name}} n’a pas retenu un pointage tardif du {{date}}',
    hours: '{{times}}, {{pause}} de pause = {{worked}}',
    before: 'Avant : {{hours}}',
    after: 'Après : {{hours}}',
    reason: '« {{reason}} »',
  },
});

export function isHoursNotice(content: NoticeContent): content is HoursNotice {
  return content.kind.startsWith('hours_') || content.kind === 'punch_dismissed';
}

export function useHoursNoticeWording(): (content: HoursNotice) => NoticeWording {
  const t = useText();
  const format = useFormat();

  function describe(hours: NoticedHours, other?: NoticedHours): string {
    const times = format.timeRange(hours.clockIn, hours.clockOut, hours.timeZone);
    const sum = t('hours', {
      times,
      pause: format.minutes(hours.breakMin),
      worked: format.hours(hours.workedMin),
    });
    const site = hours.siteName === other?.siteName ? '' : ` · ${hours.siteName}`;
    return (hours.clockOut ? sum : times) + site;
  }

  function linesOf(content: HoursNotice): string[] {
    if (content.kind === 'hours_adjusted') return [format.signedMinutes(content.minutes)];
    const { before, after } = content;
    if (!before) return [describe(after)];
    return [
      t('before', { hours: describe(before, after) }),
      t('after', { hours: describe(after, before) }),
    ];
  }

  return (content) => ({
    icon: Clock,
    title: t(content.kind, { name: content.byName, date: format.date(content.workDate) }),
    lines: [...linesOf(content), t('reason', { reason: content.reason })],
    screen: 'hours',
    params: { date: content.workDate, entry: 'entryId' in content ? content.entryId : undefined },
  });
}
