import type { ReactNode } from 'react';
import type { ChosenFile } from './use-import';

export interface DropZoneProps {
  onDrop: (file: ChosenFile) => void;
  children: ReactNode;
}
