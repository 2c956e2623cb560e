import type { Table } from './store';

// For what can be fetched or chosen again: a full or failing disk must not stop the app over it.

export async function recall<Value>(kv: Table, key: string): Promise<Value | null> {
  try {
    return JSON.parse((await kv.get(key)) ?? 'null') as Value | null;
  } catch {
    return null;
  }
}

/** Null forgets. */
export async function remember(kv: Table, key: string, value: object | null): Promise<void> {
  await (value ? kv.set(key, JSON.stringify(value)) : kv.delete(key)).catch(() => undefined);
}
