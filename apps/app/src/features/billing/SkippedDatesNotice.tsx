import { statementRoutes } from '@timesheet/core/api/statements';
import type { DateRange } from '@timesheet/core/time/dates';
import type { ReactNode } from 'react';
import { useApiList } from '../../api/queries';
import { useFormat } from '../../i18n/format';
import { Button } from '../../ui/Button';
import { Menu } from '../../ui/Menu';
import { ListNotice } from '../entries/ListNotice';
import type { DraftFilter } from './drafts';
import { useBillingText } from './text';

interface SkippedDatesNoticeProps {
  filter: DraftFilter;
  onSelect: (dates: DateRange) => void;
}

/** Warns of validated hours that issuing `filter.dates` would leave on no statement. */
export function SkippedDatesNotice({
  filter: { dates, clientId },
  onSelect,
}: SkippedDatesNoticeProps): ReactNode {
  const t = useBillingText();
  const format = useFormat();
  const ranges =
    useApiList(statementRoutes.skippedDates, { query: { ...dates, clientId } }).data ?? [];
  const [latestRange] = ranges;
  if (!latestRange) return null;

  if (ranges.length === 1) {
    return (
      <ListNotice
        message={t('skippedDates', { dates: format.range(latestRange, 'year') })}
        action={<Button label={t('showSkipped')} onPress={() => onSelect(latestRange)} />}
      />
    );
  }
  const items = ranges.map((range) => ({
    label: format.range(range, 'year'),
    onPress: (): void => onSelect(range),
  }));
  return (
    <ListNotice
      message={t('skippedRanges', { rangeCount: ranges.length })}
      action={<Menu label={t('showSkipped')} items={items} />}
    />
  );
}
