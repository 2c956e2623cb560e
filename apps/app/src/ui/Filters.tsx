import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactNode } from 'react';
import { Button, IconButton } from './Button';
import { Dialog } from './Dialog';
import { useTheme } from './theme';
import { useKitText } from './words';

/** Filters in plain view on a desktop, behind one button on a phone. `count` is how many are set. */
export function Filters({ count, children }: { count: number; children: ReactNode }): ReactNode {
  const t = useKitText();
  const [isOpen, setOpen] = useState(false);
  if (!useTheme().isPhone) return children;
  const close = (): void => setOpen(false);
  return (
    <>
      <IconButton
        icon={SlidersHorizontal}
        variant={count > 0 ? 'inverse' : 'secondary'}
        label={count > 0 ? `${t('filters')} (${count})` : t('filters')}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Dialog
          title={t('filters')}
          onClose={close}
          footer={<Button variant="primary" label={t('done')} onPress={close} />}
        >
          {children}
        </Dialog>
      )}
    </>
  );
}
