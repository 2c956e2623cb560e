import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactNode } from 'react';
import { Button, IconButton } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { useAttendanceText } from './text';

/** A phone has no room for a toolbar of filters, so they wait behind a button. */
export function FilterSheet({ children }: { children: ReactNode }): ReactNode {
  const t = useAttendanceText();
  const [isOpen, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <>
      <IconButton icon={SlidersHorizontal} label={t('filters')} onPress={() => setOpen(true)} />
      {isOpen && (
        <Dialog title={t('filters')} onClose={close} footer={<Button variant="primary" label={t('done')} onPress={close} />}>
          {children}
        </Dialog>
      )}
    </>
  );
}
