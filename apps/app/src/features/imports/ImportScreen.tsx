import type { Review } from '@timesheet/core/api/imports';
import { IMPORT_KINDS, IMPORTERS, type ImportKind } from '@timesheet/core/imports/fields';
import { hasRole } from '@timesheet/core/roles';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useErrorText } from '../../i18n/error-text';
import { useParams, useSetParams } from '../../navigation/hooks';
import { useSession } from '../../session/session';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Layout';
import { Screen } from '../../ui/Screen';
import { Segmented } from '../../ui/Tabs';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { useConfirmDiscard, useUnsavedChangesGuard } from '../../ui/use-unsaved-changes';
import { CheckImport } from './CheckImport';
import { ChooseSource } from './ChooseSource';
import { ImportDone } from './ImportDone';
import { Steps, type Step } from './Steps';
import { useImportText } from './text';
import { useTransferText } from './transfer';
import { useImport, type ImportFlow, type ReviewProps } from './use-import';

function obstacleIn(review: Review): 'columns' | 'questions' | 'errors' | 'nothing' | null {
  if (review.openQuestionCount > 0) return 'questions';
  if (review.missingFields.length > 0) return 'columns';
  if (review.errorCount > 0) return 'errors';
  return review.created + review.updated === 0 ? 'nothing' : null;
}

function stepOf(review: Review | undefined): Step {
  if (!review) return 'choose';
  return review.saved ? 'done' : 'check';
}

function Progress({ flow: { busy, name = '', review } }: { flow: ImportFlow }): ReactNode {
  const t = useImportText();
  const { isPhone } = useTheme();
  const count = review ? review.created + review.updated : 0;
  return (
    <Row gap="lg" grow>
      {!(isPhone && busy) && <Steps current={stepOf(review)} />}
      <Row role="status">
        {busy && <ActivityIndicator size="small" aria-hidden />}
        {busy && (
          <Text tone="secondary" numberOfLines={1}>
            {review ? t(busy, { count }) : t('reading', { name })}
          </Text>
        )}
      </Row>
    </Row>
  );
}

function ConfirmButton({ kind, flow, review }: ReviewProps): ReactNode {
  const t = useImportText();
  const obstacle = obstacleIn(review);
  const count = review.created + review.updated;
  return (
    <Button
      variant="primary"
      label={obstacle ? t('confirm') : t(`confirm.${kind}`, { count })}
      disabledReason={obstacle && t(`blocked.${obstacle}`)}
      // After a failed check, the preview on screen is not that of the latest answers.
      disabled={flow.error !== null}
      loading={flow.busy !== null}
      onPress={flow.confirm}
    />
  );
}

function KindImport({ kind, kinds }: { kind: ImportKind; kinds: ImportKind[] }): ReactNode {
  const t = useImportText();
  const titleOf = useTransferText();
  const errorText = useErrorText();
  const { isPhone } = useTheme();
  const setParams = useSetParams<'kind'>();
  const flow = useImport(kind);
  const { review, error } = flow;
  const isChecking = review && !review.saved;
  const hasInput = flow.pasted.trim() !== '' || Object.keys(flow.answers).length > 0;
  useUnsavedChangesGuard(hasInput && !review?.saved && flow.busy !== 'saving');
  const confirmDiscard = useConfirmDiscard(hasInput);

  /** Changing `kind` remounts this component, which discards the pasted cells. */
  async function changeKind(nextKind: ImportKind): Promise<void> {
    if (nextKind !== kind && (await confirmDiscard())) setParams({ kind: nextKind });
  }

  return (
    <Screen
      // Each step starts at the top, where its errors and questions are.
      key={stepOf(review)}
      // On a phone, the full title leaves no room for the button beside it.
      title={titleOf(isPhone && isChecking ? 'import' : kind)}
      subtitle={review && flow.name}
      narrow={!isChecking}
      toolbar={<Progress flow={flow} />}
      actions={
        isChecking && (
          <Button
            icon={RotateCcw}
            iconOnly={isPhone}
            label={t('otherFile')}
            disabled={flow.busy === 'saving'}
            onPress={flow.reset}
          />
        )
      }
      primary={isChecking && <ConfirmButton kind={kind} flow={flow} review={review} />}
    >
      {error && (
        <Banner
          tone="danger"
          message={errorText(error)}
          action={review && <Button label={t('retry')} onPress={() => flow.answer({})} />}
        />
      )}
      {!review && kinds.length > 1 && (
        <Segmented
          label={t('kinds')}
          options={kinds.map((value) => ({ value, label: t(value) }))}
          value={kind}
          onChange={(value) => void changeKind(value)}
        />
      )}
      {!review && <ChooseSource kind={kind} flow={flow} />}
      {isChecking && <CheckImport kind={kind} flow={flow} review={review} />}
      {review?.saved && <ImportDone kind={kind} flow={flow} review={review} />}
    </Screen>
  );
}

/** `?kind=` is people, sites, clients or shifts. */
export function ImportScreen(): ReactNode {
  const { user } = useSession();
  const params = useParams<'kind'>();
  const kinds = IMPORT_KINDS.filter((each) => hasRole(user, IMPORTERS[each]));
  const kind = kinds.find((each) => each === params.kind) ?? kinds[0] ?? 'shifts';
  return <KindImport key={kind} kind={kind} kinds={kinds} />;
}
