import type { Absence } from '@timesheet/core/api/absences';
import { absenceMinutes, countedDates } from '@timesheet/core/shifts/absences';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useFormat } from '../../i18n/format';
import { useGo } from '../../navigation/hooks';
import { Card } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { DataTable } from '../../ui/DataTable';
import { Row, Stack } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { AbsenceActions } from './AbsenceActions';
import { useAbsenceText } from './text';

const TONES = {
  requested: 'neutral',
  approved: 'success',
  declined: 'danger',
  cancelled: 'neutral',
} as const;

/** Shifts that the absence leaves uncovered. For a planner it leads to them. */
function Clashes({ absence }: { absence: Absence }): ReactNode {
  const t = useAbsenceText();
  const go = useGo();
  const { size } = useTheme();
  const { shiftCount, status, from, userName } = absence;
  if (shiftCount === 0 || status === 'declined' || status === 'cancelled') return null;
  return (
    <Touchable
      role="link"
      style={{ minHeight: size.small, justifyContent: 'center' }}
      hoverStyle={false}
      onPress={() => go('schedule', { date: from, search: userName })}
    >
      <Chip tone="warning" icon={TriangleAlert} label={t('clashes', { count: shiftCount })} />
    </Touchable>
  );
}

interface AbsenceTableProps {
  absences: Absence[];
  /** The user's own, which need no name. */
  own?: boolean;
  onEndReached?: () => void;
}

export function AbsenceTable({ absences, own, onEndReached }: AbsenceTableProps): ReactNode {
  const t = useAbsenceText();
  const format = useFormat();
  const status = (absence: Absence): ReactNode => (
    <Chip tone={TONES[absence.status]} label={t(absence.status)} />
  );
  const total = (absence: Absence): string =>
    t('total', {
      count: countedDates(absence).length,
      hours: format.hours(absenceMinutes(absence)),
    });
  const remarks = ({ note, declineReason }: Absence): string =>
    [note, declineReason].filter(Boolean).join(' — ');
  return (
    <DataTable
      label={t('timeOff')}
      rows={absences}
      keyOf={({ id }) => id}
      onEndReached={onEndReached}
      columns={[
        !own && { title: t('person'), render: ({ userName }) => userName },
        { title: t('dates'), width: 170, render: (absence) => format.range(absence, 'year') },
        { title: t('kind'), width: 100, render: ({ kind }) => t(kind) },
        { title: t('hours'), width: 140, align: 'right', render: total },
        { title: t('note'), render: remarks },
        {
          title: t('status'),
          width: 240,
          render: (absence) => (
            <Row>
              {status(absence)}
              <Clashes absence={absence} />
            </Row>
          ),
        },
        {
          title: t('actions'),
          hideTitle: true,
          width: 190,
          align: 'right',
          render: (absence) => <AbsenceActions key={absence.id} absence={absence} />,
        },
      ]}
      renderCard={(absence) => (
        <Card>
          <Row align="start">
            <Stack grow gap="xxs">
              {!own && <Text variant="strong">{absence.userName}</Text>}
              <Text weight={own ? '600' : '400'}>{format.range(absence, 'year')}</Text>
              <Text variant="caption" tone="muted">
                {t(absence.kind)} · {total(absence)}
              </Text>
            </Stack>
            {status(absence)}
          </Row>
          {remarks(absence) ? (
            <Text variant="caption" tone="secondary">
              {remarks(absence)}
            </Text>
          ) : null}
          <Clashes absence={absence} />
          <AbsenceActions key={absence.id} absence={absence} />
        </Card>
      )}
    />
  );
}
