import type { UseQueryResult } from '@tanstack/react-query';
import { boardRoutes, type Board } from '@timesheet/core/api/board';
import { isUnpublished } from '@timesheet/core/shifts/edits';
import Copy from 'lucide-react-native/icons/copy';
import Plus from 'lucide-react-native/icons/plus';
import Send from 'lucide-react-native/icons/send';
import { useMemo, useState, type ReactNode } from 'react';
import { useApiQuery } from '../../api/queries';
import { useParams, useSetParams } from '../../navigation/hooks';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Layout';
import { useTheme } from '../../ui/theme';
import { Attention } from './Attention';
import { BoardDialog } from './BoardDialog';
import { BoardMenu } from './BoardMenu';
import { BoardScreen } from './BoardScreen';
import { useBoardText } from './text';
import { useBoardActions, type OpenDialog } from './use-board-actions';
import { useBoardModel } from './use-board-model';
import { useBoardView, type BoardView } from './use-board-view';
import { usePlanWriter } from './use-plan-writer';
import { withEdits } from './with-edits';

function useBoard(view: BoardView): UseQueryResult<Board> {
  // Filtering needs the server only in a company that has more people than one board holds.
  const [isLarge, setLarge] = useState(false);
  const narrowing = isLarge ? { siteId: view.siteId, search: view.search } : {};
  const query = useApiQuery(boardRoutes.get, { query: { ...view.loaded, ...narrowing } });
  if (query.data?.truncated && !isLarge) setLarge(true);
  return query;
}

/** `?add=1` opens the form for a new shift. */
export function PlannerBoard(): ReactNode {
  const t = useBoardText();
  const { isPhone } = useTheme();
  const view = useBoardView();
  const query = useBoard(view);
  const writer = usePlanWriter();
  const params = useParams<'add'>();
  const setParams = useSetParams<'add'>();
  const [openedDialog, setDialog] = useState<OpenDialog | null>(null);
  const actions = useBoardActions(writer, setDialog);
  const board = useMemo(
    () => query.data && withEdits(query.data, writer.unconfirmed),
    [query.data, writer.unconfirmed],
  );
  const model = useBoardModel(board, view, true);

  const unpublished = (model?.filtered ?? []).map(({ shift }) => shift).filter(isUnpublished);
  const hasChanges = unpublished.length > 0;
  const hasNoSites = board?.sites.length === 0;
  const addDialog: OpenDialog = { kind: 'add', place: { date: view.date } };
  const dialog = openedDialog ?? (params.add && !hasNoSites ? addDialog : null);

  function closeDialog(): void {
    setDialog(null);
    if (params.add) setParams({ add: undefined });
  }

  const add = (
    <Button
      label={t('addShift')}
      icon={Plus}
      iconOnly={isPhone && hasChanges}
      variant={hasChanges ? 'secondary' : 'primary'}
      onPress={() => setDialog(addDialog)}
    />
  );
  const primary = (
    <Row>
      {add}
      {hasChanges && (
        <Button
          label={t('publish', { count: unpublished.length })}
          icon={Send}
          variant="primary"
          loading={actions.isPublishing}
          onPress={() => actions.publish(unpublished)}
        />
      )}
    </Row>
  );
  const buttons = (
    <>
      {model && !isPhone && <Attention model={model} actions={actions} />}
      <BoardMenu view={view} board={board} actions={actions} canUndo={writer.canUndo} />
      {!isPhone && (
        <Button label={t('copyWeek')} icon={Copy} onPress={() => setDialog({ kind: 'copyWeek' })} />
      )}
    </>
  );

  return (
    <>
      <BoardScreen
        {...{ view, query, model, actions, buttons }}
        primary={!hasNoSites && primary}
        banner={board?.truncated && <Banner tone="warning" message={t('truncated')} />}
      />
      {dialog && model && (
        <BoardDialog {...{ dialog, model, writer, actions }} onClose={closeDialog} />
      )}
    </>
  );
}
