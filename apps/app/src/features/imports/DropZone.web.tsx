import { useState, type DragEvent, type ReactNode } from 'react';
import { Card } from '../../ui/Card';
import { toastError } from '../../ui/toast';
import type { DropZoneProps } from './drop-zone-props';

export function DropZone({ onDrop, children }: DropZoneProps): ReactNode {
  const [isOver, setOver] = useState(false);

  function hover(event: DragEvent): void {
    event.preventDefault();
    setOver(true);
  }

  function drop(event: DragEvent): void {
    event.preventDefault();
    setOver(false);
    const file = event.dataTransfer.files.item(0);
    void file
      ?.arrayBuffer()
      .then((content) => onDrop({ name: file.name, bytes: new Uint8Array(content) }), toastError);
  }

  return (
    <div onDragOver={hover} onDragLeave={() => setOver(false)} onDrop={drop}>
      <Card tone={isOver ? 'brand' : undefined}>{children}</Card>
    </div>
  );
}
