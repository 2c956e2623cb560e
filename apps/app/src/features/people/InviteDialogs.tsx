import { codeLink } from '@timesheet/core/accounts/links';
import { MAX_SHEETS_PER_FILE, peopleRoutes, type Invite } from '@timesheet/core/api/people';
import { dateIn } from '@timesheet/core/time/zones';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactNode } from 'react';
import { useDownload } from '../../api/use-download';
import { useErrorText } from '../../i18n/error-text';
import { useFormat } from '../../i18n/format';
import { useSession } from '../../session/session';
import { usePublicUrl } from '../../session/use-public-url';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Copyable } from '../../ui/Copyable';
import { Dialog } from '../../ui/Dialog';
import { Stack } from '../../ui/Layout';
import { QrCode } from '../../ui/QrCode';
import { Text } from '../../ui/Text';
import { useInviteText } from './invite-text';
import { usePeopleText } from './text';

function PrintButton({ invites, label }: { invites: Invite[]; label: string }): ReactNode {
  const errorText = useErrorText();
  const { download, isPending, error } = useDownload();
  const body = { origin: usePublicUrl(), codes: invites.map(({ code }) => code) };
  return (
    <>
      <Button
        icon={Printer}
        label={label}
        loading={isPending}
        onPress={() => download(peopleRoutes.inviteSheets, { body })}
      />
      {error && <Banner tone="danger" message={errorText(error)} />}
    </>
  );
}

export function InviteDialog({
  invite,
  onClose,
}: {
  invite: Invite;
  onClose: () => void;
}): ReactNode {
  const t = useInviteText();
  const tPeople = usePeopleText();
  const { company, service } = useSession();
  const { user, code, expiresAt, mailed } = invite;
  const date = useFormat().date(dateIn(expiresAt, company.timeZone), 'long');
  const link = codeLink(usePublicUrl(), 'invite', code);
  const footer = (
    <>
      <PrintButton invites={[invite]} label={t('print')} />
      <Button variant="primary" label={t('done')} onPress={onClose} />
    </>
  );
  return (
    <Dialog title={t('title', { name: user.name })} footer={footer} onClose={onClose}>
      {user.email && !mailed ? (
        <Banner tone="warning" message={t(service.mailEnabled ? 'mailHeld' : 'mailOff')} />
      ) : null}
      <Text tone="secondary">{t('handOver', { date })}</Text>
      <QrCode value={link} label={t('qr')} />
      <Stack gap="sm">
        {user.signInName ? (
          <Copyable label={tPeople('signInName')} value={user.signInName} />
        ) : null}
        <Copyable label={t('code')} value={code} />
        <Copyable label={t('link')} value={link} />
      </Stack>
    </Dialog>
  );
}

export function InvitePileDialog({
  invites,
  onClose,
}: {
  invites: Invite[];
  onClose: () => void;
}): ReactNode {
  const t = useInviteText();
  const starts = invites.flatMap((_invite, index) =>
    index % MAX_SHEETS_PER_FILE === 0 ? index : [],
  );
  return (
    <Dialog
      size="small"
      title={t('pile', { count: invites.length })}
      footer={<Button variant="primary" label={t('done')} onPress={onClose} />}
      onClose={onClose}
    >
      <Text tone="secondary">{t('pileMessage')}</Text>
      {starts.map((start) => {
        const part = invites.slice(start, start + MAX_SHEETS_PER_FILE);
        const label = t(starts.length > 1 ? 'printPart' : 'print', {
          first: start + 1,
          last: start + part.length,
        });
        return <PrintButton key={start} invites={part} label={label} />;
      })}
    </Dialog>
  );
}
