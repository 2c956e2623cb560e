import type { Dashboard, ReportFilter, RightNow } from '@timesheet/core/api/dashboard';
import {
  deviation,
  forecastToDate,
  knownCost,
  moneyLess,
  punctuality,
} from '@timesheet/core/dashboard/figures';
import ArrowDownRight from 'lucide-react-native/icons/arrow-down-right';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type { ReactNode } from 'react';
import { useFormat } from '../../i18n/format';
import { useGo } from '../../navigation/hooks';
import { Card } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { Row, Stack } from '../../ui/Layout';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text, TextOrView } from '../../ui/Text';
import { makeStyles, useTheme } from '../../ui/theme';
import { useDashboardText } from './text';
import { useOpenEntries } from './use-report-params';

interface TileProps {
  title: string;
  figure: string;
  against?: string | false;
  mark?: ReactNode;
  note?: string | false;
  onPress: () => void;
}

function Tile({ title, figure, against, mark, note, onPress }: TileProps): ReactNode {
  const styles = useStyles();
  return (
    <Card onPress={onPress} style={styles.tile}>
      <Stack gap="xs">
        <Text variant="label" tone="secondary">
          {title}
        </Text>
        <Row wrap align="baseline" style={styles.line}>
          <Text variant={useTheme().isPhone ? 'action' : 'figure'}>{figure}</Text>
          <TextOrView variant="caption" tone="muted">
            {against}
          </TextOrView>
        </Row>
        <Row wrap style={styles.line}>
          {mark}
          <TextOrView variant="caption" tone="muted">
            {note}
          </TextOrView>
        </Row>
      </Stack>
    </Card>
  );
}

function Trend({ ratio, warns }: { ratio: number | null; warns?: boolean }): ReactNode {
  const format = useFormat();
  if (!ratio) return null;
  return (
    <Chip
      icon={ratio > 0 ? ArrowUpRight : ArrowDownRight}
      tone={warns && ratio > 0 ? 'warning' : 'neutral'}
      label={format.signedPercent(ratio)}
    />
  );
}

function ClockedInTile({
  now,
  onPress,
}: {
  now: RightNow | undefined;
  onPress: () => void;
}): ReactNode {
  const t = useDashboardText();
  const format = useFormat();
  const { clockedIn = 0, awaited = 0 } = now ?? {};
  const expected = clockedIn + awaited;
  const bar = (
    <Stack style={useStyles().bar}>
      <ProgressBar
        label={t('clockedInNow')}
        segments={[
          { value: clockedIn, tone: 'success' },
          { value: awaited, tone: 'warning' },
        ]}
      />
    </Stack>
  );
  return (
    <Tile
      title={t('clockedInNow')}
      figure={now ? format.number(clockedIn) : '–'}
      against={
        expected > 0 && t('ofExpected', { count: expected, figure: format.number(expected) })
      }
      mark={bar}
      note={awaited > 0 && t('withNoPunch', { count: awaited })}
      onPress={onPress}
    />
  );
}

interface KeyFiguresProps {
  filter: ReportFilter;
  totals: Dashboard;
  now: RightNow | undefined;
}

export function KeyFigures({ filter, totals, now }: KeyFiguresProps): ReactNode {
  const t = useDashboardText();
  const format = useFormat();
  const go = useGo();
  const openEntries = useOpenEntries(filter);
  const { workedMin, actualCost, rebillAmount, remainingMin } = totals;
  const { siteId, clientId, segmentId } = filter;

  const dueMin = totals.plannedMin - remainingMin;
  const dueCost = forecastToDate(totals);
  const gapMin = workedMin - dueMin;
  const gapCost = Number(moneyLess(actualCost, dueCost));
  const afterCost = Number(moneyLess(rebillAmount, actualCost));
  const onTime = punctuality(totals);
  const title = (name: 'hours' | 'cost' | 'rebillable'): string =>
    t(remainingMin > 0 ? `${name}ToDate` : name);

  return (
    <Row wrap gap="md" align="stretch">
      <Tile
        title={title('hours')}
        figure={format.hours(workedMin)}
        against={t('vsPlanned', { figure: format.number(dueMin / 60, 2) })}
        mark={<Trend ratio={deviation(workedMin, dueMin)} />}
        note={
          gapMin === 0
            ? dueMin > 0 && t('onPlan')
            : t(gapMin > 0 ? 'overPlan' : 'underPlan', { figure: format.hours(Math.abs(gapMin)) })
        }
        onPress={openEntries}
      />
      <Tile
        title={title('cost')}
        figure={format.wholeMoney(knownCost(actualCost, totals.unpricedEntries))}
        against={t('vsForecast', { figure: format.wholeMoney(dueCost) })}
        mark={<Trend ratio={deviation(actualCost, dueCost)} warns />}
        note={
          gapCost !== 0 &&
          t(gapCost > 0 ? 'overForecast' : 'underForecast', {
            figure: format.wholeMoney(Math.abs(gapCost)),
          })
        }
        onPress={openEntries}
      />
      {Number(rebillAmount) > 0 ? (
        <Tile
          title={title('rebillable')}
          figure={format.wholeMoney(rebillAmount)}
          mark={
            <Chip
              tone={afterCost < 0 ? 'warning' : 'success'}
              label={t('margin', { figure: format.percent(afterCost / Number(rebillAmount)) })}
            />
          }
          note={t('afterCost', { figure: format.wholeMoney(afterCost) })}
          onPress={openEntries}
        />
      ) : (
        <Tile
          title={t('onTime')}
          figure={onTime === null ? '–' : format.percent(onTime)}
          against={onTime !== null && t('ofStarts', { count: totals.plannedEntries })}
          note={onTime === null ? t('noStarts') : t('lateStarts', { count: totals.lateEntries })}
          onPress={() => openEntries({ flag: 'late' })}
        />
      )}
      <ClockedInTile
        now={now}
        onPress={() => go('attendance', { status: 'open', siteId, clientId, segmentId })}
      />
    </Row>
  );
}

const useStyles = makeStyles(({ space, size, isPhone }) => ({
  tile: { flexGrow: 1, flexShrink: 1, flexBasis: isPhone ? 160 : 150 },
  line: { rowGap: space.xxs, columnGap: 6 },
  bar: { flexGrow: 1, flexBasis: 56, justifyContent: 'center', minHeight: size.chip },
}));
