import { ANSWERS, columnQuestionId } from '@timesheet/core/api/imports';
import { FIELD_TITLES, IMPORTED_FIELDS, type Field } from '@timesheet/core/imports/fields';
import type { ReactNode } from 'react';
import { useLanguage } from '../../i18n/language';
import { Card } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { Row, Stack } from '../../ui/Layout';
import { Select } from '../../ui/Select';
import { Text } from '../../ui/Text';
import { makeStyles } from '../../ui/theme';
import { useImportText } from './text';
import type { ReviewProps } from './use-import';

const useStyles = makeStyles(({ isPhone }) => ({ column: { width: isPhone ? '100%' : 176 } }));

function FileColumn({
  heading,
  samples,
  children,
}: {
  heading: string;
  samples: string[];
  children: ReactNode;
}): ReactNode {
  const t = useImportText();
  return (
    <Stack gap="xs" style={useStyles().column}>
      <Stack gap="none">
        <Text variant="strong" numberOfLines={1}>
          {heading}
        </Text>
        <Text variant="caption" tone="secondary" numberOfLines={1}>
          {samples.join(' · ').replaceAll('\n', ' ') || t('emptyColumn')}
        </Text>
      </Stack>
      {children}
    </Stack>
  );
}

export function ColumnsCard({ kind, flow, review: { columns } }: ReviewProps): ReactNode {
  const t = useImportText();
  const language = useLanguage();
  const options = IMPORTED_FIELDS[kind].map((value) => ({
    value,
    label: FIELD_TITLES[value][language],
  }));
  const days = columns.filter(({ isDay }) => isDay);

  function match(index: number, field: Field | null): void {
    const former = columns.find((column) => field && column.field === field);
    flow.answer({
      ...(former && { [columnQuestionId(former.index)]: ANSWERS.none }),
      [columnQuestionId(index)]: field ?? ANSWERS.none,
    });
  }

  return (
    <Card title={t('columns')}>
      <Row wrap gap="md" align="start">
        {columns
          .filter(({ isDay }) => !isDay)
          .map(({ index, heading, samples, field }) => (
            <FileColumn key={index} heading={heading} samples={samples}>
              <Select
                look="field"
                label={t('columnOf', { heading })}
                noneLabel={t('unused')}
                options={options}
                value={field}
                onChange={(chosen) => match(index, chosen)}
              />
            </FileColumn>
          ))}
        {days.length > 0 && (
          <FileColumn
            heading={`${days[0]?.heading} – ${days.at(-1)?.heading}`}
            samples={days.flatMap(({ samples }) => samples)}
          >
            <Row>
              <Chip tone="brand" label={t('days', { count: days.length })} />
            </Row>
          </FileColumn>
        )}
      </Row>
    </Card>
  );
}
