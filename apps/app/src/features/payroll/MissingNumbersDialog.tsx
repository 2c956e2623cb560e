import { payPeriodRoutes } from '@timesheet/core/api/pay-periods';
import type { ReactNode } from 'react';
import { useApiPages } from '../../api/queries';
import { Button } from '../../ui/Button';
import { QueryState } from '../../ui/QueryState';
import { useKitText } from '../../ui/words';
import { PayrollNumbersDialog } from '../pay-exports/PayrollNumbersDialog';

interface MissingNumbersDialogProps {
  periodId: string;
  onClose: () => void;
}

export function MissingNumbersDialog({ periodId, onClose }: MissingNumbersDialogProps): ReactNode {
  const kitText = useKitText();
  const findings = useApiPages(payPeriodRoutes.findings, {
    params: { id: periodId, check: 'no_payroll_number' },
    query: {},
  });
  return (
    <PayrollNumbersDialog people={findings.data ?? []} onClose={onClose}>
      <QueryState query={findings}>
        {() =>
          findings.hasNextPage && (
            <Button variant="link" label={kitText('showMore')} onPress={findings.loadMore} />
          )
        }
      </QueryState>
    </PayrollNumbersDialog>
  );
}
