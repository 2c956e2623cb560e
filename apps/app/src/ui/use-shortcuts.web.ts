import { useEffect, useEffectEvent } from 'react';
import type { KeyActions } from './keys';

/** Keys that work wherever the focus is, except in a field or under a dialog. */
export function useShortcuts(actions: KeyActions): void {
  const onKey = useEffectEvent((event: KeyboardEvent) => {
    const action = actions[event.key];
    const isTyping = event.target instanceof Element && event.target.matches('input, textarea');
    // A letter held down must not repeat its deed on one record after another.
    const isHeld = event.repeat && event.key.length === 1;
    if (!action || isTyping || isHeld || event.ctrlKey || event.metaKey || event.altKey) return;
    if (document.querySelector('[aria-modal=true]')) return;
    event.preventDefault();
    action();
  });
  useEffect(() => {
    document.addEventListener('keydown', onKey);
    return () => document.removeEventListener('keydown', onKey);
  }, []);
}
