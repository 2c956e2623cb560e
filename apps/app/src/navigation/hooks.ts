import {
  CommonActions,
  StackActions,
  useLinkBuilder,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import { useCallback } from 'react';
import type { ScreenName } from './screens';

/** What a screen's URL holds: the `:names` of its path, then its query string. */
export type Params<Name extends string = string> = Partial<Record<Name, string>>;

/** Opens a screen: `go('site', { id })`. */
export function useGo(): (screen: ScreenName, params?: Params) => void {
  const navigation = useNavigation();
  return useCallback(
    (screen, params) => navigation.dispatch(CommonActions.navigate(screen, params)),
    [navigation],
  );
}

/** Opens a screen in place of this one, so that Back skips it. */
export function useReplace(): (screen: ScreenName, params?: Params) => void {
  const navigation = useNavigation();
  return useCallback(
    (screen, params) => navigation.dispatch(StackActions.replace(screen, params)),
    [navigation],
  );
}

/** Goes back, or to `parent` when the screen was opened from its URL. */
export function useGoBack(parent: ScreenName = 'home'): () => void {
  const navigation = useNavigation();
  const replace = useReplace();
  return useCallback(
    () => (navigation.canGoBack() ? navigation.goBack() : replace(parent)),
    [navigation, parent, replace],
  );
}

/** A screen's address in a browser, for real links. Undefined on a phone. */
export function useHref(): (screen: ScreenName, params?: Params) => string | undefined {
  return useLinkBuilder().buildHref;
}

const NO_PARAMS = {};

/** Anyone can type a URL: check these before trusting them. */
export function useParams<Name extends string>(): Params<Name> {
  return useRoute().params ?? NO_PARAMS;
}

/** Changes the named parameters in place. `undefined` removes one. */
export function useSetParams<Name extends string>(): (changes: Params<Name>) => void {
  const navigation = useNavigation();
  return useCallback(
    (changes) => navigation.dispatch(CommonActions.setParams(changes)),
    [navigation],
  );
}
