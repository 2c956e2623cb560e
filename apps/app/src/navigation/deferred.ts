import { createElement, useEffect, type ComponentType } from 'react';
import { Loading } from '../ui/QueryState';
import { createSignal, useSignal } from '../ui/signal';
import type * as DeferredScreens from './deferred-screens';

type ChunkState =
  | { status: 'idle' | 'loading' }
  | { status: 'loaded'; screens: typeof DeferredScreens }
  | { status: 'failed'; error: unknown };

const chunkState = createSignal<ChunkState>({ status: 'idle' });

async function loadChunk(): Promise<void> {
  if (chunkState.get().status !== 'idle') return;
  chunkState.set({ status: 'loading' });
  try {
    chunkState.set({ status: 'loaded', screens: await import('./deferred-screens') });
  } catch (error) {
    chunkState.set({ status: 'failed', error });
  }
}

/**
 * A screen from the lazily loaded chunk. It does not use Suspense, because React keeps a fallback
 * visible for at least 300 ms, which would also delay the screen's first request.
 */
export function deferred(name: keyof typeof DeferredScreens): ComponentType {
  return function DeferredScreen() {
    const chunk = useSignal(chunkState);
    useEffect(() => void loadChunk(), []);
    if (chunk.status === 'failed') throw chunk.error;
    return createElement(chunk.status === 'loaded' ? chunk.screens[name] : Loading);
  };
}
