import type { RowError } from '@timesheet/core/api/imports';
import { describeProblem } from '@timesheet/core/problems/catalogue';
import type { ReactNode } from 'react';
import { useFormat } from '../../i18n/format';
import { useLanguage } from '../../i18n/language';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { DataTable } from '../../ui/DataTable';
import { Stack } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { useImportText } from './text';
import type { ReviewProps } from './use-import';

export function ErrorsCard({ flow, review: { errors, errorCount } }: ReviewProps): ReactNode {
  const t = useImportText();
  const language = useLanguage();
  const total = useFormat().number(errorCount);
  const causeOf = ({ problem, values }: RowError): ReactNode => (
    <Text>{describeProblem(problem, language, values)}</Text>
  );

  return (
    <>
      <Banner
        tone="danger"
        title={t(flow.editPasted ? 'pastedErrors' : 'errors', { count: errorCount })}
        message={t(flow.editPasted ? 'pastedErrorsHint' : 'errorsHint')}
        action={
          <Button
            label={t(flow.editPasted ? 'editPasted' : 'chooseAgain')}
            onPress={flow.editPasted ?? flow.pickFile}
          />
        }
      />
      <Card
        flush
        title={t('errorList')}
        subtitle={
          errorCount > errors.length ? t('firstRows', { shown: errors.length, total }) : undefined
        }
      >
        <DataTable
          inline
          label={t('errorList')}
          rows={errors}
          keyOf={({ row, column }) => `${row} ${column}`}
          columns={[
            { title: t('row'), width: 64, render: ({ row }) => row },
            { title: t('column'), width: 160, render: ({ column }) => column },
            { title: t('cell'), width: 220, render: ({ text }) => text },
            { title: t('cause'), render: causeOf },
          ]}
          renderRow={(error) => (
            <Stack gap="xxs" padding="lg">
              <Text variant="caption" tone="secondary">
                {t('rowAndColumn', { row: error.row, column: error.column })}
              </Text>
              {error.text !== '' && (
                <Text variant="strong" numberOfLines={2}>
                  {error.text}
                </Text>
              )}
              {causeOf(error)}
            </Stack>
          )}
        />
      </Card>
    </>
  );
}
