import { clockRoutes } from '@timesheet/core/api/clock';
import type { Entry } from '@timesheet/core/api/entries';
import { hasRole, STAFF } from '@timesheet/core/roles';
import { useMemo } from 'react';
import { useApiQuery } from '../../api/queries';
import { useSession } from '../../session/session';
import { useOutboxRecords } from '../../sync/hooks';
import { applyResubmissions } from '../hours/apply-resubmissions';
import { resubmissionKind } from '../hours/resubmission-kind';
import { knownEntries, type ServerEntries } from './known-entries';
import { punchKind } from './punch-kind';
import { shownEntries, type ShownEntry } from './shown-entries';

interface MyEntries {
  entries: ShownEntry[];
  server: ServerEntries<Entry>;
  isLoading: boolean;
}

/** The user's recent entries, sent or not. `older` adds those of a week further back. */
export function useMyEntries(older?: readonly Entry[]): MyEntries {
  const { user, company } = useSession();
  const ifStaff = { enabled: hasRole(user, STAFF) };
  const { data, dataUpdatedAt, isLoading } = useApiQuery(clockRoutes.entries, undefined, ifStaff);
  const sites = useApiQuery(clockRoutes.plan, undefined, ifStaff).data?.sites;
  const records = useOutboxRecords(punchKind);
  const resubmissions = useOutboxRecords(resubmissionKind);

  return useMemo(() => {
    const items = [...(older ?? []), ...(data?.items ?? [])];
    const server = { items, readAtMs: dataUpdatedAt };
    const known = knownEntries(
      server,
      records.filter(({ lane }) => lane === user.id),
    );
    const around = { sites: sites ?? [], locationEnabled: company.locationEnabled };
    const entries = applyResubmissions(shownEntries(known, around), resubmissions);
    return { server, isLoading, entries };
  }, [
    older,
    data,
    dataUpdatedAt,
    isLoading,
    records,
    resubmissions,
    sites,
    user.id,
    company.locationEnabled,
  ]);
}
