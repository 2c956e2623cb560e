import { approvalRoutes } from '@timesheet/core/api/approvals';
import { statementRoutes } from '@timesheet/core/api/statements';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useApiList, useApiQuery } from '../../api/queries';
import { useFormat } from '../../i18n/format';
import { useGo } from '../../navigation/hooks';
import { useSession } from '../../session/session';
import { useToday } from '../../session/use-today';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Columns, Stack } from '../../ui/Layout';
import { ListRow } from '../../ui/ListRow';
import { QueryState } from '../../ui/QueryState';
import { Screen } from '../../ui/Screen';
import { useTheme } from '../../ui/theme';
import { StatementRow } from '../billing/StatementList';
import { RightNowCard, useRightNow } from '../dashboard/RightNowCard';
import { useApprovalsText } from './text';

function WaitingWeeks(): ReactNode {
  const t = useApprovalsText();
  const format = useFormat();
  const go = useGo();
  return (
    <Card flush title={t('waitingForYou')}>
      <QueryState
        query={useApiList(approvalRoutes.waitingWeeks)}
        empty={<EmptyState icon={CircleCheck} title={t('upToDate')} message={t('upToDateHint')} />}
      >
        {(weeks) =>
          weeks.map((week) => (
            <ListRow
              key={week.from}
              icon={CalendarCheck}
              title={format.range(week)}
              subtitle={t('toValidate', { count: week.count })}
              trailing={format.hours(week.workedMin)}
              onPress={() => go('week', { date: week.from })}
            />
          ))
        }
      </QueryState>
    </Card>
  );
}

function LatestStatements(): ReactNode {
  const t = useApprovalsText();
  const go = useGo();
  const latest = useApiQuery(statementRoutes.list, { query: { limit: 3 } }).data?.items ?? [];
  if (latest.length === 0) return null;
  return (
    <Card
      flush
      title={t('latestStatements')}
      action={<Button variant="link" label={t('seeAll')} onPress={() => go('billing')} />}
    >
      {latest.map((statement) => (
        <StatementRow key={statement.id} statement={statement} />
      ))}
    </Card>
  );
}

export function ClientHome(): ReactNode {
  const t = useApprovalsText();
  const format = useFormat();
  const { isPhone } = useTheme();
  const [name = ''] = useSession().user.name.split(' ');
  return (
    <Screen title={t('hello', { name })} subtitle={format.date(useToday(), 'long')}>
      <Columns shares={[1, 1]}>
        <Stack>
          <WaitingWeeks />
          {!isPhone && <LatestStatements />}
        </Stack>
        <Stack>
          <RightNowCard query={useRightNow({})} />
          {isPhone && <LatestStatements />}
        </Stack>
      </Columns>
    </Screen>
  );
}
