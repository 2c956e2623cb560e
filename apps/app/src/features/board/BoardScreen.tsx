import type { UseQueryResult } from '@tanstack/react-query';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useFormat } from '../../i18n/format';
import { useGo } from '../../navigation/hooks';
import { useSession } from '../../session/session';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Stack } from '../../ui/Layout';
import { QueryState } from '../../ui/QueryState';
import { Screen } from '../../ui/Screen';
import { useTheme } from '../../ui/theme';
import { BoardFilters, BoardToolbar, PhoneDates } from './BoardToolbar';
import { BoardGrid } from './grid/BoardGrid';
import { ShiftList } from './ShiftList';
import { useBoardText } from './text';
import type { BoardActions } from './use-board-actions';
import type { BoardModel } from './use-board-model';
import type { BoardView } from './use-board-view';

interface BoardScreenProps {
  view: BoardView;
  query: Pick<UseQueryResult, 'error' | 'isPaused' | 'refetch'>;
  model: BoardModel | undefined;
  /** Left out for those who only read. */
  actions?: BoardActions;
  buttons: ReactNode;
  primary?: ReactNode;
  /** Above the shifts, to say that only some are loaded. */
  banner?: ReactNode;
}

function NoSites(): ReactNode {
  const t = useBoardText();
  const go = useGo();
  const add = (
    <Button label={t('addSite')} variant="primary" onPress={() => go('sites', { add: '1' })} />
  );
  return (
    <EmptyState
      icon={MapPin}
      title={t('noSites')}
      message={t('noSitesWhy')}
      action={useSession().user.role === 'admin' && add}
    />
  );
}

export function BoardScreen({
  view,
  query,
  model,
  actions,
  buttons,
  primary,
  banner,
}: BoardScreenProps): ReactNode {
  const t = useBoardText();
  const format = useFormat();
  const { isPhone } = useTheme();
  const Body = isPhone ? ShiftList : BoardGrid;
  const { error, isPaused, refetch } = query;
  const counts = model && [
    t('peopleCount', { count: model.totals.people }),
    t('shifts', { count: model.totals.shifts }),
    ...(model.totals.open > 0 ? [t('openCount', { count: model.totals.open })] : []),
  ];
  const filters = isPhone && <BoardFilters view={view} editable={!!actions} />;

  return (
    <Screen
      title={t('title')}
      subtitle={isPhone ? format.range(view.loaded, 'year') : counts?.join(' · ')}
      actions={
        <>
          {filters}
          {buttons}
        </>
      }
      primary={primary}
      toolbar={isPhone ? undefined : <BoardToolbar view={view} editable={!!actions} />}
      scroll={false}
    >
      {isPhone && <PhoneDates view={view} editable={!!actions} model={model} />}
      {banner ? <Stack padding="sm">{banner}</Stack> : null}
      <QueryState query={{ data: model, error, isPaused, refetch }}>
        {(ready) =>
          actions && ready.board.sites.length === 0 ? (
            <NoSites />
          ) : (
            <Body model={ready} actions={actions} />
          )
        }
      </QueryState>
    </Screen>
  );
}
