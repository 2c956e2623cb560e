import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { useSession } from '../session/session';
import { useSignOut } from '../session/use-sign-out';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Divider, Stack } from '../ui/Layout';
import { Popover, usePopover } from '../ui/Popover';
import { Text } from '../ui/Text';
import { makeStyles } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import { useGo } from './hooks';
import { useMenu } from './menu';
import { PreferenceChoices } from './PreferenceChoices';
import { useNavigationText } from './text';

export function UserMenu(): ReactNode {
  const styles = useStyles();
  const t = useNavigationText();
  const { user } = useSession();
  const go = useGo();
  const signOut = useSignOut();
  const { ref, anchor, open, close } = usePopover();
  const actions = [
    ...useMenu()
      .all.filter(({ group }) => group === 'personal')
      .map(({ name, title, icon }) => ({ title, icon, run: () => go(name) })),
    { title: t('signOut'), icon: LogOut, run: signOut },
  ];

  return (
    <>
      <Touchable
        ref={ref}
        aria-label={`${user.name}, ${t('userMenu')}`}
        aria-expanded={anchor !== null}
        onPress={open}
        style={styles.trigger}
      >
        <Avatar inverse name={user.name} size={30} />
        <Stack gap="none" grow>
          <Text weight="500" numberOfLines={1}>
            {user.name}
          </Text>
          <Text variant="caption" tone="muted">
            {t(user.role)}
          </Text>
        </Stack>
        <Icon icon={ChevronsUpDown} size={14} tone="muted" />
      </Touchable>
      {anchor && (
        <Popover title={t('userMenu')} anchor={anchor} onClose={close}>
          <Stack padding="md">
            <PreferenceChoices />
          </Stack>
          <Divider />
          <Stack gap="none" padding="xs">
            {actions.map(({ title, icon, run }) => (
              <Button
                key={title}
                variant="ghost"
                label={title}
                icon={icon}
                style={styles.action}
                onPress={() => {
                  close();
                  run();
                }}
              />
            ))}
          </Stack>
        </Popover>
      )}
    </>
  );
}

const useStyles = makeStyles(({ space, radius }) => ({
  trigger: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginHorizontal: space.sm,
    padding: space.sm,
    borderRadius: radius.control,
  },
  action: { justifyContent: 'flex-start', gap: space.sm },
}));
