import { boardRoutes } from '@timesheet/core/api/board';
import { useEffect } from 'react';
import { useDownload } from '../../api/use-download';
import { toastError } from '../../ui/toast';
import type { BoardView } from './use-board-view';

export function useRota({ loaded, siteId }: BoardView): { print: () => void; isPending: boolean } {
  const { download, isPending, error } = useDownload();
  useEffect(() => {
    if (error) toastError(error);
  }, [error]);
  return { print: () => download(boardRoutes.rota, { query: { ...loaded, siteId } }), isPending };
}
