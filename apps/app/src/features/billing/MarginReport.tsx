import {
  billingRoutes,
  MARGIN_GROUPINGS,
  type Margin,
  type MarginRow,
} from '@timesheet/core/api/billing';
import { fold } from '@timesheet/core/imports/text';
import type { DateRange } from '@timesheet/core/time/dates';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../api/queries';
import { useFormat } from '../../i18n/format';
import { useGo, useParams, useSetParams } from '../../navigation/hooks';
import { Banner } from '../../ui/Banner';
import { DataTable, type Column } from '../../ui/DataTable';
import { EmptyState } from '../../ui/EmptyState';
import { Row } from '../../ui/Layout';
import { QueryState } from '../../ui/QueryState';
import { Segmented } from '../../ui/Tabs';
import { Text } from '../../ui/Text';
import { useKitText } from '../../ui/words';
import { FactStrip } from './FactStrip';
import { useBillingText } from './text';

const ENTRY_FILTERS = { client: 'clientId', mission: 'missionId', person: 'userId' };

export function MarginReport({
  dates,
  clientId,
  search,
}: {
  dates: DateRange;
  clientId: string | undefined;
  search: string;
}): ReactNode {
  const t = useBillingText();
  const kitText = useKitText();
  const format = useFormat();
  const go = useGo();
  const params = useParams<'by'>();
  const set = useSetParams<'by' | 'search'>();
  const by = MARGIN_GROUPINGS.find((name) => name === params.by) ?? 'client';
  const report = useApiQuery(billingRoutes.margin, { query: { ...dates, by, clientId } });

  const shareOf = ({ margin, rebilled }: Margin): string =>
    Number(rebilled) > 0 ? format.percent(Number(margin) / Number(rebilled)) : '–';
  const figure = (title: string, render: Column<MarginRow>['render']): Column<MarginRow> => ({
    title,
    render,
    align: 'right',
  });
  const columns: Column<MarginRow>[] = [
    { title: t(by), flex: 2.2, render: ({ name }) => name ?? t('noMission') },
    figure(t('hours'), ({ workedMin }) => format.hours(workedMin)),
    figure(t('unbilled'), ({ unbilledMin }) => unbilledMin !== 0 && format.hours(unbilledMin)),
    figure(t('rebilled'), ({ rebilled }) => format.money(rebilled)),
    figure(t('cost'), ({ cost }) => format.money(cost)),
    figure(t('margin'), ({ margin }) => (
      <Text tabular weight="600" tone={Number(margin) < 0 ? 'danger' : 'primary'}>
        {format.money(margin)}
      </Text>
    )),
    figure(t('marginShare'), shareOf),
    figure(
      t('perHour'),
      ({ margin, workedMin }) =>
        workedMin > 0 && format.money(String((Number(margin) * 60) / workedMin)),
    ),
  ];
  const openEntries = ({ id }: MarginRow): void =>
    go('attendance', {
      ...dates,
      status: 'validated',
      clientId,
      // The report excludes the company's own sites, which a client ID already implies.
      hasClient: clientId || by === 'client' ? undefined : 'true',
      [ENTRY_FILTERS[by]]: id ?? 'none',
    });

  if (report.data?.rows.length === 0)
    return <EmptyState icon={ReceiptText} title={t('noMargin')} message={t('nothingToBillHint')} />;
  const searchTerm = fold(search.trim());
  const rows = report.data?.rows.filter(({ name }) => fold(name ?? '').includes(searchTerm)) ?? [];

  return (
    <QueryState query={report}>
      {({ total }) => (
        <>
          <FactStrip
            facts={[
              [t('rebilled'), format.money(total.rebilled)],
              [t('cost'), format.money(total.cost)],
              [t('margin'), `${format.money(total.margin)} · ${shareOf(total)}`],
              [t('unbilled'), format.hours(total.unbilledMin)],
            ]}
          >
            {total.unpricedMin > 0 && (
              <Banner
                tone="warning"
                message={t('marginUnpriced', { hours: format.hours(total.unpricedMin) })}
              />
            )}
            <Row wrap justify="between">
              <Segmented
                label={t('groupBy')}
                options={MARGIN_GROUPINGS.map((value) => ({ value, label: t(value) }))}
                value={by}
                onChange={(name) => set({ by: name, search: undefined })}
              />
              <Text variant="micro" weight="400" tone="muted">
                {t('marginHint')}
              </Text>
            </Row>
          </FactStrip>
          {rows.length === 0 ? (
            <EmptyState title={kitText('noMatch')} />
          ) : (
            <DataTable
              label={t('margin')}
              columns={columns}
              rows={rows}
              keyOf={({ id }) => id ?? ''}
              onRowPress={openEntries}
            />
          )}
        </>
      )}
    </QueryState>
  );
}
