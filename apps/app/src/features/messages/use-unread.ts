import { useNavigation } from '@react-navigation/native';
import { messageRoutes } from '@timesheet/core/api/messages';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useApiQuery } from '../../api/queries';
import { defineText } from '../../i18n/define-text';
import { useGo, type Params } from '../../navigation/hooks';
import { toast } from '../../ui/toast';

const useAlertText = defineText('messageAlert', {
  en: { alert: '{{name}}: {{body}}', open: 'Open' },
  fr: { alert: '{{name}} : {{body}}', open: 'Ouvrir' },
});

export function useUnreadCount(): number {
  return useApiQuery(messageRoutes.unread).data?.count ?? 0;
}

/** Announces a message that arrives while the app is open, unless its thread is on screen. */
export function useMessageAlerts(): void {
  const t = useAlertText();
  const go = useGo();
  const navigation = useNavigation();
  const { data } = useApiQuery(messageRoutes.unread);
  const count = data?.count;
  const lastCount = useRef(count);

  const alert = useEffectEvent(() => {
    const shown: Params<'thread'> | undefined = navigation.getState()?.routes.at(-1)?.params;
    if (!data?.latest || shown?.thread === data.latest.id) return;
    const { id, title, lastBody } = data.latest;
    toast(t('alert', { name: title, body: lastBody ?? '' }), {
      label: t('open'),
      onPress: () => go('messages', { thread: id }),
    });
  });
  useEffect(() => {
    if ((count ?? 0) > (lastCount.current ?? Infinity)) alert();
    lastCount.current = count;
  }, [count]);
}
