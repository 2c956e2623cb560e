import {
  categoriesIn,
  inPayOrder,
  OVERLAPPING_CATEGORIES,
  paidMinutes,
} from '@timesheet/core/labour/categories';
import { shortCategoryLabel } from '@timesheet/core/labour/words';
import { totalCost, type PayFigures, type PaySummary } from '@timesheet/core/payroll/pay-sheet';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useFormat } from '../../i18n/format';
import { useLanguage } from '../../i18n/language';
import { useSession } from '../../session/session';
import { Avatar } from '../../ui/Avatar';
import { Chip } from '../../ui/Chip';
import { DataTable, type Column } from '../../ui/DataTable';
import { Icon } from '../../ui/Icon';
import { Row, Stack } from '../../ui/Layout';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { usePayrollText } from './text';

function Standing({
  person: { toValidate, toResolve, adjustments, figures },
}: {
  person: PaySummary;
}): ReactNode {
  const t = usePayrollText();
  const { size } = useTheme();
  if (toResolve > 0)
    return <Chip tone="warning" label={t('toResolve', { count: toResolve + toValidate })} />;
  if (toValidate > 0) return <Chip tone="warning" label={t('toValidate', { count: toValidate })} />;
  if (figures.missingRate) return <Chip tone="warning" label={t('noRate')} />;
  if (adjustments > 0) return <Chip tone="brand" label={t('adjusted')} />;
  return (
    <Row gap="xs">
      <Icon icon={Check} tone="success" size={size.smallIcon} />
      <Text variant="label" tone="success">
        {t('ready')}
      </Text>
    </Row>
  );
}

interface ReviewTableProps {
  rows: PaySummary[];
  totals: PayFigures | undefined;
  openId: string | undefined;
  onOpen: (userId: string) => void;
  hasMore: boolean;
  onEndReached: () => void;
}

/** Room for the longest word of these, since a total of 10,000 people is far wider than one of 12. */
function widthFor(...texts: (string | undefined)[]): number {
  const words = texts.flatMap((text) => text?.split(' ') ?? []);
  return 17 + 7.6 * Math.max(5, ...words.map(({ length }) => length));
}

export function ReviewTable({
  rows,
  totals,
  openId,
  onOpen,
  ...paging
}: ReviewTableProps): ReactNode {
  const t = usePayrollText();
  const format = useFormat();
  const language = useLanguage();
  const { currency } = useSession().company;
  const hours = (minutes = 0): string => format.number(minutes / 60, 2);
  const paid = ({ minutes }: PayFigures): string => hours(paidMinutes(minutes));
  const cost = (figures: PayFigures): string =>
    format.money(figures.missingRate && figures !== totals ? null : totalCost(figures, currency));
  const everyone = [...rows.map(({ figures }) => figures), ...(totals ? [totals] : [])];
  // The open panel shows the categories, and leaves no room for them here.
  const categories = openId
    ? []
    : inPayOrder(['regular', ...everyone.flatMap(({ minutes }) => categoriesIn(minutes))]);

  const figure = (
    title: string,
    print: (figures: PayFigures) => string,
    weight?: '600',
  ): Column<PaySummary> => ({
    title,
    align: 'right',
    width: widthFor(title, ...everyone.map(print)),
    footer: totals && print(totals),
    render: ({ figures }) => (
      <Text tabular weight={weight} tone={print(figures) === '–' ? 'muted' : 'primary'}>
        {print(figures)}
      </Text>
    ),
  });

  return (
    <DataTable
      inline
      {...paging}
      label={t('review')}
      rows={rows}
      keyOf={({ userId }) => userId}
      activeKey={openId}
      onRowPress={({ userId }) => onOpen(userId)}
      columns={[
        {
          title: t('person'),
          flex: 2.6,
          footer: totals && t('total'),
          render: ({ name }) => (
            <Row>
              <Avatar name={name} size={24} />
              <Text weight="500" numberOfLines={1}>
                {name}
              </Text>
            </Row>
          ),
        },
        {
          title: t('status'),
          width: 108,
          hideOnPhone: true,
          render: (person) => <Standing person={person} />,
        },
        ...categories.map((category) => {
          const mark = OVERLAPPING_CATEGORIES.some((overlapping) => overlapping === category)
            ? '*'
            : '';
          return figure(shortCategoryLabel(category, language) + mark, ({ minutes }) =>
            minutes[category] ? hours(minutes[category]) : '–',
          );
        }),
        figure(t('totalHours'), paid, '600'),
        {
          title: t('rate'),
          width: 74,
          align: 'right',
          render: ({ hourlyCosts }) => (
            <Text tabular tone="muted">
              {hourlyCosts.length > 1 ? t('severalRates') : format.money(hourlyCosts[0])}
            </Text>
          ),
        },
        figure(t('cost'), cost, '600'),
      ]}
      renderRow={(person) => (
        <ListRow
          title={person.name}
          subtitle={<Standing person={person} />}
          trailing={
            <Stack gap="none" align="end">
              <Text variant="strong" tabular>
                {format.hours(paidMinutes(person.figures.minutes))}
              </Text>
              <Text variant="caption" tone="muted" tabular>
                {cost(person.figures)}
              </Text>
            </Stack>
          }
          onPress={() => onOpen(person.userId)}
        />
      )}
    />
  );
}
