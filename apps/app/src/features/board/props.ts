import type { BoardActions } from './use-board-actions';
import type { BoardModel } from './use-board-model';
import type { PlanWriter } from './use-plan-writer';

export interface BoardDialogProps {
  model: BoardModel;
  writer: PlanWriter;
  actions: BoardActions;
  onClose: () => void;
}

export interface BoardBodyProps {
  model: BoardModel;
  /** Left out for those who only read. */
  actions?: BoardActions;
}
