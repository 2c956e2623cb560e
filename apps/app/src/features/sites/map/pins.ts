import type { Position } from '@timesheet/core/sites/distance';

export interface Pin extends Position {
  id: string;
  name: string;
  radiusM: number;
}

export interface MapProps {
  pins: readonly Pin[];
  /** The view frames these, and moves only when they change. */
  focus: readonly Pin[];
  onPinPress?: (id: string) => void;
  /** Makes the pin draggable, and lets a press on the map place it. */
  onPlace?: (position: Position) => void;
}

const MAX_MARKS = 40;

/** Every site has a dot. Named pins are drawn over the dots while they are few enough to read. */
export function pinsToMark(pins: readonly Pin[], focus: readonly Pin[]): readonly Pin[] {
  return [pins, focus].find((some) => some.length <= MAX_MARKS) ?? [];
}
