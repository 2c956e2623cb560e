import MessageSquare from 'lucide-react-native/icons/message-square';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { useGo } from '../../navigation/hooks';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Layout';
import { toast } from '../../ui/toast';
import { useMessagesText } from './text';

interface ContactActionsProps {
  id: string;
  name: string;
  phone?: string | null;
  /** Buttons with words, rather than icons alone. */
  worded?: boolean;
}

export function CallButton({ name, phone, worded }: ContactActionsProps): ReactNode {
  const t = useMessagesText();
  if (!phone) return null;
  // A tablet cannot dial, but can show the number.
  const call = (): void =>
    void Linking.openURL(`tel:${phone.replace(/\(0\)|[^\d+]/g, '')}`).catch(() => toast(phone));
  return (
    <Button
      icon={Phone}
      label={worded ? t('call') : t('callPerson', { name })}
      iconOnly={!worded}
      grow={worded}
      onPress={call}
    />
  );
}

export function ContactActions(contact: ContactActionsProps): ReactNode {
  const t = useMessagesText();
  const go = useGo();
  const { id, name, worded } = contact;
  return (
    <Row grow={worded}>
      <Button
        icon={MessageSquare}
        label={worded ? t('message') : t('messagePerson', { name })}
        iconOnly={!worded}
        grow={worded}
        onPress={() => go('messages', { thread: id })}
      />
      <CallButton {...contact} />
    </Row>
  );
}
