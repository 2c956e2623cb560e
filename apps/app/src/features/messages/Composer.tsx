import { MAX_ATTACHMENT_MB, MAX_MESSAGE_LENGTH } from '@timesheet/core/api/messages';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Send from 'lucide-react-native/icons/send-horizontal';
import { useState, type ReactNode } from 'react';
import { Platform, type TextInputKeyPressEvent } from 'react-native';
import { usePlatform } from '../../platform/platform';
import { useSession } from '../../session/session';
import { useOutbox } from '../../sync/hooks';
import { IconButton } from '../../ui/Button';
import { Input } from '../../ui/Input';
import { Row, Stack } from '../../ui/Layout';
import { Menu } from '../../ui/Menu';
import { useTheme } from '../../ui/theme';
import { toast, toastError } from '../../ui/toast';
import { messageKind, type MessageContent } from './message-kind';
import { pickPdf, toPhotoMessage } from './pick-attachment';
import { useMessagesText } from './text';

const MAX_LINES = 5;

/** What was typed and not sent stays while its writer looks at other screens. */
const drafts = new Map<string, string>();

export function Composer({ threadId }: { threadId: string }): ReactNode {
  const t = useMessagesText();
  const { isPhone, size, type } = useTheme();
  const { files, newId } = usePlatform();
  const outbox = useOutbox();
  const draftKey = `${useSession().user.id} ${threadId}`;
  const [typed, setTyped] = useState(drafts.get(draftKey) ?? '');

  function keep(text: string): void {
    drafts.set(draftKey, text);
    setTyped(text);
  }

  async function post(content: MessageContent | null): Promise<void> {
    if (content) await outbox.save(messageKind, { id: newId(), payload: { threadId, ...content } });
  }

  function send(): void {
    if (!typed.trim()) return;
    keep('');
    post({ body: typed.trim() }).catch((error: unknown) => {
      keep(typed);
      toastError(error);
    });
  }

  /** With a real keyboard, Enter sends and Shift+Enter starts a line. */
  function onKeyPress(event: TextInputKeyPressEvent): void {
    const { key, shiftKey, isComposing }: Partial<KeyboardEvent> = event.nativeEvent;
    if (Platform.OS !== 'web' || isPhone || key !== 'Enter' || shiftKey || isComposing) return;
    event.preventDefault();
    send();
  }

  async function takePhoto(): Promise<MessageContent | null> {
    if ((await requestCameraPermissionsAsync()).granted)
      return toPhotoMessage(await launchCameraAsync());
    toast(t('cameraRefused'));
    return null;
  }

  const attach = (pick: () => Promise<MessageContent | null>) => (): void =>
    void pick().then(post).catch(toastError);
  const charactersPerLine = isPhone ? 24 : 100;
  const lines = typed
    .split('\n')
    .reduce((sum, line) => sum + 1 + Math.floor(line.length / charactersPerLine), 0);
  const padding = (size.control - type.body.lineHeight) / 2 - 1;
  return (
    <Row align="end">
      <Menu
        iconOnly
        size="control"
        icon={Paperclip}
        label={t('attach')}
        items={[
          isPhone && { label: t('takePhoto'), icon: Camera, onPress: attach(takePhoto) },
          {
            label: t('choosePhoto'),
            icon: ImageIcon,
            onPress: attach(() => launchImageLibraryAsync().then(toPhotoMessage)),
          },
          {
            label: t('choosePdf'),
            hint: t('sizeLimit', { megabytes: MAX_ATTACHMENT_MB }),
            icon: FileText,
            onPress: attach(() => pickPdf(files)),
          },
        ]}
      />
      <Stack grow>
        <Input
          multiline
          compact
          autoFocus={!isPhone}
          label={t('compose')}
          placeholder={t('compose')}
          value={typed}
          maxLength={MAX_MESSAGE_LENGTH}
          onChangeText={keep}
          onKeyPress={onKeyPress}
          style={{
            height: size.control + (Math.min(lines, MAX_LINES) - 1) * type.body.lineHeight,
            lineHeight: type.body.lineHeight,
            paddingVertical: padding,
          }}
        />
      </Stack>
      <IconButton icon={Send} label={t('send')} variant="primary" size="control" onPress={send} />
    </Row>
  );
}
