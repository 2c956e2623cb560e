import type { PunchType } from '@timesheet/core/clock/actions';
import { actionFor, type Standing } from '@timesheet/core/clock/crew';
import type { LocalEntry } from '@timesheet/core/clock/local-entry';
import { toInstant } from '@timesheet/core/time/instants';
import { wallClock } from '@timesheet/core/time/zones';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, useState, type ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Row, Stack } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { BigButton } from '../clock/BigButton';
import { EndTimeDialog } from '../clock/EndTimeDialog';
import type { ServerEntries } from '../clock/known-entries';
import { PunchError } from '../clock/PunchError';
import { Situation } from '../clock/Situation';
import { usePunch } from '../clock/use-punch';
import { usePunchButtons } from '../clock/use-punch-buttons';
import type { PinHolder } from './check-pin';
import { PinPad } from './PinPad';
import { useKioskText } from './text';

/** How long each step waits before the kiosk is free for the next person. */
const STEP_TIMEOUT_MS = { pin: 30_000, choice: 20_000, end: 90_000, saved: 4000 };

type Step =
  | { name: 'pin' | 'choice' }
  | { name: 'end'; entry: LocalEntry }
  | { name: 'saved'; message: string };

interface VisitProps {
  visitor: Standing<PinHolder>;
  server: ServerEntries;
  onLeave: () => void;
}

/** One person's turn: their PIN, one punch, and the proof that it is saved. */
export function Visit({ visitor, server, onLeave }: VisitProps): ReactNode {
  const t = useKioskText();
  const puncher = usePunch(server, false);
  const buttons = usePunchButtons(visitor.status);
  const [step, setStep] = useState<Step>({ name: 'pin' });
  const { person, place } = visitor;

  useEffect(() => {
    const timer = setTimeout(onLeave, STEP_TIMEOUT_MS[step.name]);
    return () => clearTimeout(timer);
  }, [step, onLeave]);

  async function punch(type: PunchType): Promise<void> {
    const at = toInstant(Date.now());
    const isSaved = await puncher.tap([{ person, action: actionFor(visitor, type) }], at);
    if (isSaved)
      setStep({ name: 'saved', message: t(type, { time: wallClock(at, place.timeZone).time }) });
  }
  const press = (type: PunchType): void =>
    visitor.status === 'forgotten'
      ? setStep({ name: 'end', entry: visitor.entry })
      : void punch(type);

  return (
    <Card style={{ width: '100%', maxWidth: 440, alignSelf: 'center' }}>
      <Text variant="action" level={2} align="center">
        {person.name}
      </Text>
      {step.name === 'pin' && (
        <PinPad
          holder={person}
          zone={place.timeZone}
          onKey={() => setStep({ name: 'pin' })}
          onRight={() => setStep({ name: 'choice' })}
        />
      )}
      {step.name === 'choice' && (
        <>
          <Row justify="center">
            <Situation standing={visitor} />
          </Row>
          <PunchError error={puncher.error} />
          <Row gap="md" align="stretch">
            {buttons.map(({ type, ...face }) => (
              <BigButton
                key={type}
                {...face}
                disabled={puncher.isGuarded}
                onPress={() => press(type)}
              />
            ))}
          </Row>
        </>
      )}
      {step.name === 'end' && (
        <EndTimeDialog
          entry={step.entry}
          save={(action) => puncher.save([{ person, action }]).then(() => punch('clock_in'))}
          onClose={() => setStep((latest) => (latest.name === 'end' ? { name: 'choice' } : latest))}
        />
      )}
      {step.name === 'saved' && (
        <Stack role="status" align="center" padding="xl">
          <Icon icon={CircleCheck} tone="success" size={72} />
          <Text variant="title" tone="success" align="center">
            {step.message}
          </Text>
        </Stack>
      )}
      <Button
        variant="ghost"
        label={t(step.name === 'saved' ? 'done' : 'cancel')}
        onPress={onLeave}
      />
    </Card>
  );
}
