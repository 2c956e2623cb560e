import type { Correction, Entry } from '@timesheet/core/api/entries';
import { assertTypedTimes } from '@timesheet/core/entries/typed-times';
import { dateIn } from '@timesheet/core/time/zones';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { useFormat } from '../../i18n/format';
import { useOutbox } from '../../sync/hooks';
import { Button } from '../../ui/Button';
import { Stack } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { makeStyles } from '../../ui/theme';
import type { ShownEntry } from '../clock/shown-entries';
import { CorrectionDialog } from '../entries/CorrectionDialog';
import { ProposedTimes } from '../entries/ProposedTimes';
import { Refusal } from '../sync/Refusal';
import { resubmissionKind } from './resubmission-kind';
import { useHoursText } from './text';

function useResubmit(): (entry: Entry, correction: Correction) => Promise<void> {
  const t = useHoursText();
  const format = useFormat();
  const outbox = useOutbox();
  return async (entry, correction) => {
    const { clockIn = entry.clockIn, clockOut = entry.clockOut, breakMin = null } = correction;
    // The server's own check, run here so that the form shows the error while it is still open.
    assertTypedTimes(clockIn, clockOut, breakMin);
    const label = t('resubmission', {
      date: format.date(dateIn(clockIn, entry.timeZone)),
      times: format.timeRange(clockIn, clockOut, entry.timeZone),
    });
    const payload = { entryId: entry.id, correction, label };
    await outbox.save(resubmissionKind, { id: entry.id, payload });
  };
}

/** Who rejected an entry and why, with the actions that resubmit it. */
export function Rejection({ entry }: { entry: ShownEntry }): ReactNode {
  const t = useHoursText();
  const styles = useStyles();
  const resubmit = useResubmit();
  const [isFixing, setFixing] = useState(false);
  const { server, status, resubmission } = entry;
  if (!server || status !== 'rejected') return null;

  const saveCorrection = (correction: Correction): Promise<void> => resubmit(server, correction);
  return (
    <Stack>
      <Text variant="label" weight="400">
        <Text weight="600">{t('said', { name: server.deciderName ?? '' })}</Text>
        {t('quoted', { words: server.rejectReason ?? '' })}
      </Text>
      {resubmission && <Refusal record={resubmission} />}
      <ProposedTimes entry={server} saveCorrection={saveCorrection} />
      {server.locked ? (
        <Text variant="caption" tone="muted">
          {t('lockedHint')}
        </Text>
      ) : (
        <Button
          variant="primary"
          icon={Pencil}
          label={t('fix')}
          style={styles.fixButton}
          onPress={() => setFixing(true)}
        />
      )}
      {isFixing && (
        <CorrectionDialog
          entry={server}
          saveCorrection={saveCorrection}
          onClose={() => setFixing(false)}
        />
      )}
    </Stack>
  );
}

const useStyles = makeStyles(({ size, isPhone }) => ({
  fixButton: isPhone ? { minHeight: size.large } : { alignSelf: 'flex-start' },
}));
