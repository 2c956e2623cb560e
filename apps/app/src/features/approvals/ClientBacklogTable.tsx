import { approvalRoutes, type ClientBacklog } from '@timesheet/core/api/approvals';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useApiMutation } from '../../api/mutations';
import { useApiList } from '../../api/queries';
import { useFormat } from '../../i18n/format';
import { useGo } from '../../navigation/hooks';
import { useSession } from '../../session/session';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { DataTable } from '../../ui/DataTable';
import { EmptyState } from '../../ui/EmptyState';
import { QueryState } from '../../ui/QueryState';
import { toast, toastError } from '../../ui/toast';
import { useAttendanceText } from '../attendance/text';
import { useApprovalsText } from './text';

function RemindButton({ client }: { client: ClientBacklog }): ReactNode {
  const t = useApprovalsText();
  const remind = useApiMutation(approvalRoutes.remind, {
    onSuccess: ({ sent }) => toast(t('sent', { count: sent })),
    onError: toastError,
  });
  return (
    <Button
      icon={Mail}
      label={t('remind')}
      loading={remind.isPending}
      onPress={() => remind.mutate({ params: { id: client.clientId } })}
    />
  );
}

/** Replaces the reminder for a client with no user account. Only an admin can invite one. */
function InviteButton({ clientId }: { clientId: string }): ReactNode {
  const t = useApprovalsText();
  const go = useGo();
  if (useSession().user.role !== 'admin') return <Chip label={t('noUsers')} />;
  return (
    <Button
      label={t('inviteUser')}
      onPress={() => go('client', { id: clientId, invite: 'true' })}
    />
  );
}

export function ClientBacklogTable({ filterClientId }: { filterClientId?: string }): ReactNode {
  const t = useApprovalsText();
  const words = useAttendanceText();
  const format = useFormat();
  const go = useGo();
  const backlog = useApiList(approvalRoutes.backlog);
  const rows = backlog.data?.filter(
    ({ clientId }) => !filterClientId || clientId === filterClientId,
  );
  return (
    <QueryState
      query={{ ...backlog, data: rows }}
      empty={
        <EmptyState icon={CircleCheck} title={t('allValidated')} message={t('noBacklogHint')} />
      }
    >
      {(clients) => (
        <DataTable
          label={t('backlog')}
          rows={clients}
          keyOf={({ clientId }) => clientId}
          onRowPress={({ clientId, oldestDate }) => go('week', { clientId, date: oldestDate })}
          columns={[
            { title: t('client'), flex: 2, render: ({ clientName }) => clientName },
            {
              title: t('waiting'),
              flex: 1.5,
              render: ({ count, workedMin }) =>
                words('group', { count, hours: format.hours(workedMin) }),
            },
            {
              title: t('overdue'),
              flex: 1.2,
              render: ({ overdueCount: count }) =>
                count > 0 && <Chip tone="warning" label={t('overdueCount', { count })} />,
            },
            { title: t('oldest'), render: ({ oldestDate }) => format.date(oldestDate) },
            {
              title: t('reminded'),
              flex: 1.5,
              render: ({ remindedAt }) => remindedAt && format.dateTime(remindedAt),
            },
            {
              title: words('actions'),
              hideTitle: true,
              width: 160,
              align: 'right',
              render: (client) =>
                client.hasUsers ? (
                  <RemindButton key={client.clientId} client={client} />
                ) : (
                  <InviteButton clientId={client.clientId} />
                ),
            },
          ]}
        />
      )}
    </QueryState>
  );
}
