import { statementRoutes } from '@timesheet/core/api/statements';
import { addDays, type DateRange } from '@timesheet/core/time/dates';
import type { ReactNode } from 'react';
import { useApiPages } from '../../api/queries';
import { useFormat } from '../../i18n/format';
import { Button } from '../../ui/Button';
import { ListNotice } from '../entries/ListNotice';
import type { DraftFilter } from './drafts';
import { useBillingText } from './text';

interface SkippedDatesNoticeProps {
  filter: DraftFilter;
  onSelect: (dates: DateRange) => void;
}

/** Warns of a gap between the latest statement and `filter.dates`, which issuing would leave unbilled. */
export function SkippedDatesNotice({
  filter: { dates, clientId },
  onSelect,
}: SkippedDatesNoticeProps): ReactNode {
  const t = useBillingText();
  const format = useFormat();
  const statements = useApiPages(statementRoutes.list, { query: { clientId } }).data ?? [];
  const lastBilledDate = statements
    .filter(({ voidedAt }) => !voidedAt)
    .map(({ to }) => to)
    .sort()
    .at(-1);
  if (!lastBilledDate) return null;

  const gap = { from: addDays(lastBilledDate, 1), to: addDays(dates.from, -1) };
  if (gap.from > gap.to) return null;
  return (
    <ListNotice
      message={t('skippedDates', { dates: format.range(gap, 'year') })}
      action={<Button label={t('showSkipped')} onPress={() => onSelect(gap)} />}
    />
  );
}
