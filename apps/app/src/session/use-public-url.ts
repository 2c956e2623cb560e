import { usePlatform } from '../platform/platform';
import { useSession } from './session';

/** Where other people and programs reach the server, with no trailing slash. */
export function usePublicUrl(): string {
  const { server } = usePlatform();
  return (useSession().service.publicUrl ?? server.url).replace(/\/$/, '');
}
