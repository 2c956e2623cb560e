import type { ReactNode } from 'react';
import { Card } from '../../ui/Card';
import type { DropZoneProps } from './drop-zone-props';

/** Nothing is dragged onto a phone's screen. */
export function DropZone({ children }: DropZoneProps): ReactNode {
  return <Card>{children}</Card>;
}
