import type { PayPeriod, PeriodReview } from '@timesheet/core/api/pay-periods';
import { OVERLAPPING_CATEGORIES } from '@timesheet/core/labour/categories';
import type { OvertimeTier } from '@timesheet/core/labour/rule-set';
import { RULE_SET_LABELS } from '@timesheet/core/labour/words';
import { totalCost } from '@timesheet/core/payroll/pay-sheet';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useFormat } from '../../i18n/format';
import { useLanguage } from '../../i18n/language';
import { useSession } from '../../session/session';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Row } from '../../ui/Layout';
import { QueryState } from '../../ui/QueryState';
import { SearchField } from '../../ui/SearchField';
import { Text } from '../../ui/Text';
import { makeStyles } from '../../ui/theme';
import { ReviewTable } from './ReviewTable';
import { usePayrollText } from './text';
import type { PeriodPeople } from './use-period-people';

const SEARCH_FROM_PEOPLE = 30;

function CostSum({ totals }: Pick<PeriodReview, 'totals'>): ReactNode {
  const t = usePayrollText();
  const format = useFormat();
  const { currency } = useSession().company;
  const parts = [
    t('base', { amount: format.money(totals.cost) }),
    Number(totals.leaveCost) !== 0 && t('leave', { amount: format.money(totals.leaveCost) }),
    Number(totals.premiumCost) !== 0 && t('premiums', { amount: format.money(totals.premiumCost) }),
  ].filter(Boolean);
  return (
    <Text variant="caption" tone="muted" tabular>
      {parts.length > 1 && `${parts.join(' + ')} = `}
      <Text weight="600" tone="primary">
        {format.money(totalCost(totals, currency))}
      </Text>
    </Text>
  );
}

function RuleNotes({ review: { totals, ruleSet, rules } }: { review: PeriodReview }): ReactNode {
  const t = usePayrollText();
  const format = useFormat();
  const language = useLanguage();
  const worded = (tiers: OvertimeTier[], key: 'weeklyTier' | 'dailyTier'): string[] =>
    tiers.map(({ afterMin, percent }) =>
      t(key, {
        percent: format.percent(percent / 100),
        hours: format.number(afterMin / 60, afterMin % 60 ? 2 : 0),
      }),
    );
  const tiers = [
    ...worded(rules.dailyOvertime, 'dailyTier'),
    ...worded(rules.weeklyOvertime, 'weeklyTier'),
  ].join(', ');
  const notes = [
    `${RULE_SET_LABELS[ruleSet][language]} · ${tiers ? t('overtimeNote', { tiers }) : t('noOvertimeNote')}`,
    OVERLAPPING_CATEGORIES.some((category) => totals.minutes[category]) && t('overlapNote'),
    !!totals.minutes.night && rules.night && t('nightNote', { ...rules.night }),
    totals.missingRate && t('missingRateNote'),
  ];
  return (
    <Row wrap style={useStyles().strip}>
      {notes.map(
        (note) =>
          note && (
            <Text key={note} variant="caption" tone="muted">
              {note}
            </Text>
          ),
      )}
    </Row>
  );
}

interface ReviewCardProps {
  period: PayPeriod;
  /** Undefined while the whole period is being added up, which takes longer than one page of it. */
  review: PeriodReview | undefined;
  list: PeriodPeople;
  toValidate: number;
  openId: string | undefined;
  onOpen: (userId: string) => void;
}

export function ReviewCard({
  period,
  review,
  list: { people, search, setSearch },
  toValidate,
  openId,
  onOpen,
}: ReviewCardProps): ReactNode {
  const t = usePayrollText();
  const format = useFormat();
  const styles = useStyles();
  const empty = search ? (
    <EmptyState title={t('noMatch')} />
  ) : (
    <EmptyState
      icon={Clock}
      title={t('nobody')}
      message={period.locked ? undefined : t('nobodyHint')}
    />
  );

  return (
    <Card
      flush
      title={t('review')}
      subtitle={
        toValidate > 0
          ? t('preview', { count: toValidate, figure: format.number(toValidate) })
          : undefined
      }
      action={review && <CostSum totals={review.totals} />}
    >
      {(search !== '' || (people.data?.length ?? 0) >= SEARCH_FROM_PEOPLE) && (
        <Row key="search" style={styles.strip}>
          <SearchField label={t('search')} value={search} onChange={setSearch} />
        </Row>
      )}
      <QueryState query={people} empty={empty}>
        {(rows) => (
          <ReviewTable
            rows={rows}
            totals={search ? undefined : review?.totals}
            openId={openId}
            onOpen={onOpen}
            hasMore={people.hasNextPage}
            onEndReached={people.loadMore}
          />
        )}
      </QueryState>
      {review && <RuleNotes review={review} />}
    </Card>
  );
}

const useStyles = makeStyles(({ space }) => ({
  strip: { rowGap: space.xxs, paddingHorizontal: space.lg, paddingVertical: space.sm },
}));
