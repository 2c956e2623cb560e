/** A version 4 UUID. `crypto.randomUUID` is missing on a plain-HTTP page, as on a local network. */
export function newId(): string {
  const random = crypto.getRandomValues(new Uint8Array(36));
  return 'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, (slot, index: number) => {
    const bits = (random[index] ?? 0) % 16;
    return (slot === 'x' ? bits : 8 + (bits % 4)).toString(16);
  });
}
