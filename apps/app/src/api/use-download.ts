import { useMutation } from '@tanstack/react-query';
import type { DownloadedFile, Route, RouteArgs } from '@timesheet/core/api/route';
import { usePlatform } from '../platform/platform';
import { requireNetwork } from './mutations';
import { useApi } from './use-api';

interface Download {
  download: <R extends Route & { response: 'file' }>(route: R, ...args: RouteArgs<R>) => void;
  isPending: boolean;
  error: Error | null;
}

/** Fetches a file with the caller's rights and hands it to the device. */
export function useDownload({
  onSaved,
  onError,
}: { onSaved?: () => void; onError?: (error: Error) => void } = {}): Download {
  const call = useApi();
  const { files } = usePlatform();
  const { mutate, isPending, error } = useMutation({
    networkMode: 'always',
    mutationFn: async (fetchFile: () => Promise<unknown>) => {
      requireNetwork();
      await files.save((await fetchFile()) as DownloadedFile);
    },
    onSuccess: onSaved,
    onError,
  });
  return { download: (route, ...args) => mutate(() => call(route, ...args)), isPending, error };
}
