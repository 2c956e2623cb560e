import type { PayPeriod } from '@timesheet/core/api/pay-periods';
import { totalCost } from '@timesheet/core/payroll/pay-sheet';
import { datesOf } from '@timesheet/core/payroll/periods';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { FlatList } from 'react-native';
import { useFormat } from '../../i18n/format';
import { useSession } from '../../session/session';
import { useToday } from '../../session/use-today';
import { Icon } from '../../ui/Icon';
import { Row, Stack } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { makeStyles, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { usePayrollText } from './text';
import { usePeriodLength } from './use-period-length';

function PeriodRow({
  period,
  isOpen,
  onPress,
}: {
  period: PayPeriod;
  isOpen: boolean;
  onPress: () => void;
}): ReactNode {
  const t = usePayrollText();
  const format = useFormat();
  const styles = useStyles();
  const { size } = useTheme();
  const today = useToday();
  const { currency } = useSession().company;
  const { locked, start, end, totals } = period;
  const facts = [usePeriodLength()(period), totals && format.money(totalCost(totals, currency))];
  // The list has year headings, and `format.range` appends a year to a range that spans two.
  const spansTwoYears = start.slice(0, 4) !== end.slice(0, 4);
  const dates = spansTwoYears
    ? `${format.date(start, 'short')} – ${format.date(end, 'short')}`
    : format.range(datesOf(period));
  const isDue = !locked && end < today;
  const running = start > today ? 'upcoming' : 'inProgress';

  return (
    <Touchable aria-current={isOpen} onPress={onPress} style={[styles.row, isOpen && styles.open]}>
      <Row justify="between">
        <Text weight="500" tone={isOpen ? 'brand' : 'primary'}>
          {dates}
        </Text>
        <Row gap="xs">
          {locked && <Icon icon={Lock} size={size.smallIcon} tone="muted" />}
          <Text
            variant="caption"
            tone={isDue ? 'brand' : 'secondary'}
            weight={isDue ? '500' : undefined}
          >
            {t(locked ? 'locked' : isDue ? 'toLock' : running)}
          </Text>
        </Row>
      </Row>
      <Text variant="caption" tone={isOpen ? 'secondary' : 'muted'} tabular>
        {facts.filter(Boolean).join(' · ')}
      </Text>
    </Touchable>
  );
}

interface PeriodListProps {
  periods: PayPeriod[];
  openId: string | undefined;
  onOpen: (id: string) => void;
  onEndReached: () => void;
}

export function PeriodList({ periods, openId, onOpen, onEndReached }: PeriodListProps): ReactNode {
  const t = usePayrollText();
  const styles = useStyles();
  const yearAt = (index: number): string | undefined => periods[index]?.start.slice(0, 4);
  return (
    <FlatList
      role="group"
      aria-label={t('periods')}
      data={periods}
      extraData={openId}
      initialNumToRender={20}
      onEndReached={onEndReached}
      contentContainerStyle={styles.list}
      renderItem={({ item, index }) => (
        <Stack gap="none">
          {yearAt(index) !== yearAt(index - 1) && (
            <Text variant="label" tone="muted" style={styles.year}>
              {yearAt(index)}
            </Text>
          )}
          <PeriodRow period={item} isOpen={item.id === openId} onPress={() => onOpen(item.id)} />
        </Stack>
      )}
    />
  );
}

const useStyles = makeStyles(({ color, space, radius, gutter, isPhone }) => ({
  list: {
    gap: isPhone ? space.sm : space.xxs,
    paddingHorizontal: isPhone ? gutter : space.sm,
    paddingBottom: space.sm,
  },
  year: {
    paddingHorizontal: isPhone ? space.xs : space.md,
    paddingTop: isPhone ? space.xs : space.lg,
    paddingBottom: space.sm,
  },
  row: isPhone
    ? {
        padding: space.lg,
        borderRadius: radius.card,
        borderWidth: 1,
        borderColor: color.border.default,
        backgroundColor: color.surface.base,
      }
    : { paddingHorizontal: space.md, paddingVertical: space.sm, borderRadius: radius.control },
  open: { backgroundColor: color.brand.soft },
}));
