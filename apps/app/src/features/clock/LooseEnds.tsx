import { isForgotten } from '@timesheet/core/clock/local-entry';
import { CLOCK_OUT_REMINDER_MIN, plannedEnd } from '@timesheet/core/clock/shifts';
import { minutesBetween } from '@timesheet/core/time/instants';
import type { ReactNode } from 'react';
import { useFormat } from '../../i18n/format';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import type { ShownEntry } from './shown-entries';
import { useClockText } from './text';
import type { Clock } from './use-clock';

function LooseEnd({ entry, clock }: { entry: ShownEntry; clock: Clock }): ReactNode {
  const t = useClockText();
  const format = useFormat();
  const { local, clockIn, timeZone, siteName } = entry;
  const since = { time: format.dateTime(clockIn, timeZone), site: siteName };
  const end = plannedEnd(entry, clock.plan.data?.shifts);
  const ask = (message: string, label = t('setEnd')): ReactNode => (
    <Banner
      tone="warning"
      message={message}
      action={<Button label={label} onPress={() => clock.askEnd(local)} />}
    />
  );

  if (isForgotten(local, clock.now)) return ask(t('stillRunning', since));
  if (entry !== clock.running) return ask(t('alsoRunning', since));
  if (!end || minutesBetween(end, clock.now) < CLOCK_OUT_REMINDER_MIN) return null;
  return ask(t('overrun', { time: format.time(end, timeZone) }), t('leftEarlier'));
}

/** Open entries that should probably have ended. Nothing is closed without asking. */
export function LooseEnds({ clock }: { clock: Clock }): ReactNode {
  return clock.entries
    .filter(({ local }) => local.clockOut === null)
    .map((entry) => <LooseEnd key={entry.id} entry={entry} clock={clock} />);
}
