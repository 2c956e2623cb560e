import { dashboardRoutes } from '@timesheet/core/api/dashboard';
import { weekOf } from '@timesheet/core/time/dates';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../api/queries';
import { useFormat } from '../../i18n/format';
import { useGo } from '../../navigation/hooks';
import { useSession } from '../../session/session';
import { useToday } from '../../session/use-today';
import { Button } from '../../ui/Button';
import { Section } from '../../ui/Card';
import { Columns, Stack } from '../../ui/Layout';
import { Screen } from '../../ui/Screen';
import { useTheme } from '../../ui/theme';
import { ActivityCard } from '../activity/ActivityCard';
import { ClockCard } from '../clock/ClockCard';
import { KeyFigures } from '../dashboard/KeyFigures';
import { RightNowCard, useRightNow } from '../dashboard/RightNowCard';
import { SetUpChecklist } from '../set-up/SetUpChecklist';
import { BacklogCard } from './BacklogCard';
import { useOfficeHomeText } from './office-text';

const EVERYWHERE = {};

/** Home for admins, managers and payroll. */
export function OfficeHome(): ReactNode {
  const t = useOfficeHomeText();
  const format = useFormat();
  const go = useGo();
  const { isPhone } = useTheme();
  const { user, company } = useSession();
  const today = useToday();
  const week = weekOf(today, company.weekStartsOn);
  const now = useRightNow(EVERYWHERE);
  const totals = useApiQuery(dashboardRoutes.totals, { query: week }).data;

  const figures = totals && totals.days.length > 0 && (
    <Section
      title={t('thisWeek')}
      subtitle={format.range(week)}
      action={
        <Button
          variant="link"
          label={t('openDashboard')}
          onPress={() => go('dashboard', { ...week })}
        />
      }
    >
      <KeyFigures filter={week} totals={totals} now={now.data} />
    </Section>
  );
  return (
    <Screen
      title={t('hello', { name: user.name.split(' ')[0] ?? '' })}
      subtitle={format.date(today, 'long')}
    >
      {user.role === 'admin' && <SetUpChecklist />}
      {isPhone ? <ClockCard /> : figures}
      <Columns shares={[1, 1]}>
        <Stack>
          <BacklogCard />
          {!isPhone && <ActivityCard place={EVERYWHERE} />}
        </Stack>
        <Stack>
          {!isPhone && <ClockCard />}
          <RightNowCard query={now} />
        </Stack>
      </Columns>
      {isPhone && figures}
    </Screen>
  );
}
