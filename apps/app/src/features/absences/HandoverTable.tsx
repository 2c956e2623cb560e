import { staffingRoutes } from '@timesheet/core/api/staffing';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useApiMutation } from '../../api/mutations';
import { useApiQuery } from '../../api/queries';
import { useFormat } from '../../i18n/format';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { DataTable } from '../../ui/DataTable';
import { Row, Stack } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { toast, toastError } from '../../ui/toast';
import { CandidateReasons, toCandidateQuery } from '../schedule/CandidatePicker';
import { dayAndTimes } from '../schedule/shift-look';
import { useAbsenceText } from './text';
import type { Handover } from './use-waiting-requests';

/** Things may have changed since the taker asked, so they are assessed again. */
function TakerOutlook({ handover: { shift, takerId } }: { handover: Handover }): ReactNode {
  const query = { ...toCandidateQuery(shift), userId: takerId };
  const [taker] =
    useApiQuery(staffingRoutes.candidates, { query }, { persist: false }).data?.items ?? [];
  return (
    <Stack gap="none" style={{ flexShrink: 1 }}>
      {taker && <CandidateReasons candidate={taker} plannedMin={shift.plannedMin} />}
    </Stack>
  );
}

function Decision({ handover: { shift, takerId } }: { handover: Handover }): ReactNode {
  const t = useAbsenceText();
  const input = { params: { id: shift.id }, body: { takerId } };
  const approve = useApiMutation(staffingRoutes.approve, {
    onError: toastError,
    onSuccess: () => toast(t('handedOver')),
  });
  const decline = useApiMutation(staffingRoutes.decline, { onError: toastError });
  return (
    <Row>
      <Button
        label={t('decline')}
        loading={decline.isPending}
        onPress={() => decline.mutate(input)}
      />
      <Button
        label={t('approve')}
        icon={Check}
        variant="successOutline"
        grow={useTheme().isPhone}
        loading={approve.isPending}
        onPress={() => approve.mutate(input)}
      />
    </Row>
  );
}

export function HandoverTable({ handovers }: { handovers: Handover[] }): ReactNode {
  const t = useAbsenceText();
  const format = useFormat();
  const people = ({ shift, takerName }: Handover): string =>
    t('handover', { from: shift.userName ?? '', to: takerName ?? '' });
  const when = ({ shift }: Handover): string => `${dayAndTimes(format, shift)} · ${shift.siteName}`;
  return (
    <DataTable
      label={t('handovers')}
      rows={handovers}
      keyOf={({ shift }) => shift.id}
      columns={[
        { title: t('person'), render: people },
        { title: t('shift'), render: when },
        { title: t('taker'), render: (handover) => <TakerOutlook handover={handover} /> },
        {
          title: t('actions'),
          hideTitle: true,
          width: 190,
          align: 'right',
          render: (handover) => <Decision key={handover.shift.id} handover={handover} />,
        },
      ]}
      renderCard={(handover) => (
        <Card>
          <Stack gap="xxs">
            <Text variant="strong">{people(handover)}</Text>
            <Text variant="caption" tone="secondary">
              {when(handover)}
            </Text>
            <TakerOutlook handover={handover} />
          </Stack>
          <Decision key={handover.shift.id} handover={handover} />
        </Card>
      )}
    />
  );
}
