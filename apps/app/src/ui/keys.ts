export type KeyActions = Partial<Record<string, () => void>>;

interface KeyEvent {
  nativeEvent: { key: string };
  preventDefault: () => void;
}

export function keyHandler(actions: KeyActions): (event: KeyEvent) => void {
  return (event) => {
    const action = actions[event.nativeEvent.key];
    if (!action) return;
    event.preventDefault();
    action();
  };
}

/** Props that make a view answer keys in a browser. React Native's types lack them. */
export function onKeys(actions: KeyActions): object {
  return { onKeyDown: keyHandler(actions) };
}
