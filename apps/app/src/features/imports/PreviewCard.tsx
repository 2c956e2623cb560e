import type { PreviewRow } from '@timesheet/core/api/imports';
import type { Format } from '@timesheet/core/format';
import { EXPORTED_FIELDS, FIELD_TITLES, type Field } from '@timesheet/core/imports/fields';
import { useState, type ReactNode } from 'react';
import { useFormat } from '../../i18n/format';
import { useLanguage } from '../../i18n/language';
import { Card } from '../../ui/Card';
import { DataTable, type Column } from '../../ui/DataTable';
import { Stack } from '../../ui/Layout';
import { Tabs } from '../../ui/Tabs';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { OutcomeChips, useOutcomes } from './OutcomeChips';
import { useImportText } from './text';
import type { ReviewProps } from './use-import';

type Shown = Field | 'plannedMin';

const SHIFT_COLUMNS: Shown[] = [
  'name',
  'date',
  'start',
  'end',
  'breakMin',
  'plannedMin',
  'siteId',
  'missionId',
  'note',
];
const WIDE: Shown[] = ['name', 'email', 'phone', 'address', 'date', 'siteId', 'note'];
const FIGURES: Shown[] = [
  'hourlyCost',
  'billRate',
  'contractMin',
  'breakMin',
  'plannedMin',
  'radiusM',
];

/** What the file speaks of, or the import decides for it. */
function columnsToShow({ kind, review }: ReviewProps, rows: PreviewRow[]): Shown[] {
  const inFile = ['name', 'role', 'address', ...review.columns.map(({ field }) => field)];
  const all =
    kind === 'shifts'
      ? SHIFT_COLUMNS
      : EXPORTED_FIELDS[kind].filter((field) => inFile.includes(field));
  return all.filter((field) => field !== 'signInName' && rows.some(({ cells }) => cells[field]));
}

function display(field: Shown, text: string | undefined, format: Format): string {
  if (!text) return '';
  if (field === 'hourlyCost' || field === 'billRate') return format.rate(text);
  if (field === 'contractMin') return format.hours(Number(text) * 60);
  if (field === 'plannedMin') return format.hours(Number(text));
  if (field === 'breakMin') return format.minutes(Number(text));
  return field === 'date' ? `${format.date(text, 'weekday')} ${format.date(text, 'year')}` : text;
}

export function PreviewCard(props: ReviewProps): ReactNode {
  const { review } = props;
  const t = useImportText();
  const format = useFormat();
  const language = useLanguage();
  const [chosen, setChosen] = useState<PreviewRow['action']>();
  const [limit, setLimit] = useState(useTheme().isPhone ? 5 : 25);

  const outcomes = useOutcomes(review);
  const action =
    (outcomes.find(({ value }) => value === chosen) ?? outcomes[0])?.value ?? 'created';
  const rows = review.preview.filter((row) => row.action === action);
  const shown = rows.slice(0, limit);
  const fields = columnsToShow(props, rows);

  const titleOf = (field: Shown): string =>
    field === 'plannedMin' ? t('planned') : FIELD_TITLES[field][language];
  const formerly = (field: Shown, { was }: PreviewRow): string =>
    was[field] ? t('was', { value: display(field, was[field], format) }) : t('wasEmpty');

  const toColumn = (field: Shown): Column<PreviewRow> => {
    const align = FIGURES.includes(field) ? 'right' : 'left';
    return {
      title: titleOf(field),
      flex: WIDE.includes(field) ? 2 : 1,
      align,
      render(row) {
        const value = display(field, row.cells[field], format);
        if (row.was[field] === undefined) return value;
        return (
          <Stack gap="none" grow>
            <Text variant="strong" tone="brand" align={align} numberOfLines={1}>
              {value}
            </Text>
            <Text variant="caption" tone="secondary" align={align} numberOfLines={1}>
              {formerly(field, row)}
            </Text>
          </Stack>
        );
      },
    };
  };

  return (
    <>
      {outcomes.length > 1 && (
        <Tabs label={t('preview')} options={outcomes} value={action} onChange={setChosen} />
      )}
      <Card
        flush
        title={t('preview')}
        action={outcomes.length === 1 && <OutcomeChips review={review} />}
        subtitle={
          shown.length < review[action]
            ? t('firstRows', { shown: shown.length, total: format.number(review[action]) })
            : undefined
        }
      >
        <DataTable
          inline
          label={t('preview')}
          rows={shown}
          keyOf={(row) => String(rows.indexOf(row))}
          columns={[
            { title: t('row'), width: 56, render: ({ row }) => row },
            ...fields.map(toColumn),
          ]}
          hasMore={limit < rows.length}
          onEndReached={() => setLimit(limit * 3)}
          renderRow={(row) => (
            <Stack gap="xxs" padding="lg">
              <Text variant="strong">{row.cells.name}</Text>
              <Text variant="label" tone="secondary">
                {fields
                  .filter(
                    (field) => field !== 'name' && row.cells[field] && row.was[field] === undefined,
                  )
                  .map((field) => display(field, row.cells[field], format))
                  .join(' · ')}
              </Text>
              {fields
                .filter((field) => row.was[field] !== undefined)
                .map((field) => (
                  <Text key={field} variant="label" tone="brand">
                    {`${titleOf(field)} ${display(field, row.cells[field], format)} (${formerly(field, row)})`}
                  </Text>
                ))}
            </Stack>
          )}
        />
      </Card>
    </>
  );
}
