import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { refreshTopics } from '../api/query-keys';
import { useOnline } from '../api/use-api';
import { usePlatform } from '../platform/platform';
import { followChanges } from './live-connection';

/** Keeps every read on screen up to date with what other people do. */
export function useLiveUpdates(): void {
  const { server, tokens } = usePlatform();
  const client = useQueryClient();
  const online = useOnline();

  useEffect(() => {
    if (!online) return undefined;
    return followChanges({
      server,
      token: tokens.read,
      onChange: (topics) => void refreshTopics(client, topics),
    });
  }, [client, online, server, tokens]);
}
