import type { Concern } from '@timesheet/core/api/staffing';
import { defineText } from '../../i18n/define-text';
import { useFormat } from '../../i18n/format';
import { useWarningText } from '../labour/warning-text';

const useText = defineText('concerns', {
  en: {
    deactivated: 'Deactivated',
    deactivated_why: 'They can no longer sign in or clock. Give this shift to someone else.',
    busy: 'Already working',
    busy_why: 'They have another shift at this time.',
    absent: 'Away',
    absent_why: 'They have an approved absence during this shift.',
    leave_requested: 'Leave requested',
    leave_requested_why: 'They have asked for leave during this shift.',
    unavailable: 'Not available',
    dayOff: 'They are not available on {{weekday}}s.',
    onlyHours: 'On {{weekday}}s they are available only from {{from}} to {{to}}.',
    lacks: 'Lacks {{name}}',
    lacks_why: 'This mission requires {{name}}, which they do not have.',
    expired: '{{name}} expired',
    expired_why: 'This mission requires {{name}}, and theirs is valid only until {{date}}.',
  },
  fr: {
    deactivated: 'Compte désactivé',
    deactivated_why:
      'Cette personne ne peut plus pointer. Attribuez ce créneau à quelqu’un d’autre.',
    busy: 'Déjà en poste',
    busy_why: 'Cette personne a un autre créneau au même moment.',
    absent: 'Absence',
    absent_why: 'Une absence est accordée pendant ce créneau.',
    leave_requested: 'Congé demandé',
    leave_requested_why: 'Un congé est demandé pendant ce créneau.',
    unavailable: 'Indisponible',
    dayOff: 'Cette personne n’est pas disponible le {{weekday}}.',
    onlyHours: 'Le {{weekday}}, cette personne n’est disponible que de {{from}} à {{to}}.',
    lacks: 'Sans {{name}}',
    lacks_why: 'Cette mission exige «\u00a0{{name}}\u00a0», que cette personne n’a pas.',
    expired: '{{name}} : validité dépassée',
    expired_why: 'Cette mission exige «\u00a0{{name}}\u00a0», valable seulement jusqu’au {{date}}.',
  },
});

/** Words a concern: `label` fits a chip, and `sentence` explains it. */
export function useConcernText(): (concern: Concern) => { label: string; sentence: string } {
  const t = useText();
  const format = useFormat();
  const describeWarning = useWarningText();
  return (concern) => {
    switch (concern.kind) {
      case 'working_time':
        return describeWarning(concern.warning);
      case 'unavailable': {
        const { hours } = concern.limit;
        const weekday = format.weekday(concern.limit.weekday);
        return {
          label: t('unavailable'),
          sentence: t(hours ? 'onlyHours' : 'dayOff', { weekday, ...hours }),
        };
      }
      case 'skill': {
        const { name, expiredOn } = concern;
        return expiredOn
          ? {
              label: t('expired', { name }),
              sentence: t('expired_why', { name, date: format.date(expiredOn, 'year') }),
            }
          : { label: t('lacks', { name }), sentence: t('lacks_why', { name }) };
      }
      default:
        return { label: t(concern.kind), sentence: t(`${concern.kind}_why`) };
    }
  };
}
