import { statementRoutes } from '@timesheet/core/api/statements';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { useApiMutation } from '../../api/mutations';
import { useFormat } from '../../i18n/format';
import { useSession } from '../../session/session';
import { Button } from '../../ui/Button';
import { confirm } from '../../ui/confirm';
import { toast, toastError } from '../../ui/toast';
import { isIssuable, sumDrafts, useDrafts, type DraftFilter } from './drafts';
import { useBillingText } from './text';

export function IssueAllButton({
  filter,
  onIssued,
}: {
  filter: DraftFilter;
  onIssued: () => void;
}): ReactNode {
  const t = useBillingText();
  const format = useFormat();
  const { currency } = useSession().company;
  const { dates } = filter;
  const ready = useDrafts(filter).data?.filter(isIssuable) ?? [];
  const issue = useApiMutation(statementRoutes.issue, {
    onSuccess({ items }) {
      toast(t('issued', { count: items.length }));
      onIssued();
    },
    onError: toastError,
  });
  if (ready.length === 0) return null;

  const label = t('issueAll', { count: ready.length });
  async function issueAll(): Promise<void> {
    const message = t('issueAllHint', {
      total: format.money(sumDrafts(ready, currency)),
      dates: format.range(dates, 'year'),
    });
    if (!(await confirm({ title: label, message, confirmLabel: label }))) return;
    const clients = ready.map(({ clientId, total }) => ({ clientId, expectedTotal: total }));
    issue.mutate({ body: { ...dates, clients } });
  }
  return (
    <Button
      variant="primary"
      icon={ReceiptText}
      label={label}
      loading={issue.isPending}
      onPress={() => void issueAll()}
    />
  );
}
