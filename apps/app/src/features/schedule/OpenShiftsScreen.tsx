import { staffingRoutes, type Vacancy } from '@timesheet/core/api/staffing';
import { placeOf } from '@timesheet/core/shifts/place';
import Hand from 'lucide-react-native/icons/hand';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { useApiMutation } from '../../api/mutations';
import { useApiList } from '../../api/queries';
import { useFormat } from '../../i18n/format';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Chip, Dot } from '../../ui/Chip';
import { confirm } from '../../ui/confirm';
import { DataTable } from '../../ui/DataTable';
import { EmptyState } from '../../ui/EmptyState';
import { Row, Stack } from '../../ui/Layout';
import { QueryState } from '../../ui/QueryState';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { toast, toastError } from '../../ui/toast';
import { dayAndTimes, shiftHue } from './shift-look';
import { useScheduleText } from './text';

function VacancyStatus({ vacancy }: { vacancy: Vacancy }): ReactNode {
  const t = useScheduleText();
  if (vacancy.requested) return <Chip icon={Hourglass} label={t('waiting')} />;
  return vacancy.offered && <Chip tone="brand" label={t('fromColleague')} />;
}

function ClaimButton({ vacancy }: { vacancy: Vacancy }): ReactNode {
  const t = useScheduleText();
  const format = useFormat();
  const input = { params: { id: vacancy.id } };
  const withdraw = useApiMutation(staffingRoutes.withdraw, { onError: toastError });
  const claim = useApiMutation(staffingRoutes.claim, {
    onError: toastError,
    onSuccess: () => toast(t(vacancy.offered ? 'asked' : 'taken')),
  });
  if (vacancy.requested)
    return (
      <Button
        label={t('withdrawRequest')}
        loading={withdraw.isPending}
        onPress={() => withdraw.mutate(input)}
      />
    );

  // A request can be withdrawn, but an open shift is theirs at once.
  async function take(): Promise<void> {
    const question = {
      title: t('takeTitle'),
      message: `${dayAndTimes(format, vacancy)} · ${placeOf(vacancy)}`,
      confirmLabel: t('take'),
    };
    if (vacancy.offered || (await confirm(question))) claim.mutate(input);
  }
  return (
    <Button
      label={t(vacancy.offered ? 'ask' : 'take')}
      variant="successOutline"
      loading={claim.isPending}
      onPress={() => void take()}
    />
  );
}

export function OpenShiftsScreen(): ReactNode {
  const t = useScheduleText();
  const format = useFormat();
  const theme = useTheme();
  const query = useApiList(staffingRoutes.vacancies);
  const place = (vacancy: Vacancy): ReactNode => (
    <Row>
      <Dot shape="square" color={shiftHue(theme, vacancy).border} />
      <Text variant={theme.isPhone ? 'caption' : 'body'} tone="secondary">
        {placeOf(vacancy)} · {format.hours(vacancy.plannedMin)}
      </Text>
    </Row>
  );
  return (
    <Screen title={t('openShifts')} scroll={false}>
      <QueryState
        query={query}
        empty={<EmptyState icon={Hand} title={t('noOpenShifts')} message={t('noOpenShiftsWhy')} />}
      >
        {(vacancies) => (
          <DataTable
            label={t('openShifts')}
            rows={vacancies}
            keyOf={({ id }) => id}
            columns={[
              { title: t('when'), width: 260, render: (vacancy) => dayAndTimes(format, vacancy) },
              { title: t('where'), render: place },
              {
                title: t('offered'),
                hideTitle: true,
                width: 220,
                render: (vacancy) => <VacancyStatus vacancy={vacancy} />,
              },
              {
                title: t('take'),
                hideTitle: true,
                width: 190,
                align: 'right',
                render: (vacancy) => <ClaimButton key={vacancy.id} vacancy={vacancy} />,
              },
            ]}
            renderCard={(vacancy) => (
              <Card>
                <Stack gap="xs">
                  <Text variant="strong">{dayAndTimes(format, vacancy)}</Text>
                  {place(vacancy)}
                  {vacancy.siteAddress ? (
                    <Text variant="caption" tone="muted">
                      {vacancy.siteAddress}
                    </Text>
                  ) : null}
                </Stack>
                <VacancyStatus vacancy={vacancy} />
                <ClaimButton key={vacancy.id} vacancy={vacancy} />
              </Card>
            )}
          />
        )}
      </QueryState>
    </Screen>
  );
}
