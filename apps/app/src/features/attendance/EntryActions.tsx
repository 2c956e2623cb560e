import type { Entry } from '@timesheet/core/api/entries';
import { LONG_ENTRY_MIN } from '@timesheet/core/entries/assess';
import { minutesBetween, toInstant } from '@timesheet/core/time/instants';
import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useSession } from '../../session/session';
import { Button, IconButton } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { Row } from '../../ui/Layout';
import { useTheme } from '../../ui/theme';
import { EntryStatusChip } from '../entries/EntryStatusChip';
import { useEntriesText } from '../entries/text';
import { useDecisionText } from './decision-text';
import { useDecisions } from './use-decisions';

/** Explains why the user cannot validate or reject `entry`. */
export function DecisionStatus({ entry }: { entry: Entry }): ReactNode {
  const t = useDecisionText();
  const words = useEntriesText();
  const { user } = useSession();
  const { status, clockIn } = entry;
  if (status === 'open' && minutesBetween(clockIn, toInstant(Date.now())) > LONG_ENTRY_MIN) {
    return <Chip tone="warning" icon={TriangleAlert} label={t('forgotten')} />;
  }
  if (entry.locked) return <Chip icon={Lock} label={words(entry.paid ? 'paid' : 'locked')} />;
  if (status === 'submitted' && entry.userId === user.id) return <Chip label={t('ownHours')} />;
  return <EntryStatusChip status={status} />;
}

/** The row actions as icon buttons, for a narrow table. */
export function DecisionIcons({ entry }: { entry: Entry }): ReactNode {
  const t = useDecisionText();
  const { rightsOn, validate, ask, isBusy } = useDecisions();
  const rights = rightsOn(entry);
  if (entry.status === 'open' && rights.correct) {
    return <IconButton icon={Pencil} label={t('close')} onPress={() => ask('correct', entry)} />;
  }
  if (!rights.decide) return null;
  return (
    <Row gap="xs">
      <IconButton
        variant="ghost"
        icon={X}
        label={t('reject')}
        onPress={() => ask('reject', entry)}
      />
      <IconButton
        variant="successOutline"
        icon={Check}
        label={t('validate')}
        loading={isBusy(entry)}
        onPress={() => validate(entry)}
      />
    </Row>
  );
}

/** An entry's buttons in a list. */
export function EntryActions({ entry }: { entry: Entry }): ReactNode {
  const t = useDecisionText();
  const { isPhone } = useTheme();
  const { rightsOn, validate, ask, isBusy } = useDecisions();
  const may = rightsOn(entry);
  if (!may.decide) {
    return (
      <Row wrap justify={isPhone ? 'between' : 'end'} gap="xs">
        <DecisionStatus entry={entry} />
        {entry.status === 'open' && may.correct && (
          <Button label={t('close')} onPress={() => ask('correct', entry)} />
        )}
      </Row>
    );
  }
  return (
    <Row gap={isPhone ? 'sm' : 'xxs'}>
      <Button
        variant={isPhone ? 'secondary' : 'ghost'}
        size={isPhone ? 'large' : undefined}
        grow={isPhone}
        label={t('reject')}
        onPress={() => ask('reject', entry)}
      />
      <Button
        variant="successOutline"
        size={isPhone ? 'large' : undefined}
        style={isPhone && { flexGrow: 3 }}
        icon={Check}
        label={t('validate')}
        loading={isBusy(entry)}
        onPress={() => validate(entry)}
      />
    </Row>
  );
}
