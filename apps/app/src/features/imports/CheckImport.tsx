import { FIELD_TITLES } from '@timesheet/core/imports/fields';
import type { ReactNode } from 'react';
import { useLanguage } from '../../i18n/language';
import { Banner } from '../../ui/Banner';
import { useTheme } from '../../ui/theme';
import { ColumnsCard } from './ColumnsCard';
import { ErrorsCard } from './ErrorsCard';
import { PreviewCard } from './PreviewCard';
import { QuestionsCard } from './QuestionsCard';
import { useImportText } from './text';
import type { ReviewProps } from './use-import';

const MAX_NAMED_ROWS = 12;

/** What the import leaves out, so that nothing goes missing unnoticed. */
function Omissions({ review: { columns, skippedRows } }: ReviewProps): ReactNode {
  const t = useImportText();
  const unused = columns
    .filter(({ field, isDay }) => !field && !isDay)
    .map(({ heading }) => heading);
  const rows =
    skippedRows.slice(0, MAX_NAMED_ROWS).join(', ') +
    (skippedRows.length > MAX_NAMED_ROWS ? '…' : '');
  const lines = [
    unused.length > 0 && t('unusedColumns', { headings: unused.join(', ') }),
    skippedRows.length > 0 && t('skippedRows', { count: skippedRows.length, rows }),
  ].filter(Boolean);
  return lines.length > 0 && <Banner message={lines.join('\n')} />;
}

/** Columns, questions and preview share a page, so that each answer shows its effect at once. */
export function CheckImport(props: ReviewProps): ReactNode {
  const t = useImportText();
  const language = useLanguage();
  const { missingFields, questions, errorCount, openQuestionCount, preview } = props.review;
  const missing = missingFields.map((field) => FIELD_TITLES[field][language]).join(', ');
  // On a phone they fill a screen, and are usually right.
  const columnsLast = useTheme().isPhone && !missing;

  return (
    <>
      {missing !== '' && (
        <Banner
          tone="warning"
          title={t('missing', { fields: missing })}
          message={t('missingHint')}
        />
      )}
      {!columnsLast && <ColumnsCard {...props} />}
      {questions.length > 0 && <QuestionsCard {...props} />}
      {errorCount > 0 && openQuestionCount === 0 && <ErrorsCard {...props} />}
      {errorCount + openQuestionCount === 0 && preview.length > 0 && (
        <>
          <Omissions {...props} />
          <PreviewCard {...props} />
        </>
      )}
      {columnsLast && <ColumnsCard {...props} />}
    </>
  );
}
