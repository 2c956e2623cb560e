import type { UseQueryResult } from '@tanstack/react-query';
import { dashboardRoutes, type Presence, type RightNow } from '@timesheet/core/api/dashboard';
import type { PlaceFilter } from '@timesheet/core/api/fields';
import { hasRole, PLANNERS } from '@timesheet/core/roles';
import { dateIn } from '@timesheet/core/time/zones';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Phone from 'lucide-react-native/icons/phone';
import UserRoundSearch from 'lucide-react-native/icons/user-round-search';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { ScrollView, type StyleProp, type ViewStyle } from 'react-native';
import { useApiQuery } from '../../api/queries';
import { useOnline } from '../../api/use-api';
import { useFormat } from '../../i18n/format';
import { useGo } from '../../navigation/hooks';
import { useSession } from '../../session/session';
import { useToday } from '../../session/use-today';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Chip, Dot } from '../../ui/Chip';
import { EmptyState } from '../../ui/EmptyState';
import { Icon } from '../../ui/Icon';
import { Row, Stack } from '../../ui/Layout';
import { Menu } from '../../ui/Menu';
import { QueryState } from '../../ui/QueryState';
import { Text } from '../../ui/Text';
import { makeStyles, useTheme } from '../../ui/theme';
import { Touchable, type TouchableProps } from '../../ui/Touchable';
import { CandidatesDialog } from '../schedule/CandidatesDialog';
import { useDashboardText } from './text';

/** A shift starts without anything being written, so this read also follows the clock. */
export function useRightNow(place: PlaceFilter): UseQueryResult<RightNow> {
  return useApiQuery(dashboardRoutes.rightNow, { query: place }, { refetchInterval: 60_000 });
}

function PersonLine({
  person,
  zone,
  ...touchable
}: TouchableProps & { person: Presence; zone: string }): ReactNode {
  const t = useDashboardText();
  const format = useFormat();
  const styles = useStyles();
  const { color } = useTheme();
  const isIn = person.state === 'in';
  const isToday = dateIn(person.since, zone) === useToday();
  const time = isToday ? format.time(person.since, zone) : format.dateTime(person.since, zone);
  const when = (
    <Text variant="caption" tone="muted" tabular>
      {t(person.state, { time })}
    </Text>
  );
  return (
    <Touchable flush {...touchable} style={styles.person}>
      <Dot
        shape={isIn ? 'round' : 'ring'}
        color={isIn ? color.success.solid : color.warning.text}
      />
      {isIn ? (
        <>
          <Text grow tone="secondary">
            {person.userName}
          </Text>
          {when}
        </>
      ) : (
        <Stack grow gap="xxs" style={styles.unpunched}>
          <Text tone="secondary">{person.userName}</Text>
          <Row wrap>
            <Chip tone="warning" label={t('noPunch')} />
            {when}
          </Row>
        </Stack>
      )}
      {'aria-expanded' in touchable && <Icon icon={ChevronDown} size={14} tone="muted" />}
    </Touchable>
  );
}

function SiteGroup({
  site,
  onReplace,
}: {
  site: RightNow['sites'][number];
  onReplace: (shiftId: string) => void;
}): ReactNode {
  const t = useDashboardText();
  const styles = useStyles();
  const go = useGo();
  const { user } = useSession();
  const mayPlan = hasRole(user, PLANNERS);
  return (
    <Stack gap="none" style={styles.site}>
      <Row align="baseline" style={styles.siteName}>
        <Text grow weight="600" numberOfLines={2}>
          {site.name}
          {'  '}
          <Text variant="caption" tone="muted">
            {user.role !== 'client' && site.clientName}
          </Text>
        </Text>
        <Text variant="caption" tone="muted" tabular>
          {t('inOf', { in: site.clockedIn, of: site.clockedIn + site.awaited })}
        </Text>
      </Row>
      {site.people.map((person) =>
        person.state === 'in' ? (
          <PersonLine
            key={person.id}
            person={person}
            zone={site.timeZone}
            onPress={() => go('attendance', { status: 'open', entry: person.id })}
          />
        ) : user.role === 'client' ? (
          <PersonLine
            key={person.id}
            person={person}
            zone={site.timeZone}
            onPress={() => go('week', { search: person.userName })}
          />
        ) : (
          <Menu
            key={person.id}
            label={person.userName}
            renderTrigger={(trigger) => (
              <PersonLine person={person} zone={site.timeZone} {...trigger} />
            )}
            items={[
              {
                label: t('contact'),
                hint: t('mayBeOffline'),
                icon: Phone,
                onPress: () => go('directory', { person: person.userId }),
              },
              {
                label: t('message'),
                icon: MessageSquare,
                onPress: () => go('messages', { thread: person.userId }),
              },
              mayPlan &&
                person.state === 'awaited' && {
                  label: t('replace'),
                  icon: UserRoundSearch,
                  onPress: () => onReplace(person.id),
                },
            ]}
          />
        ),
      )}
    </Stack>
  );
}

export function RightNowCard({
  query,
  filter,
  style,
}: {
  query: UseQueryResult<RightNow>;
  /** The filter of `query`, which the link to the remaining entries keeps. */
  filter?: PlaceFilter;
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  const t = useDashboardText();
  const styles = useStyles();
  const { color } = useTheme();
  const go = useGo();
  const isLive = useOnline() && !query.isError;
  const [replacedShift, setReplacedShift] = useState<string>();
  const status = (
    <Row gap="xs">
      <Dot color={color[isLive ? 'success' : 'neutral'].solid} />
      <Text variant="label" tone={isLive ? 'success' : 'neutral'}>
        {t(isLive ? 'live' : 'notLive')}
      </Text>
    </Row>
  );

  function list({ sites, clockedIn, awaited, missed }: RightNow): ReactNode {
    if (sites.length === 0)
      return <EmptyState title={t('nobodyIn')} message={t('nobodyInMessage')} />;
    const unlisted = clockedIn + awaited + missed - sites.flatMap((site) => site.people).length;
    return (
      <ScrollView nestedScrollEnabled>
        {sites.map((site) => (
          <SiteGroup key={site.id} site={site} onReplace={setReplacedShift} />
        ))}
        {unlisted > 0 && (
          <Button
            variant="link"
            label={t('unlisted', { count: unlisted })}
            onPress={() => go('attendance', { ...filter, status: 'open' })}
          />
        )}
      </ScrollView>
    );
  }
  return (
    <>
      <Card flush title={t('rightNow')} action={status} style={[styles.card, style]}>
        <QueryState query={query}>{list}</QueryState>
      </Card>
      {replacedShift !== undefined && (
        <CandidatesDialog shiftId={replacedShift} onClose={() => setReplacedShift(undefined)} />
      )}
    </>
  );
}

const useStyles = makeStyles(({ color, space, size, isPhone }) => ({
  card: { maxHeight: 560 },
  site: {
    marginTop: -1,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderColor: color.border.subtle,
  },
  siteName: { paddingHorizontal: space.lg, paddingVertical: space.xxs },
  person: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: isPhone ? size.control : 24,
    paddingHorizontal: space.lg,
    paddingVertical: isPhone ? space.xs : 1,
  },
  unpunched: { paddingVertical: space.xs },
}));
