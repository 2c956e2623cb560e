import type { ReactNode } from 'react';
import { Overlays } from './Overlays';
import { Sheet, type SheetProps } from './Sheet';

/** A sheet on a phone, a modal on a desktop. It is open for as long as it is rendered. */
export function Dialog(props: SheetProps): ReactNode {
  return <Sheet {...props} above={<Overlays inDialog />} />;
}
