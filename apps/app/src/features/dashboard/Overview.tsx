import type { Dashboard } from '@timesheet/core/api/dashboard';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useGo } from '../../navigation/hooks';
import { useSession } from '../../session/session';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Columns } from '../../ui/Layout';
import { useTheme } from '../../ui/theme';
import { ActivityCard } from '../activity/ActivityCard';
import { CostBreakdownCard, SiteCostCard } from './CostBreakdownCard';
import { CostCard } from './CostCard';
import { KeyFigures } from './KeyFigures';
import { MissionsCard } from './MissionsCard';
import { RightNowCard, useRightNow } from './RightNowCard';
import { useDashboardText } from './text';
import type { ReportParams } from './use-report-params';

function MissingCosts({ count }: { count: number }): ReactNode {
  const t = useDashboardText();
  const go = useGo();
  const fix = useSession().user.role === 'admin' && (
    <Button label={t('setCosts')} onPress={() => go('people')} />
  );
  return count > 0 && <Banner tone="warning" message={t('unpriced', { count })} action={fix} />;
}

export function Overview({
  filter,
  place,
  set,
  totals,
}: ReportParams & { totals: Dashboard }): ReactNode {
  const now = useRightNow(place);
  const { isPhone } = useTheme();
  const hasSegments = totals.segments.some(({ id }) => id !== null);
  return (
    <>
      <MissingCosts count={totals.unpricedEntries} />
      <KeyFigures filter={filter} totals={totals} now={now.data} />
      <Columns shares={[2.2, 1]}>
        <CostCard filter={filter} totals={totals} />
        {/* However many are in, the list is as tall as the chart and scrolls. */}
        <RightNowCard query={now} filter={place} style={!isPhone && StyleSheet.absoluteFill} />
      </Columns>
      <Columns shares={[1.08, 1.08, 1]}>
        {hasSegments ? (
          <CostBreakdownCard
            by="segment"
            filter={filter}
            rows={totals.segments}
            onViewAll={() => set({ by: 'segment' })}
          />
        ) : (
          <SiteCostCard filter={filter} onViewAll={() => set({ by: 'site' })} />
        )}
        <MissionsCard place={place} />
        <ActivityCard place={place} />
      </Columns>
    </>
  );
}
