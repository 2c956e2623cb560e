import { entryRoutes } from '@timesheet/core/api/entries';
import { payPeriodRoutes } from '@timesheet/core/api/pay-periods';
import Plus from 'lucide-react-native/icons/plus';
import Wallet from 'lucide-react-native/icons/wallet';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useApiPages, useApiQuery } from '../../api/queries';
import { useParams, useSetParams } from '../../navigation/hooks';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { QueryState } from '../../ui/QueryState';
import { Screen } from '../../ui/Screen';
import { makeStyles, useTheme } from '../../ui/theme';
import { NewPeriodDialog } from './NewPeriodDialog';
import { PeriodList } from './PeriodList';
import { PeriodPane } from './PeriodPane';
import { usePayrollText } from './text';

/** The periods beside the open one on a desktop; one or the other on a phone. */
export function PayrollScreen(): ReactNode {
  const t = usePayrollText();
  const styles = useStyles();
  const { isPhone } = useTheme();
  const { id } = useParams<'id'>();
  const setParams = useSetParams<'id' | 'person'>();
  const [isCreating, setCreating] = useState(false);
  const periods = useApiPages(payPeriodRoutes.list, { query: {} });
  const firstEntry = useApiQuery(
    entryRoutes.list,
    { query: { limit: 1 } },
    { enabled: periods.data?.length === 0, persist: false },
  );
  const open = (periodId?: string): void => setParams({ id: periodId, person: undefined });

  const nextToLock = (periods.data?.findLast(({ locked }) => !locked) ?? periods.data?.[0])?.id;
  const needsOne = !isPhone && !id && !periods.isFetching;
  useEffect(() => {
    if (needsOne && nextToLock) setParams({ id: nextToLock });
  }, [needsOne, nextToLock, setParams]);

  const pane = id && <PeriodPane key={id} id={id} onClose={() => open()} />;
  if (isPhone && pane) return pane;

  const add = { icon: Plus, label: t('newPeriod'), onPress: (): void => setCreating(true) };
  const isSplit = !isPhone && (!!id || !!nextToLock);
  const empty = <EmptyState icon={Wallet} title={t('noPeriods')} message={t('noPeriodsHint')} />;
  return (
    <View style={styles.panes}>
      <View style={isSplit ? styles.side : styles.whole}>
        <Screen
          scroll={false}
          title={t('title')}
          primary={
            isSplit ? <Button {...add} size="small" /> : <Button {...add} variant="primary" />
          }
        >
          <QueryState query={periods} empty={empty}>
            {(items) => (
              <PeriodList
                periods={items}
                openId={id}
                onOpen={open}
                onEndReached={periods.loadMore}
              />
            )}
          </QueryState>
        </Screen>
      </View>
      {pane}
      {isCreating && periods.data && !firstEntry.isLoading && (
        <NewPeriodDialog
          latest={periods.data}
          firstWorkDate={firstEntry.data?.items[0]?.workDate}
          onCreated={open}
          onClose={() => setCreating(false)}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ color }) => ({
  panes: { flex: 1, flexDirection: 'row', backgroundColor: color.surface.base },
  whole: { flex: 1 },
  side: { width: 248, borderRightWidth: 1, borderColor: color.border.default },
}));
