import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useErrorText } from '../../i18n/error-text';
import { useFormat } from '../../i18n/format';
import { usePlatform } from '../../platform/platform';
import { useSession } from '../../session/session';
import { useOutbox } from '../../sync/hooks';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { Row, Stack } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { makeStyles } from '../../ui/theme';
import { toastError } from '../../ui/toast';
import { Attachment } from './Attachment';
import { useMessagesText } from './text';
import type { ShownMessage } from './use-conversation';

function Delivery({ message: { record, sentAt } }: { message: ShownMessage }): ReactNode {
  const t = useMessagesText();
  const format = useFormat();
  const errorText = useErrorText();
  const outbox = useOutbox();
  const { timeZone } = usePlatform().device;

  if (record?.state === 'pending') return <Chip icon={CloudUpload} label={t('savedOnDevice')} />;
  if (!record?.refusal) {
    return (
      <Text variant="micro" tone="muted" tabular>
        {format.time(sentAt, timeZone)}
      </Text>
    );
  }
  return (
    <Row wrap justify="end">
      <Text variant="caption" tone="danger" align="right">
        {t('notSent', { reason: errorText(record.refusal.problem) })}
      </Text>
      <Button
        variant="link"
        label={t('retry')}
        onPress={() => void outbox.retry(record).catch(toastError)}
      />
      <Button
        variant="link"
        label={t('discard')}
        onPress={() => void outbox.discard(record).catch(toastError)}
      />
    </Row>
  );
}

interface MessageBubbleProps {
  threadId: string;
  message: ShownMessage;
  namesSender: boolean;
}

export function MessageBubble({ threadId, message, namesSender }: MessageBubbleProps): ReactNode {
  const styles = useStyles();
  const isOwn = message.senderId === useSession().user.id;
  return (
    <Stack
      gap="xs"
      align={isOwn ? 'end' : 'start'}
      style={isOwn ? styles.ownSide : styles.otherSide}
    >
      {namesSender && !isOwn && (
        <Text variant="label" tone="secondary">
          {message.senderName}
        </Text>
      )}
      {message.attachmentType ? (
        <Attachment key={message.id} threadId={threadId} message={message} />
      ) : (
        <View style={[styles.bubble, isOwn && styles.ownBubble]}>
          <Text selectable weight="400">
            {message.body}
          </Text>
        </View>
      )}
      <Delivery message={message} />
    </Stack>
  );
}

const useStyles = makeStyles(({ color, space, radius, isPhone }) => ({
  ownSide: { marginLeft: isPhone ? '12%' : '35%' },
  otherSide: { marginRight: isPhone ? '12%' : '35%' },
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderRadius: radius.card,
    borderColor: color.border.default,
    backgroundColor: isPhone ? color.surface.base : color.surface.subtle,
  },
  ownBubble: { borderColor: color.brand.border, backgroundColor: color.brand.soft },
}));
