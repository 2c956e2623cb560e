import type { ClockAction } from '@timesheet/core/clock/actions';
import type { ReactNode } from 'react';
import { useFormat } from '../../i18n/format';
import { DetailPanel } from '../../ui/DetailPanel';
import { Row, Stack } from '../../ui/Layout';
import { Fact } from '../../ui/ListRow';
import { capitalised, Text } from '../../ui/Text';
import { AdjustButton } from '../clock/AdjustButton';
import { EntryStateChip } from '../clock/EntryStateChip';
import type { ShownEntry } from '../clock/shown-entries';
import { useClockText } from '../clock/text';
import { EntryArithmetic } from '../entries/EntryArithmetic';
import { EntryFlags } from '../entries/EntryFlags';
import { EntryHistory } from '../entries/EntryHistory';
import { Refusal } from '../sync/Refusal';
import { Rejection } from './Rejection';
import { useHoursText } from './text';

interface MyEntryPanelProps {
  entry: ShownEntry;
  save: (action: ClockAction) => Promise<void>;
  onClose: () => void;
}

export function MyEntryPanel({ entry, save, onClose }: MyEntryPanelProps): ReactNode {
  const t = useHoursText();
  const clockText = useClockText();
  const format = useFormat();
  const { server, record, plan, siteName, note } = entry;
  return (
    <DetailPanel title={capitalised(format.date(entry.workDate, 'long'))} onClose={onClose}>
      <Row wrap gap="xs">
        <EntryStateChip entry={entry} />
        <EntryFlags entry={entry} />
      </Row>
      {record && <Refusal record={record} />}
      <Rejection entry={entry} />
      <Stack gap="xs">
        {entry.kind === 'travel' ? (
          <Fact label={clockText('travel')}>{clockText('fromSite', { site: siteName })}</Fact>
        ) : (
          <Fact label={t('site')}>{siteName}</Fact>
        )}
        {server?.missionTitle && <Fact label={t('mission')}>{server.missionTitle}</Fact>}
        {plan && (
          <Fact label={t('planned')}>{format.timeRange(plan.start, plan.end, entry.timeZone)}</Fact>
        )}
        {server?.punchedByName && <Fact label={t('punchedBy')}>{server.punchedByName}</Fact>}
      </Stack>
      <EntryArithmetic entry={entry} />
      {note ? <Text tone="secondary">{t('quoted', { words: note })}</Text> : null}
      <AdjustButton entry={entry} save={save} />
      {server ? <EntryHistory entry={server} /> : <Text tone="muted">{t('historyLater')}</Text>}
    </DetailPanel>
  );
}
