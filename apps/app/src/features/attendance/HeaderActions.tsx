import type { EntryFilter } from '@timesheet/core/api/entries';
import { hasRole, PLANNERS } from '@timesheet/core/roles';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useGo } from '../../navigation/hooks';
import { useSession } from '../../session/session';
import { Button } from '../../ui/Button';
import { Menu } from '../../ui/Menu';
import { useTheme } from '../../ui/theme';
import { useWeekSheetText } from '../week-sheet/text';
import { AddEntryDialog } from './AddEntryDialog';
import { useAttendanceText } from './text';

/** The screen's secondary actions: buttons on a desktop, one menu on a phone. */
export function HeaderActions({ filter }: { filter: EntryFilter }): ReactNode {
  const t = useAttendanceText();
  const weekSheetText = useWeekSheetText();
  const go = useGo();
  const { isPhone } = useTheme();
  const { user, company } = useSession();
  const [isAdding, setAdding] = useState(false);
  const isPlanner = hasRole(user, PLANNERS);
  const weekParams = { siteId: filter.siteId, date: filter.from };
  const actions = [
    // An agency has Week in its main menu.
    company.mode !== 'agency' && {
      icon: CalendarCheck,
      label: t('byWeek'),
      onPress: (): void => go('week', weekParams),
    },
    isPlanner && {
      icon: ListChecks,
      label: weekSheetText('title'),
      onPress: (): void => go('weekSheet', weekParams),
    },
    isPlanner && { icon: Plus, label: t('add'), onPress: (): void => setAdding(true) },
  ].filter((action) => action !== false);

  return (
    <>
      {isPhone ? (
        <Menu iconOnly label={t('more')} items={actions} />
      ) : (
        actions.map((action) => <Button key={action.label} {...action} />)
      )}
      {isAdding && <AddEntryDialog onClose={() => setAdding(false)} />}
    </>
  );
}
