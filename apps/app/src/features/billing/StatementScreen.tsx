import { statementRoutes, type Statement } from '@timesheet/core/api/statements';
import { statementNumber } from '@timesheet/core/billing/words';
import { hasRole, PAYROLL } from '@timesheet/core/roles';
import Download from 'lucide-react-native/icons/download';
import { useState, type ReactNode } from 'react';
import { useApiMutation } from '../../api/mutations';
import { useApiQuery } from '../../api/queries';
import { useDownload } from '../../api/use-download';
import { useErrorText } from '../../i18n/error-text';
import { useFormat } from '../../i18n/format';
import { useGo, useParams } from '../../navigation/hooks';
import { useSession } from '../../session/session';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Menu } from '../../ui/Menu';
import { QueryState } from '../../ui/QueryState';
import { Screen } from '../../ui/Screen';
import { ReasonDialog } from '../entries/ReasonDialog';
import { FactStrip } from './FactStrip';
import { LinesTable } from './LinesTable';
import { useBillingText } from './text';
import { XeroDialog } from './XeroDialog';

function VoidDialog({
  statement,
  onClose,
}: {
  statement: Statement;
  onClose: () => void;
}): ReactNode {
  const t = useBillingText();
  const makeVoid = useApiMutation(statementRoutes.void);
  return (
    <ReasonDialog
      title={t('void')}
      subtitle={`${statementNumber(statement.number)} · ${statement.clientName}`}
      hint={t('voidHint')}
      submitLabel={t('void')}
      submitVariant="danger"
      onSubmit={(body) => makeVoid.mutateAsync({ params: { id: statement.id }, body })}
      onClose={onClose}
    />
  );
}

export function StatementScreen(): ReactNode {
  const t = useBillingText();
  const format = useFormat();
  const errorText = useErrorText();
  const go = useGo();
  const { user } = useSession();
  const params = { id: useParams<'id'>().id ?? '' };
  const query = useApiQuery(statementRoutes.get, { params });
  const { download, isPending, error } = useDownload();
  const [dialog, setDialog] = useState<'void' | 'xero' | null>(null);
  const close = (): void => setDialog(null);
  const { data } = query;
  const manages = hasRole(user, PAYROLL) && !data?.voidedAt;
  const openDraft = ({ clientId, from, to }: Statement): void =>
    go('statementDraft', { id: clientId, from, to });

  return (
    <Screen
      scroll={false}
      title={data ? statementNumber(data.number) : t('statement')}
      subtitle={data?.clientName}
      actions={
        data && (
          <Menu
            iconOnly
            label={t('more')}
            items={[
              { label: t('downloadCsv'), onPress: () => download(statementRoutes.csv, { params }) },
              manages && { label: t('xero'), onPress: () => setDialog('xero') },
              manages && { label: t('void'), danger: true, onPress: () => setDialog('void') },
            ]}
          />
        )
      }
      primary={
        data && (
          <Button
            variant="primary"
            icon={Download}
            label={t('downloadPdf')}
            loading={isPending}
            onPress={() => download(statementRoutes.pdf, { params })}
          />
        )
      }
    >
      <QueryState query={query}>
        {(statement) => (
          <>
            <FactStrip
              facts={[
                [t('dates'), format.range(statement, 'year')],
                [t('orderReference'), statement.orderReference || '–'],
                [t('issuedOn'), format.date(statement.issuedOn, 'year')],
                [t('beforeTax'), format.money(statement.total)],
              ]}
            >
              {statement.voidReason !== null && (
                <Banner
                  tone="danger"
                  title={t('isVoid')}
                  message={statement.voidReason}
                  action={
                    hasRole(user, PAYROLL) && (
                      <Button label={t('reissue')} onPress={() => openDraft(statement)} />
                    )
                  }
                />
              )}
              {error && <Banner tone="danger" message={errorText(error)} />}
            </FactStrip>
            <LinesTable {...statement} />
            {dialog === 'void' && <VoidDialog statement={statement} onClose={close} />}
            {dialog === 'xero' && (
              <XeroDialog
                firstNumber={statement.number}
                lastNumber={statement.number}
                onClose={close}
              />
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
