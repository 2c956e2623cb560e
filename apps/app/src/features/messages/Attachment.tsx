import { messageRoutes } from '@timesheet/core/api/messages';
import { fromByteArray } from 'base64-js';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import { useMemo, type ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import { useApiQuery } from '../../api/queries';
import { useDownload } from '../../api/use-download';
import { useErrorText } from '../../i18n/error-text';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { makeStyles } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useMessagesText } from './text';
import type { ShownMessage } from './use-conversation';

export function Attachment({
  threadId,
  message,
}: {
  threadId: string;
  message: ShownMessage;
}): ReactNode {
  const t = useMessagesText();
  const styles = useStyles();
  const errorText = useErrorText();
  const { download, error } = useDownload();
  const { id, body, attachmentType, record } = message;
  const input = { params: { id: threadId, messageId: id } };
  const isPhoto = attachmentType !== 'application/pdf';

  const { data } = useApiQuery(messageRoutes.attachment, input, {
    enabled: isPhoto && !record,
    persist: false,
    staleTime: Infinity,
  });
  const fetched = useMemo(() => data && fromByteArray(data.bytes), [data]);
  const base64 = isPhoto && (fetched ?? record?.payload.attachment?.base64);

  return (
    <>
      <Touchable
        aria-label={t('saveFile', { name: body })}
        disabled={record && record.state !== 'sent'}
        onPress={() => download(messageRoutes.attachment, input)}
        style={[styles.file, isPhoto && styles.photo]}
      >
        <Icon icon={isPhoto ? ImageIcon : FileText} />
        <Text weight="500">{body}</Text>
        {base64 ? (
          <Image
            source={{ uri: `data:${attachmentType};base64,${base64}` }}
            style={StyleSheet.absoluteFill}
          />
        ) : null}
      </Touchable>
      {error && <Text tone="danger">{errorText(error)}</Text>}
    </>
  );
}

const useStyles = makeStyles(({ color, space, radius }) => ({
  file: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    maxWidth: '100%',
    padding: space.md,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radius.card,
    borderColor: color.border.default,
    backgroundColor: color.surface.base,
  },
  // A fixed size, so that the list does not jump when a photo arrives.
  photo: { width: 260, height: 195 },
}));
