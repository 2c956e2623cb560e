import { useEffect, useState, type ReactNode } from 'react';
import { useUnsentRecords } from '../../sync/hooks';
import { Chip } from '../../ui/Chip';
import { Dialog } from '../../ui/Dialog';
import { Stack } from '../../ui/Layout';
import { makeStyles, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { SYNC_LOOKS } from './SyncChip';
import { SyncRecords } from './SyncRecords';
import { useSyncText } from './text';

/** With a good connection a record is unsent for a blink, which the badge should not echo. */
const BLINK_MS = 600;

function useLasting(condition: boolean): boolean {
  const [hasLasted, setLasted] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setLasted(condition), condition ? BLINK_MS : 0);
    return () => clearTimeout(timer);
  }, [condition]);
  return condition && hasLasted;
}

/** Shows while something is unsent, and opens the list. */
export function SyncBadge({ shared }: { shared?: boolean }): ReactNode {
  const { color } = useTheme();
  const styles = useStyles();
  const t = useSyncText();
  const [isOpen, setOpen] = useState(false);
  const unsent = useUnsentRecords();
  const isShown = useLasting(unsent.length > 0);
  const refused = unsent.filter(({ state }) => state === 'refused').length;
  const look = SYNC_LOOKS[refused > 0 ? 'refused' : 'pending'];
  const label =
    refused > 0
      ? t('refusedCount', { count: refused })
      : t('pendingCount', { count: unsent.length });
  return (
    <>
      {isShown && (
        <Touchable onPress={() => setOpen(true)} style={styles.target}>
          <Stack style={[styles.outline, { borderColor: color[look.tone].border }]}>
            <Chip {...look} label={label} />
          </Stack>
        </Touchable>
      )}
      {isOpen && (
        <Dialog title={t('title')} onClose={() => setOpen(false)}>
          <SyncRecords shared={shared} />
        </Dialog>
      )}
    </>
  );
}

const useStyles = makeStyles(({ size, radius }) => ({
  target: { minHeight: size.control, justifyContent: 'center', borderRadius: radius.chip },
  outline: { borderWidth: 1, borderRadius: radius.chip + 1 },
}));
