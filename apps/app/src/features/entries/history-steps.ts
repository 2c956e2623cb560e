import type { EntryChange, EntryEvent, EntrySnapshot } from '@timesheet/core/api/entry-events';
import { minutesBetween, type Instant } from '@timesheet/core/time/instants';
import { defineText } from '../../i18n/define-text';
import { useFormat } from '../../i18n/format';
import type { Tone } from '../../ui/theme';
import { useProposalText } from './use-proposal-text';

const useText = defineText('entry-history', {
  en: {
    clock_in: 'Clocked in',
    clock_out: 'Clocked out',
    break_start: 'Break started',
    break_end: 'Break ended',
    break_min: 'Break confirmed: {{minutes}}',
    note: 'Note',
    notApplied: '{{punch}}, not applied',
    received: 'Received {{time}}',
    by: '{{deed}} by {{name}}',
    quote: '“{{words}}”',
    times: '{{times}}, break {{break}}, {{hours}}',
    before: 'Before: {{times}}',
    after: 'After: {{times}}',
    siteChanged: 'Site changed',
    missionChanged: 'Mission changed',
    'entry.conflict_dismissed': 'Kept as it was',
    'entry.added': 'Added',
    'entry.corrected': 'Corrected',
    'entry.validated': 'Validated',
    'entry.rejected': 'Rejected',
    'entry.reopened': 'Reopened',
    'entry.carried': 'Carried to a later period',
  },
  fr: {
    clock_in: 'Arrivée pointée',
    clock_out: 'Départ pointé',
    break_start: 'Début de pause',
    break_end: 'Fin de pause',
    break_min: 'Pause confirmée : {{minutes}}',
    note: 'Note',
    notApplied: '{{punch}}, sans effet',
    received: 'Reçu : {{time}}',
    by: '{{deed}} par {{name}}',
    quote: '« {{words}} »',
    times: '{{times}}, pause {{break}}, {{hours}}',
    before: 'Avant : {{times}}',
    after: 'Après : {{times}}',
    siteChanged: 'Site modifié',
    missionChanged: 'Mission modifiée',
    'entry.conflict_dismissed': 'Maintenu tel quel',
    'entry.added': 'Ajouté',
    'entry.corrected': 'Corrigé',
    'entry.validated': 'Validé',
    'entry.rejected': 'Refusé',
    'entry.reopened': 'Rouvert',
    'entry.carried': 'Reporté sur une période suivante',
  },
});

export interface Step {
  at: Instant;
  title: string;
  details: (string | false | undefined)[];
  tone: Tone;
}

type Upload = Extract<EntryChange, { facts: unknown }>;
type Deed = Exclude<EntryChange, Upload>;

const TONES: Partial<Record<EntryChange['type'], Tone>> = {
  'entry.conflict': 'warning',
  'entry.added': 'brand',
  'entry.corrected': 'brand',
  'entry.validated': 'success',
  'entry.rejected': 'danger',
};

/** Words an event. One upload can hold several punches, and each is a step at its own time. */
export function useHistorySteps(ownerId: string, zone: string): (event: EntryEvent) => Step[] {
  const t = useText();
  const format = useFormat();
  const proposalText = useProposalText();

  const timesOf = ({ clockIn, clockOut, breakMin, workedMin }: EntrySnapshot): string =>
    t('times', {
      times: format.timeRange(clockIn, clockOut, zone),
      break: format.minutes(breakMin),
      hours: format.hours(workedMin),
    });

  function changesOf(deed: Deed): Step['details'] {
    if (deed.type === 'entry.added') return [timesOf(deed.after)];
    if (deed.type === 'entry.rejected') return [deed.proposal && proposalText(deed.proposal, zone)];
    if (deed.type !== 'entry.corrected') return [];
    const { before, after } = deed;
    return [
      t('before', { times: timesOf(before) }),
      t('after', { times: timesOf(after) }),
      before.siteId !== after.siteId && t('siteChanged'),
      before.missionId !== after.missionId && t('missionChanged'),
    ];
  }

  return ({ at, actorId, actorName, change }) => {
    const tone = TONES[change.type] ?? 'neutral';
    const signed = (deed: string): string =>
      actorName ? t('by', { deed, name: actorName }) : deed;
    if (!('facts' in change)) {
      const reason = 'reason' in change && change.reason && t('quote', { words: change.reason });
      return [{ at, tone, title: signed(t(change.type)), details: [...changesOf(change), reason] }];
    }

    return change.facts.map((fact) => {
      const deed = t(
        fact.type,
        fact.type === 'break_min' ? { minutes: format.minutes(fact.minutes) } : {},
      );
      const punch = actorId === ownerId ? deed : signed(deed);
      const punchedAt = 'at' in fact ? fact.at : at;
      const isDelayed = Math.abs(minutesBetween(punchedAt, at)) >= 1;
      return {
        at: punchedAt,
        tone,
        title: change.type === 'entry.conflict' ? t('notApplied', { punch }) : punch,
        details: [
          fact.type === 'note' && t('quote', { words: fact.text }),
          isDelayed && t('received', { time: format.dateTime(at, zone) }),
        ],
      };
    });
  };
}
