import {
  useNavigation,
  usePreventRemove,
  usePreventRemoveContext,
  type NavigationAction,
} from '@react-navigation/native';
import { confirm } from './confirm';
import { useUnloadWarning } from './use-unload-warning';
import { useKitText } from './words';

/** Returns a function that resolves to true if there are no changes, or the user discards them. */
export function useConfirmDiscard(hasChanges: boolean): () => Promise<boolean> {
  const t = useKitText();
  return async () =>
    !hasChanges ||
    confirm({
      title: t('discardTitle'),
      message: t('discardMessage'),
      confirmLabel: t('discard'),
      cancelLabel: t('keepEditing'),
      danger: true,
    });
}

/** Marks `action` as already confirmed by the user, so that no guard asks again. */
export function markConfirmed(action: NavigationAction): NavigationAction & { isConfirmed: true } {
  return { ...action, isConfirmed: true };
}

/** While `hasChanges`, asks before the screen is removed or the browser unloads the page. */
export function useUnsavedChangesGuard(hasChanges: boolean): void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard(hasChanges);

  async function dispatchIfConfirmed(action: NavigationAction): Promise<void> {
    if ('isConfirmed' in action || (await confirmDiscard())) navigation.dispatch(action);
  }

  usePreventRemove(hasChanges, ({ data }) => void dispatchIfConfirmed(data.action));
  useUnloadWarning(hasChanges);
}

/** The keys of the routes in the stack that have an active `useUnsavedChangesGuard`. */
export function useUnsavedRouteKeys(): string[] {
  return Object.entries(usePreventRemoveContext().preventedRoutes)
    .filter(([, { preventRemove }]) => preventRemove)
    .map(([routeKey]) => routeKey);
}
