import type { Board } from '@timesheet/core/api/board';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Copy from 'lucide-react-native/icons/copy';
import Printer from 'lucide-react-native/icons/printer';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useGo } from '../../navigation/hooks';
import { Menu } from '../../ui/Menu';
import { useTheme } from '../../ui/theme';
import { useTransfer } from '../imports/transfer';
import { siteInView } from './budget-text';
import { useBoardText } from './text';
import type { BoardActions } from './use-board-actions';
import type { BoardView } from './use-board-view';
import { useRota } from './use-rota';

interface BoardMenuProps {
  view: BoardView;
  board: Board | undefined;
  actions: BoardActions;
  canUndo: boolean;
}

export function BoardMenu({ view, board, actions, canUndo }: BoardMenuProps): ReactNode {
  const t = useBoardText();
  const go = useGo();
  const { isPhone } = useTheme();
  const rota = useRota(view);
  const transfer = useTransfer({ kind: 'shifts', shown: { ...view.shown, siteId: view.siteId } });
  const site = board && siteInView(board, view);
  return (
    <Menu
      label={t('more')}
      iconOnly
      loading={rota.isPending || transfer.isPending}
      items={[
        canUndo && { label: t('undo'), icon: Undo2, onPress: actions.undo },
        isPhone && {
          label: t('copyWeek'),
          icon: Copy,
          onPress: () => actions.open({ kind: 'copyWeek' }),
        },
        { label: t('requests'), icon: TreePalm, onPress: () => go('absences') },
        {
          label: t('budget'),
          hint: site?.name ?? t('chooseSite'),
          icon: Wallet,
          disabled: !site,
          onPress: () => site && actions.open({ kind: 'budget', site }),
        },
        { label: t('print'), hint: t('printHint'), icon: Printer, onPress: rota.print },
        transfer.toImport,
        transfer.toExport,
        { label: t('mySchedule'), icon: CalendarDays, onPress: () => go('mySchedule') },
      ]}
    />
  );
}
