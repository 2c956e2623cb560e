import { addDays, covers, isoWeekOf, type DateRange } from '@timesheet/core/time/dates';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ListFilter from 'lucide-react-native/icons/list-filter';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormat } from '../../i18n/format';
import { useToday } from '../../session/use-today';
import { Button, IconButton } from '../../ui/Button';
import { Filters } from '../../ui/Filters';
import { Row, Spacer, Stack } from '../../ui/Layout';
import { PeriodStepper } from '../../ui/PeriodStepper';
import { SearchField } from '../../ui/SearchField';
import { Select } from '../../ui/Select';
import { Segmented } from '../../ui/Tabs';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { WeekStrip } from '../schedule/WeekStrip';
import { SiteFilter } from '../sites/SiteFilter';
import { useBoardText } from './text';
import type { BoardModel } from './use-board-model';
import { GROUPINGS, NARROWINGS, UNITS, type BoardView } from './use-board-view';

interface ToolbarProps {
  view: BoardView;
  editable: boolean;
}

export function BoardFilters({ view, editable }: ToolbarProps): ReactNode {
  const t = useBoardText();
  const { isPhone } = useTheme();
  return (
    <Filters count={view.filterCount}>
      <SiteFilter value={view.siteId} onChange={(siteId) => view.change({ siteId })} />
      {editable && (
        <Select
          label={t('show')}
          icon={ListFilter}
          options={NARROWINGS.map((value) => ({ value, label: t(`only_${value}`) }))}
          value={view.only}
          onChange={(value) => view.change({ only: value ?? undefined })}
        />
      )}
      <View style={!isPhone && { flexGrow: 1, flexBasis: 130, maxWidth: 220 }}>
        <SearchField
          wide
          label={t('search')}
          value={view.search ?? ''}
          onChange={(search) => view.change({ search: search || undefined })}
        />
      </View>
      {!isPhone && <Spacer />}
      <Segmented
        label={t('group')}
        options={GROUPINGS.map((value) => ({ value, label: t(value) }))}
        value={view.by}
        onChange={(by) => view.change({ by })}
      />
      <Segmented
        label={t('period')}
        options={UNITS.map((value) => ({ value, label: t(value) }))}
        value={view.unit}
        onChange={(unit) => view.change({ unit })}
      />
    </Filters>
  );
}

export function BoardToolbar({ view, editable }: ToolbarProps): ReactNode {
  const t = useBoardText();
  return (
    <>
      <PeriodStepper
        note={
          view.unit === 'week' ? t('weekNumber', isoWeekOf(addDays(view.shown.from, 3))) : undefined
        }
        unit={view.unit}
        value={view.shown}
        onChange={({ from }) => view.change({ date: from })}
      />
      <Button label={t('today')} onPress={() => view.change({ date: undefined })} />
      <BoardFilters view={view} editable={editable} />
    </>
  );
}

export function PhoneDates({
  view,
  editable,
  model,
}: ToolbarProps & { model?: BoardModel }): ReactNode {
  const t = useBoardText();
  const format = useFormat();
  const today = useToday();
  const { gutter, space } = useTheme();
  const totals = model?.totals;
  const step = (range: DateRange): void =>
    view.change({ date: covers(range, today) ? undefined : range.from });
  return (
    <Stack gap="sm" style={{ paddingHorizontal: gutter, paddingBottom: editable ? 0 : space.sm }}>
      {view.unit === 'day' && (
        <WeekStrip
          week={view.loaded}
          chosen={view.date}
          shifts={model?.filtered.map(({ shift }) => shift) ?? []}
          onChoose={(date) => view.change({ date })}
        />
      )}
      <Row>
        <Text grow variant="label" tone="secondary" tabular>
          {totals && `${t('shifts', { count: totals.shifts })} · ${format.hours(totals.minutes)}`}
          {totals &&
            editable &&
            `\n${totals.unpriced > 0 ? t('noRate', { count: totals.unpriced }) : format.money(totals.cost)}`}
          {totals && Number(totals.premium) > 0 && ` + ${format.money(totals.premium)}`}
        </Text>
        {!covers(view.loaded, today) && (
          <IconButton
            icon={CalendarCheck}
            label={t('today')}
            onPress={() => view.change({ date: undefined })}
          />
        )}
        <PeriodStepper
          arrowsOnly
          unit={view.unit === 'month' ? 'month' : 'week'}
          value={view.loaded}
          onChange={step}
        />
      </Row>
    </Stack>
  );
}
