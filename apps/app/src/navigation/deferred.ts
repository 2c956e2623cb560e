import { createElement, use, type ComponentType } from 'react';
import type * as DeferredScreens from './deferred-screens';

let loading: Promise<typeof DeferredScreens> | undefined;

/** A screen whose code a browser fetches only once it is needed. */
export function deferred(name: keyof typeof DeferredScreens): ComponentType {
  return function DeferredScreen() {
    loading ??= import('./deferred-screens').then((screens) => screens);
    return createElement(use(loading)[name]);
  };
}
