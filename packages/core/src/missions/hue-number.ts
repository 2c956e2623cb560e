// An id's last byte picks its hue, so every record that names a mission can draw it, offline too.

export function hueNumberOf(id: string): number {
  return parseInt(id.slice(-2), 16);
}

/** Numbering a company's missions in turn keeps the first few from sharing a hue by chance. */
export function withHueNumber(id: string, number: number): string {
  return id.slice(0, -2) + (number % 256).toString(16).padStart(2, '0');
}
