import type { PlanNotice, ShiftLine } from '@timesheet/core/api/plan-notices';
import { dateIn } from '@timesheet/core/time/zones';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import { defineText } from '../../i18n/define-text';
import { useFormat } from '../../i18n/format';
import { useSession } from '../../session/session';
import { dayAndTimes } from '../schedule/shift-look';
import type { NoticeWording } from './wording';

const useText = defineText('plan-notices', {
  en: {
    schedule_changed: 'Your schedule has changed',
    batch_one: '{{count}} new shift, {{dates}}',
    batch_other: '{{count}} new shifts, {{dates}}',
    added: 'New: {{shift}}',
    changed: 'Changed to: {{shift}}',
    removed: 'Cancelled: {{shift}}',
    more: 'and {{count}} more',
    shift_claimed: '{{name}} took an open shift',
    handover_requested: '{{name}} asks to take over a shift',
    handover_declined: 'The hand-over to {{name}} was declined',
    leave_requested: '{{name}} asks for time off',
    leave_approved: 'Your time off is approved',
    leave_declined: 'Your time off was declined',
    leave_cancelled: 'Your time off was cancelled',
  },
  fr: {
    schedule_changed: 'Votre planning a changé',
    batch_one: '{{count}} nouveau créneau, {{dates}}',
    batch_other: '{{count}} nouveaux créneaux, {{dates}}',
    added: 'Nouveau : {{shift}}',
    changed: 'Modifié : {{shift}}',
    removed: 'Annulé : {{shift}}',
    more: 'et {{count}} de plus',
    shift_claimed: '{{name}} a pris un créneau à pourvoir',
    handover_requested: '{{name}} demande à reprendre un créneau',
    handover_declined: 'Le remplacement par {{name}} a été refusé',
    leave_requested: '{{name}} demande un congé',
    leave_approved: 'Votre absence est accordée',
    leave_declined: 'Votre demande de congé a été refusée',
    leave_cancelled: 'Votre absence a été annulée',
  },
});

export function usePlanNoticeWording(): (content: PlanNotice) => NoticeWording {
  const t = useText();
  const format = useFormat();
  const ownSchedule = useSession().user.role === 'employee' ? 'schedule' : 'mySchedule';
  const describe = (shift: ShiftLine): string =>
    `${dayAndTimes(format, shift)} · ${shift.siteName}`;

  return (content) => {
    switch (content.kind) {
      case 'schedule_changed': {
        const lines = content.shifts.map((shift) => t(shift.effect, { shift: describe(shift) }));
        const batch = content.shifts.some(({ effect }) => effect === 'added') ? 0 : content.added;
        const count = content.added + content.changed + content.removed - lines.length - batch;
        if (batch > 0) lines.unshift(t('batch', { count: batch, dates: format.range(content) }));
        if (count > 0) lines.push(t('more', { count }));
        return {
          icon: CalendarDays,
          title: t(content.kind),
          lines,
          screen: ownSchedule,
          params: { date: content.from },
        };
      }
      case 'shift_claimed':
      case 'handover_requested':
      case 'handover_declined': {
        const { kind, shift, userName } = content;
        const words = {
          icon: ArrowLeftRight,
          title: t(kind, { name: userName }),
          lines: [describe(shift)],
        };
        if (kind === 'handover_requested')
          return { ...words, screen: 'absences', params: { tab: 'handovers' } };
        return {
          ...words,
          screen: kind === 'shift_claimed' ? 'schedule' : ownSchedule,
          params: { date: dateIn(shift.start, shift.timeZone) },
        };
      }
      case 'leave_requested':
        return {
          icon: TreePalm,
          title: t(content.kind, { name: content.userName }),
          lines: [format.range(content)],
          screen: 'absences',
        };
      default:
        return {
          icon: TreePalm,
          title: t(content.kind),
          lines: [format.range(content), content.reason].filter(Boolean),
          screen: 'timeOff',
        };
    }
  };
}
