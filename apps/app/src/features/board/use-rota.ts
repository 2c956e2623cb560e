import { boardRoutes } from '@timesheet/core/api/board';
import { useDownload } from '../../api/use-download';
import { toastError } from '../../ui/toast';
import type { BoardView } from './use-board-view';

export function useRota({ loaded, siteId }: BoardView): { print: () => void; isPending: boolean } {
  const { download, isPending } = useDownload({ onError: toastError });
  return { print: () => download(boardRoutes.rota, { query: { ...loaded, siteId } }), isPending };
}
