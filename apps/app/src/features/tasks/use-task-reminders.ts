import { addMinutes, earliest } from '@timesheet/core/time/instants';
import type { Reminder } from '../../platform/notifications';
import { useSession } from '../../session/session';
import { useTasksText } from './text';
import { useChecklists } from './use-checklists';

const SHOWN_FOR_MIN = 60;
const NAMED_TASKS = 3;

/** One at the start of each shift that has an open task, until its person starts ticking. */
export function useTaskReminders(): Reminder[] {
  const t = useTasksText();
  const { name } = useSession().user;
  return useChecklists().flatMap(({ shiftId, missionId, title, start, end, tasks }) => {
    const labels = tasks.flatMap(({ done, label }) => (done ? [] : label));
    const hasBegun = tasks.some(
      ({ tickedAt, tickedBy }) => tickedAt && tickedAt >= start && (tickedBy ?? name) === name,
    );
    if (labels.length === 0 || hasBegun) return [];
    return {
      id: `tasks ${shiftId} ${start}`,
      at: start,
      until: earliest(end, addMinutes(start, SHOWN_FOR_MIN)),
      title: t('reminder', { title, open: t('open', { count: labels.length }) }),
      body: labels.slice(0, NAMED_TASKS).join(' · '),
      path: `/app/missions/${missionId}?shift=${shiftId}`,
    };
  });
}
