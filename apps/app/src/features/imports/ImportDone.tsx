import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useReplace, useSetParams } from '../../navigation/hooks';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Row, Stack } from '../../ui/Layout';
import { InviteAllButton } from '../people/InviteAllButton';
import { OutcomeChips } from './OutcomeChips';
import { useImportText } from './text';
import { useTransferText } from './transfer';
import type { ReviewProps } from './use-import';

export function ImportDone({ kind, flow, review }: ReviewProps): ReactNode {
  const t = useImportText();
  const transferText = useTransferText();
  const replace = useReplace();
  const setParams = useSetParams<'kind'>();
  const openList = (): void =>
    kind === 'shifts' ? replace('schedule', { date: review.dates?.from }) : replace(kind);

  const next = (
    <Stack gap="lg" align="center">
      <OutcomeChips review={review} />
      <Row wrap justify="center">
        {kind === 'people' && (
          <Button
            variant="primary"
            label={transferText('shifts')}
            onPress={() => setParams({ kind: 'shifts' })}
          />
        )}
        {kind === 'people' && <InviteAllButton />}
        <Button
          variant={kind === 'people' ? 'secondary' : 'primary'}
          label={t(`open.${kind}`)}
          onPress={openList}
        />
      </Row>
      <Row wrap justify="center">
        {review.questions.some((question) => question.kind === 'sheet') && (
          <Button
            variant="ghost"
            label={t('anotherSheet')}
            onPress={() => flow.answer({ sheet: '' })}
          />
        )}
        <Button variant="ghost" label={t('another')} onPress={flow.reset} />
      </Row>
    </Stack>
  );

  return (
    <Card>
      <EmptyState icon={CircleCheck} title={t('done')} message={t(`next.${kind}`)} action={next} />
    </Card>
  );
}
