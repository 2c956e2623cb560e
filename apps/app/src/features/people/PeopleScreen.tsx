import { peopleRoutes } from '@timesheet/core/api/people';
import type { Role } from '@timesheet/core/roles';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { useApiPages, useApiQuery } from '../../api/queries';
import { useParams, useSetParams } from '../../navigation/hooks';
import { useSession } from '../../session/session';
import { Button } from '../../ui/Button';
import { QueryState } from '../../ui/QueryState';
import { Screen } from '../../ui/Screen';
import { Select } from '../../ui/Select';
import { useTheme } from '../../ui/theme';
import { useListFilter } from '../../ui/use-list-filter';
import { TransferButtons } from '../imports/transfer';
import { InviteAllButton } from './InviteAllButton';
import { PeopleTable } from './PeopleTable';
import { PersonDialog } from './PersonDialog';
import { usePeopleText } from './text';
import { useInviteOutcome } from './use-invite-outcome';
import { useRoleOptions } from './use-role-options';

/** `?add=1` opens the form for a new person. */
export function PeopleScreen(): ReactNode {
  const t = usePeopleText();
  const { isPhone } = useTheme();
  const isAdmin = useSession().user.role === 'admin';
  const { add } = useParams<'add'>();
  const setParams = useSetParams<'add'>();
  const [inviteDialog, showInvite] = useInviteOutcome();
  const [role, setRole] = useState<Role | null>(null);
  const filter = useListFilter();
  const people = useApiPages(
    peopleRoutes.list,
    { query: { ...filter.query, role: role ?? undefined } },
    filter.readOptions,
  );
  const headcount = useApiQuery(peopleRoutes.headcount, {}, { enabled: isAdmin }).data;
  const roles = useRoleOptions();

  return (
    <Screen
      title={t('title')}
      subtitle={headcount && t('count', { count: headcount.active })}
      scroll={false}
      actions={
        <>
          {isAdmin && <InviteAllButton iconOnly={isPhone} />}
          <TransferButtons kind="people" />
        </>
      }
      primary={
        isAdmin && (
          <Button
            variant="primary"
            icon={Plus}
            label={t('add')}
            onPress={() => setParams({ add: '1' })}
          />
        )
      }
      toolbar={filter.renderToolbar(
        <Select
          label={t('role')}
          noneLabel={t('allRoles')}
          options={roles}
          value={role}
          onChange={setRole}
        />,
      )}
    >
      <QueryState query={people} empty={filter.renderEmpty({ icon: Users, title: t('nobody') })}>
        {(rows) => <PeopleTable people={rows} onEndReached={people.loadMore} />}
      </QueryState>
      {isAdmin && add ? (
        <PersonDialog
          person={{}}
          onInvited={showInvite}
          onClose={() => setParams({ add: undefined })}
        />
      ) : (
        inviteDialog
      )}
    </Screen>
  );
}
