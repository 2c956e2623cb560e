import type { SheetRow } from '@timesheet/core/api/week-sheet';
import { datesIn, type DateRange, type LocalDate } from '@timesheet/core/time/dates';
import { dateIn, spanAt, wallClock } from '@timesheet/core/time/zones';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';
import { useFormat } from '../../i18n/format';
import { usePlatform } from '../../platform/platform';
import { useToday } from '../../session/use-today';
import { Button, IconButton } from '../../ui/Button';
import { DataTable } from '../../ui/DataTable';
import { Row, Stack } from '../../ui/Layout';
import type { Selection } from '../../ui/table/lines';
import { Text } from '../../ui/Text';
import { hueOf, makeStyles, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useWeekSheetText } from './text';
import { lineOf, minutesOf, type SheetLine } from './use-sheet-lines';

/** Dashed, like every draft. */
function LineChip({ line, onPress }: { line: SheetLine; onPress: () => void }): ReactNode {
  const theme = useTheme();
  const styles = useStyles();
  const t = useWeekSheetText();
  const format = useFormat();
  const { neutral } = theme.color;
  const hue = line.isAbsent
    ? { ...neutral, fill: neutral.soft }
    : hueOf(theme, line.missionId ?? line.siteId);
  const day = format.date(dateIn(line.clockIn, line.timeZone), 'day');
  const times = line.isAbsent
    ? t('absent')
    : format.timeRange(line.clockIn, line.clockOut, line.timeZone);
  return (
    <Touchable
      aria-label={`${day} · ${times}`}
      onPress={onPress}
      style={[styles.chip, { backgroundColor: hue.fill, borderColor: hue.border }]}
    >
      <Text variant="label" color={hue.text} tabular>
        {theme.isPhone ? `${day} · ${times}` : times}
      </Text>
    </Touchable>
  );
}

interface SheetTableProps {
  week: DateRange;
  rows: SheetRow[];
  linesOf: (row: SheetRow) => SheetLine[];
  selection: Selection<SheetRow>;
  onEdit: (row: SheetRow, line: SheetLine) => void;
  onEndReached: () => void;
}

export function SheetTable({ week, linesOf, onEdit, ...table }: SheetTableProps): ReactNode {
  const styles = useStyles();
  const t = useWeekSheetText();
  const format = useFormat();
  const today = useToday();
  const { newId } = usePlatform();
  const total = (row: SheetRow): string =>
    format.hours(linesOf(row).reduce((sum, line) => sum + minutesOf(line), 0));
  const chips = (row: SheetRow, lines: SheetLine[]): ReactNode =>
    lines.map((line) => <LineChip key={line.id} line={line} onPress={() => onEdit(row, line)} />);

  /** An unplanned day starts as a copy of the person's first shift. */
  function addDay(row: SheetRow, date: LocalDate): void {
    const [model] = row.unfilled;
    if (!model) return;
    const zone = model.timeZone;
    const span = spanAt(
      date,
      wallClock(model.start, zone).time,
      wallClock(model.end, zone).time,
      zone,
    );
    onEdit(row, lineOf(row.id, { ...model, ...span, id: newId() }));
  }

  function dayCell(row: SheetRow, date: LocalDate): ReactNode {
    const lines = linesOf(row).filter(
      ({ clockIn, timeZone }) => dateIn(clockIn, timeZone) === date,
    );
    const recorded = row.recorded.find(({ workDate }) => workDate === date);
    const label = t('add', { name: row.name, date: format.date(date) });
    return (
      <Stack gap="xs" style={styles.cell}>
        {chips(row, lines)}
        {recorded && (
          <Text variant="caption" tone="muted">
            {t('recorded', { hours: format.hours(recorded.workedMin) })}
          </Text>
        )}
        {!recorded && lines.length === 0 && date <= today && (
          <IconButton
            icon={Plus}
            size="small"
            variant="ghost"
            label={label}
            onPress={() => addDay(row, date)}
          />
        )}
      </Stack>
    );
  }

  const phoneRow = (row: SheetRow): ReactElement => (
    <Stack gap="sm" padding="md">
      <Row justify="between">
        <Text variant="strong" grow>
          {row.name}
        </Text>
        <Text variant="strong" tabular>
          {total(row)}
        </Text>
      </Row>
      {chips(row, linesOf(row))}
      <Button
        variant="link"
        icon={Plus}
        label={t('addDay')}
        onPress={() => addDay(row, week.from)}
      />
    </Stack>
  );

  return (
    <DataTable
      {...table}
      label={t('title')}
      keyOf={({ id }) => id}
      renderRow={phoneRow}
      columns={[
        { title: t('person'), flex: 1.4, render: ({ name }) => name },
        ...datesIn(week).map((date) => ({
          title: format.date(date, 'day'),
          render: (row: SheetRow) => dayCell(row, date),
        })),
        { title: t('toAdd'), width: 84, align: 'right', render: total },
      ]}
    />
  );
}

const useStyles = makeStyles(({ space, radius, size, isPhone }) => ({
  cell: { paddingVertical: space.xs, alignItems: 'flex-start' },
  chip: {
    minHeight: size.small,
    justifyContent: 'center',
    paddingHorizontal: isPhone ? space.md : space.sm,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radius.shift,
  },
}));
