import { MAX_REPORT_DAYS } from '@timesheet/core/api/dashboard';
import type { PlaceFilter } from '@timesheet/core/api/fields';
import { covers, monthOf, weekOf } from '@timesheet/core/time/dates';
import type { ReactNode } from 'react';
import { useSession } from '../../session/session';
import { useToday } from '../../session/use-today';
import { DateRangePicker } from '../../ui/DateRangePicker';
import type { OptionSource } from '../../ui/OptionList';
import { PeriodStepper } from '../../ui/PeriodStepper';
import { Select } from '../../ui/Select';
import { Segmented } from '../../ui/Tabs';
import { useClientOptions } from '../clients/use-client-options';
import { useSegmentOptions } from '../segments/use-segment-options';
import { SiteFilter } from '../sites/SiteFilter';
import { useDashboardText } from './text';
import type { PeriodUnit, ReportParams } from './use-report-params';

export function UnitChoice({ filter, unit, set }: ReportParams): ReactNode {
  const t = useDashboardText();
  const today = useToday();
  const { weekStartsOn } = useSession().company;
  const day = covers(filter, today) ? today : filter.from;
  const ranges = { week: weekOf(day, weekStartsOn), month: monthOf(day), custom: {} };
  const choose = (next: PeriodUnit): void =>
    set({ ...ranges[next], unit: next === 'custom' ? next : undefined });
  const options = (['week', 'month', 'custom'] as const).map((value) => ({
    value,
    label: t(value),
  }));
  return <Segmented label={t('period')} options={options} value={unit} onChange={choose} />;
}

export function PeriodChoice({ filter, unit, set }: ReportParams): ReactNode {
  const today = useToday();
  const { weekStartsOn } = useSession().company;
  return unit === 'custom' ? (
    <DateRangePicker
      value={filter}
      onChange={set}
      today={today}
      weekStartsOn={weekStartsOn}
      maxDays={MAX_REPORT_DAYS}
    />
  ) : (
    <PeriodStepper unit={unit} value={filter} onChange={set} />
  );
}

interface PlaceFiltersProps {
  place: PlaceFilter;
  set: (changes: PlaceFilter) => void;
}

/** A company with no clients, or no segments, is not offered a filter for them. */
export function PlaceFilters({ place, set }: PlaceFiltersProps): ReactNode {
  const t = useDashboardText();
  const filterOf = (name: 'client' | 'segment', source: OptionSource): ReactNode =>
    source.hasAny && (
      <Select
        {...source}
        options={[...source.options, { value: 'none', label: t(`without_${name}`) }]}
        label={t(name)}
        noneLabel={t(`every_${name}`)}
        value={place[`${name}Id`]}
        onChange={(id) => set({ [`${name}Id`]: id ?? undefined })}
      />
    );
  return (
    <>
      <SiteFilter value={place.siteId} onChange={(siteId) => set({ siteId })} />
      {filterOf('client', useClientOptions({}))}
      {filterOf('segment', useSegmentOptions({}))}
    </>
  );
}
