import type { ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { useTheme } from '../../ui/theme';
import { ReminderOffer } from '../reminders/ReminderOffer';
import { ShiftTasks } from '../tasks/ShiftTasks';
import { ComingShifts, TodaysShifts } from './ShiftLists';
import { useClockText } from './text';
import { Travel } from './Travel';
import type { Clock } from './use-clock';

/** The cards under the timer or the next shift. */
export function RestOfDay({ clock }: { clock: Clock }): ReactNode {
  const { isPhone } = useTheme();
  const t = useClockText();
  const { status, suggested, plan } = clock;
  const running = status === 'forgotten' ? null : clock.running;
  const movesToday = new Set(clock.today.map(({ siteId }) => siteId)).size > 1;
  const mayWorkElsewhere = !running && suggested && (plan.data?.sites.length ?? 0) > 1;
  return (
    <>
      {movesToday && <Travel clock={clock} />}
      <ShiftTasks shiftId={running?.shiftId} />
      {!movesToday && <Travel clock={clock} />}
      <TodaysShifts clock={clock} except={running ? null : suggested} />
      {isPhone && <ComingShifts clock={clock} />}
      <ReminderOffer dismissible />
      {mayWorkElsewhere && (
        <Button variant="link" label={t('elsewhere')} onPress={() => clock.start(null)} />
      )}
    </>
  );
}
