import { dashboardRoutes, type Backlog } from '@timesheet/core/api/dashboard';
import AlarmClockOff from 'lucide-react-native/icons/alarm-clock-off';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Coins from 'lucide-react-native/icons/coins';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserRoundSearch from 'lucide-react-native/icons/user-round-search';
import X from 'lucide-react-native/icons/x';
import { Fragment, type ReactNode } from 'react';
import { useApiList } from '../../api/queries';
import { useFormat } from '../../i18n/format';
import { useGo, type Params } from '../../navigation/hooks';
import type { ScreenName } from '../../navigation/screens';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { IconBadge, type IconType } from '../../ui/Icon';
import { Divider } from '../../ui/Layout';
import { ListRow } from '../../ui/ListRow';
import { QueryState } from '../../ui/QueryState';
import type { Tone } from '../../ui/theme';
import { useOfficeHomeText } from './office-text';

function lookOf({ kind, from, to }: Backlog): [IconType, Tone, ScreenName, Params?] {
  switch (kind) {
    case 'conflicts':
      return [
        TriangleAlert,
        'warning',
        'attendance',
        { status: 'all', flag: 'conflict', from, to },
      ];
    case 'forgotten':
      return [AlarmClockOff, 'warning', 'attendance', { status: 'open', from, to }];
    case 'submitted':
      return [ClipboardCheck, 'brand', 'attendance'];
    case 'rejected':
      return [X, 'neutral', 'attendance', { status: 'rejected', from, to }];
    case 'absences':
      return [CalendarOff, 'brand', 'absences'];
    case 'handovers':
      return [ArrowLeftRight, 'brand', 'absences', { tab: 'handovers' }];
    case 'openShifts':
      return [UserRoundSearch, 'warning', 'schedule', { date: from, only: 'open' }];
    case 'drafts':
      return [Pencil, 'neutral', 'schedule', { date: from, only: 'unpublished' }];
    case 'periods':
      return [Lock, 'brand', 'payroll'];
    case 'missingCosts':
      return [Coins, 'neutral', 'people'];
  }
}

/** What awaits the user. Each line leads to where it is dealt with. */
export function BacklogCard(): ReactNode {
  const t = useOfficeHomeText();
  const format = useFormat();
  const go = useGo();
  const backlog = useApiList(dashboardRoutes.backlog);

  function line(item: Backlog, index: number): ReactNode {
    const [icon, tone, screen, params] = lookOf(item);
    const isDated = item.kind !== 'missingCosts' && item.kind !== 'periods';
    return (
      <Fragment key={item.kind}>
        {index > 0 && <Divider />}
        <ListRow
          leading={<IconBadge icon={icon} tone={tone} />}
          title={t(item.kind, { count: item.count })}
          subtitle={isDated && format.range(item)}
          onPress={() => go(screen, params)}
        />
      </Fragment>
    );
  }
  return (
    <Card flush title={t('attention')}>
      <QueryState
        query={backlog}
        empty={
          <EmptyState icon={CircleCheck} title={t('allClear')} message={t('allClearMessage')} />
        }
      >
        {(items) => items.map(line)}
      </QueryState>
    </Card>
  );
}
