import type { Entry, EntrySummary } from '@timesheet/core/api/entries';
import { LATE_AFTER_MIN } from '@timesheet/core/entries/assess';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useFormat } from '../../i18n/format';
import { DataTable, type Column } from '../../ui/DataTable';
import { Row } from '../../ui/Layout';
import type { Group } from '../../ui/table/lines';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { EntryFlags } from '../entries/EntryFlags';
import { useEntriesText } from '../entries/text';
import { differenceOf } from './difference';
import { DecisionIcons, DecisionStatus, EntryActions } from './EntryActions';
import { EntryCard } from './EntryCard';
import { tally } from './tally';
import { useAttendanceText } from './text';
import { useDecisions } from './use-decisions';

/** Below this table width, in px, the row buttons show only their icons. */
const MIN_WIDTH_FOR_BUTTON_LABELS = 1040;
/** Below this table width, in px, the Break, Difference and Distance columns are hidden. */
const MIN_WIDTH_FOR_ALL_COLUMNS = 900;

function Who({ entry }: { entry: Entry }): ReactNode {
  return (
    <>
      <Text weight="500" numberOfLines={1}>
        {entry.userName}
      </Text>
      <Text variant="caption" tone="muted" numberOfLines={1}>
        {`${useFormat().date(entry.workDate, 'short')} · ${entry.siteName}`}
      </Text>
    </>
  );
}

function Difference({ entry }: { entry: Entry }): ReactNode {
  const format = useFormat();
  const minutes = differenceOf(entry);
  const standsOut = Math.abs(minutes ?? 0) >= LATE_AFTER_MIN;
  return (
    <Text tabular weight={standsOut ? '600' : '400'} tone={standsOut ? 'primary' : 'muted'}>
      {minutes === null ? '–' : format.signedMinutes(minutes)}
    </Text>
  );
}

/** `withStatus` adds the status chip, which does not fit the compact actions column. */
function Remarks({ entry, withStatus }: { entry: Entry; withStatus: boolean }): ReactNode {
  const { rightsOn } = useDecisions();
  return (
    <Row wrap gap="xs">
      {withStatus && !rightsOn(entry).decide && <DecisionStatus entry={entry} />}
      <EntryFlags entry={entry} />
      {entry.rejectReason !== null && (
        <Text variant="caption" tone="secondary" numberOfLines={2}>
          {entry.rejectReason}
        </Text>
      )}
    </Row>
  );
}

function useColumns(tableWidth: number): (Column<Entry> | false)[] {
  const t = useAttendanceText();
  const words = useEntriesText();
  const format = useFormat();
  const hasAllColumns = tableWidth >= MIN_WIDTH_FOR_ALL_COLUMNS;
  const isCompact = tableWidth < MIN_WIDTH_FOR_BUTTON_LABELS;
  const quiet = (figure: string): ReactNode => (
    <Text tabular tone="muted">
      {figure}
    </Text>
  );
  const firm = (figure: string, tone?: 'warning'): ReactNode => (
    <Text tabular weight="500" tone={tone}>
      {figure}
    </Text>
  );
  const unplanned = ({ kind }: Entry): string => (kind === 'travel' ? words('travel') : '–');

  return [
    { title: t('person'), flex: 1.6, render: (entry) => <Who entry={entry} /> },
    {
      title: words('planned'),
      width: 118,
      render: (entry) =>
        quiet(
          entry.plan
            ? format.timeRange(entry.plan.start, entry.plan.end, entry.timeZone)
            : unplanned(entry),
        ),
    },
    {
      title: words('clocked'),
      width: 120,
      render: ({ clockIn, clockOut, timeZone }) =>
        firm(format.timeRange(clockIn, clockOut, timeZone)),
    },
    hasAllColumns && {
      title: words('break'),
      width: 64,
      align: 'right',
      render: ({ clockOut, breakMin }) => quiet(clockOut ? format.minutes(breakMin) : '–'),
    },
    {
      title: words('worked'),
      width: 68,
      align: 'right',
      render: ({ clockOut, workedMin }) => firm(clockOut ? format.hours(workedMin) : '–'),
    },
    hasAllColumns && {
      title: t('difference'),
      width: 80,
      align: 'right',
      render: (entry) => <Difference entry={entry} />,
    },
    hasAllColumns && {
      title: t('distance'),
      width: 68,
      align: 'right',
      render: ({ distanceM, flags }) =>
        flags.includes('off_site')
          ? firm(format.distance(distanceM), 'warning')
          : quiet(format.distance(distanceM)),
    },
    {
      title: t('flags'),
      flex: 1.6,
      render: (entry) => <Remarks entry={entry} withStatus={isCompact} />,
    },
    {
      title: t('actions'),
      hideTitle: true,
      width: isCompact ? 76 : 168,
      align: 'right',
      render: (entry) =>
        isCompact ? <DecisionIcons entry={entry} /> : <EntryActions entry={entry} />,
    },
  ];
}

interface EntryTableProps {
  entries: Entry[];
  /** Given when the entries await validation: they are then grouped by flag, not by day. */
  waiting: EntrySummary | undefined;
  openId: string | undefined;
  onOpen: (entry: Entry) => void;
  onEndReached: () => void;
}

export function EntryTable({
  entries,
  waiting,
  openId,
  onOpen,
  onEndReached,
}: EntryTableProps): ReactNode {
  const t = useAttendanceText();
  const format = useFormat();
  const { layout } = useTheme();
  const tableWidth =
    useWindowDimensions().width - layout.sidebar - (openId ? layout.detailPanel : 0);

  function groupOf({ flags, workDate }: Entry): Group {
    if (!waiting) return { title: format.date(workDate, 'long') };
    const flagged = flags.length > 0;
    const { count, workedMin } = tally(waiting, { status: 'submitted', flagged });
    return {
      title: t(flagged ? 'flagged' : 'clean'),
      detail: t('group', { count, hours: format.hours(workedMin) }),
    };
  }

  return (
    <DataTable
      label={t('entries')}
      columns={useColumns(tableWidth)}
      rows={entries}
      keyOf={({ id }) => id}
      groupOf={groupOf}
      activeKey={openId}
      onRowPress={onOpen}
      onEndReached={onEndReached}
      renderCard={(entry) => <EntryCard entry={entry} onOpen={() => onOpen(entry)} />}
    />
  );
}
