import type { PersonWeek } from '@timesheet/core/api/approvals';
import type { Entry } from '@timesheet/core/api/entries';
import type { LocalDate } from '@timesheet/core/time/dates';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { IconType } from '../../ui/Icon';
import type { Tone } from '../../ui/theme';
import { STATUS_LOOKS } from '../entries/EntryStatusChip';
import { useEntriesText } from '../entries/text';
import { useApprovalsText } from './text';

type Standing = Entry['status'] | 'flagged' | 'noPunch' | 'planned';

export const LOOKS: Record<Standing, { tone: Tone; icon?: IconType }> = {
  ...STATUS_LOOKS,
  flagged: { tone: 'warning', icon: TriangleAlert },
  noPunch: { tone: 'warning', icon: CircleDashed },
  planned: { tone: 'neutral' },
};

/** One tile of the grid: an entry, or a shift that has none. */
export interface DayMark {
  standing: Standing;
  plannedMin: number | undefined;
  entry?: Entry;
}

export function marksOn(date: LocalDate, person: PersonWeek): DayMark[] {
  const entries = person.entries.filter(({ workDate }) => workDate === date);
  const clocked = entries.map((entry): DayMark => ({
    entry,
    standing: entry.status === 'submitted' && entry.flags.length > 0 ? 'flagged' : entry.status,
    plannedMin: entry.plan?.plannedMin,
  }));
  const awaited = person.shifts
    .filter(({ workDate, unpunched }) => workDate === date && (unpunched || entries.length === 0))
    .map(({ unpunched, plannedMin }): DayMark => ({
      standing: unpunched ? 'noPunch' : 'planned',
      plannedMin,
    }));
  return [...clocked, ...awaited];
}

export function useStandingText(): (standing: Standing) => string {
  const t = useApprovalsText();
  const words = useEntriesText();
  return (standing) =>
    standing === 'flagged' || standing === 'noPunch' ? t(standing) : words(standing);
}
