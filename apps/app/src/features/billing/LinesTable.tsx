import type { StatementLine } from '@timesheet/core/api/statements';
import { lineLabel } from '@timesheet/core/billing/words';
import { fold } from '@timesheet/core/imports/text';
import { useState, type ReactNode } from 'react';
import { useFormat } from '../../i18n/format';
import { useLanguage } from '../../i18n/language';
import { DataTable } from '../../ui/DataTable';
import { Stack } from '../../ui/Layout';
import { ListRow } from '../../ui/ListRow';
import { SearchField } from '../../ui/SearchField';
import { useBillingText } from './text';

const MIN_LINES_FOR_SEARCH = 50;

const placeOf = ({ siteName, missionTitle }: StatementLine): string =>
  [siteName, missionTitle].filter(Boolean).join(' · ');

interface LinesTableProps {
  lines: StatementLine[];
  billedMin: number;
  total: string;
}

export function LinesTable({ lines, billedMin, total }: LinesTableProps): ReactNode {
  const t = useBillingText();
  const format = useFormat();
  const language = useLanguage();
  const [search, setSearch] = useState('');
  const searchTerm = fold(search.trim());
  const matchingLines = lines.filter(({ personName }) => fold(personName).includes(searchTerm));
  const hasAdjustments = lines.some(({ adjustment }) => adjustment);
  return (
    <>
      {lines.length >= MIN_LINES_FOR_SEARCH && (
        <Stack padding="lg">
          <SearchField value={search} onChange={setSearch} />
        </Stack>
      )}
      <DataTable
        label={t('lines')}
        rows={matchingLines.map((line, position) => ({ ...line, key: String(position) }))}
        keyOf={({ key }) => key}
        groupOf={
          hasAdjustments
            ? ({ adjustment }) => ({ title: t(adjustment ? 'adjustments' : 'ownDates') })
            : undefined
        }
        columns={[
          {
            title: t('person'),
            flex: 2,
            render: ({ personName }) => personName,
            footer: t('beforeTax'),
          },
          { title: t('place'), flex: 2.5, render: placeOf },
          { title: t('item'), flex: 2, render: (line) => lineLabel(line, language) },
          {
            title: t('time'),
            width: 110,
            align: 'right',
            render: ({ minutes }) => format.duration(minutes),
            footer: format.duration(billedMin),
          },
          { title: t('rate'), width: 110, align: 'right', render: ({ rate }) => format.rate(rate) },
          {
            title: t('amount'),
            width: 120,
            align: 'right',
            render: ({ amount }) => format.money(amount),
            footer: format.money(total),
          },
        ]}
        renderRow={(line) => (
          <ListRow
            title={line.personName}
            subtitle={`${placeOf(line)}\n${lineLabel(line, language)}\n${format.duration(line.minutes)} × ${format.rate(line.rate)}`}
            trailing={format.money(line.amount)}
          />
        )}
      />
    </>
  );
}
