import { entryRoutes, type Entry } from '@timesheet/core/api/entries';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../api/queries';
import { useFormat } from '../../i18n/format';
import { Button } from '../../ui/Button';
import { DetailPanel } from '../../ui/DetailPanel';
import { QueryState } from '../../ui/QueryState';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { useShortcuts } from '../../ui/use-shortcuts';
import { PanelStepper } from '../entries/PanelStepper';
import { useDecisionText } from './decision-text';
import { EntryDetails } from './EntryDetails';
import { useDecisions } from './use-decisions';
import type { OpenEntry } from './use-open-entry';

function PanelActions({ entry }: { entry: Entry }): ReactNode {
  const t = useDecisionText();
  const format = useFormat();
  const { rightsOn, validate, reopen, ask, isBusy } = useDecisions();
  const may = rightsOn(entry);
  const busy = isBusy(entry);
  const reject = (): void => ask('reject', entry);
  useShortcuts(may.decide && !busy ? { v: () => validate(entry), r: reject } : {});

  return (
    <>
      {may.decide && <Button grow variant="dangerOutline" label={t('reject')} onPress={reject} />}
      {may.reopen && (
        <Button grow label={t('reopen')} loading={busy} onPress={() => reopen(entry)} />
      )}
      {may.correct && (
        <Button
          grow
          label={t(entry.clockOut ? 'edit' : 'close')}
          onPress={() => ask('correct', entry)}
        />
      )}
      {may.decide && (
        <Button
          grow
          variant="success"
          icon={Check}
          label={t('validateHours', { hours: format.hours(entry.workedMin) })}
          loading={busy}
          onPress={() => validate(entry)}
        />
      )}
    </>
  );
}

interface EntryPanelProps extends OpenEntry {
  id: string;
  /** How many entries the list has, loaded or not. */
  total: number;
}

export function EntryPanel({
  id,
  total,
  listed,
  position,
  previous,
  next,
  open,
}: EntryPanelProps): ReactNode {
  const t = useDecisionText();
  const { isPhone } = useTheme();
  const { rightsOn, isAsking } = useDecisions();
  const alone = useApiQuery(entryRoutes.get, { params: { id } }, { enabled: !listed });
  const entry = listed ?? alone.data;
  const close = (): void => open(undefined);
  useShortcuts({ Escape: close });
  // A phone shows one sheet at a time.
  if (isPhone && isAsking) return null;

  const may = entry && rightsOn(entry);
  return (
    <DetailPanel
      title={listed ? t('position', { position, total: Math.max(total, position) }) : t('entry')}
      onClose={close}
      actions={
        <PanelStepper
          previous={{ label: t('previous'), onPress: previous && (() => open(previous)) }}
          next={{ label: t('next'), onPress: next && (() => open(next)) }}
        />
      }
      footer={may && (may.decide || may.reopen || may.correct) && <PanelActions entry={entry} />}
    >
      <QueryState query={{ ...alone, data: entry }}>
        {(shown) => <EntryDetails key={id} entry={shown} />}
      </QueryState>
      {!isPhone && may?.decide && (
        <Text variant="caption" tone="muted">
          {t('keys')}
        </Text>
      )}
    </DetailPanel>
  );
}
