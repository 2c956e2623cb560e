import { isUnpublished } from '@timesheet/core/shifts/edits';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Inbox from 'lucide-react-native/icons/inbox';
import Send from 'lucide-react-native/icons/send';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useGo } from '../../navigation/hooks';
import { Chip } from '../../ui/Chip';
import { confirm } from '../../ui/confirm';
import { useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useWaitingRequests } from '../absences/use-waiting-requests';
import { useBoardText } from './text';
import type { BoardActions } from './use-board-actions';
import type { BoardModel } from './use-board-model';
import type { BoardView } from './use-board-view';

/** What the window must hold beside the chips, and about what each needs with its words. */
const HEADER_WIDTH = 1060;
const CHIP_WIDTH = 120;

/** What awaits the planner. Each chip leads to it. */
export function Attention({
  model,
  actions,
}: {
  model: BoardModel;
  actions: BoardActions;
}): ReactNode {
  const t = useBoardText();
  const go = useGo();
  const { size, radius, isPhone } = useTheme();
  const { width } = useWindowDimensions();
  const { leave, handovers } = useWaitingRequests();
  const { board, view, filtered } = model;
  const toggle = (narrowing: BoardView['only']): void =>
    view.change({ only: view.only === narrowing ? undefined : narrowing });

  async function publishAll(): Promise<void> {
    const count = board.unpublishedCount;
    const question = {
      title: t('publishAll', { count }),
      message: t('publishAllMessage'),
      confirmLabel: t('publish', { count }),
    };
    if (await confirm(question)) actions.publish();
  }

  const chips = [
    {
      key: 'warnings',
      count: filtered.filter(({ concerns }) => concerns.length > 0).length,
      look: { icon: TriangleAlert, tone: 'warning' },
      onPress: () => toggle('concerns'),
    },
    {
      key: 'waiting',
      count: (leave.data?.length ?? 0) + (handovers.data?.length ?? 0),
      look: { icon: Inbox, tone: 'brand' },
      onPress: () => go('absences', { tab: leave.data?.length ? 'leave' : 'handovers' }),
    },
    {
      key: 'unseenCount',
      count: board.people.filter(({ unseen }) => unseen).length,
      look: { icon: EyeOff },
      onPress: () => toggle('unseen'),
    },
    {
      key: 'elsewhereChanges',
      count: board.unpublishedCount - filtered.filter(({ shift }) => isUnpublished(shift)).length,
      look: { icon: Send },
      onPress: () => void publishAll(),
    },
  ] as const;
  const due = chips.filter(({ count }) => count > 0);
  const isTight = !isPhone && width < HEADER_WIDTH + due.length * CHIP_WIDTH;

  return due.map(({ key, count, look, onPress }) => (
    <Touchable
      key={key}
      aria-label={t(key, { count })}
      onPress={onPress}
      style={{ minHeight: size.control, justifyContent: 'center', borderRadius: radius.chip }}
    >
      <Chip {...look} label={isTight ? String(count) : t(key, { count })} />
    </Touchable>
  ));
}
