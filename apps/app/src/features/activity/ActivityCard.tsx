import { activityRoutes, type Activity } from '@timesheet/core/api/activity';
import type { PlaceFilter } from '@timesheet/core/api/fields';
import { groupBy, unique } from '@timesheet/core/lists';
import { dateIn } from '@timesheet/core/time/zones';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useApiPages } from '../../api/queries';
import { useFormat } from '../../i18n/format';
import { useGo } from '../../navigation/hooks';
import { useSession } from '../../session/session';
import { useToday } from '../../session/use-today';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Stack } from '../../ui/Layout';
import { QueryState } from '../../ui/QueryState';
import { Text } from '../../ui/Text';
import { makeStyles } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { EventMark, Sentence, useOpenEvent } from './EventParts';
import { useActivityText } from './text';
import { useDescribe } from './use-describe';

const MAX_LINES = 5;

/** The events of one bulk validation or publication share a line. */
function actionOf({ id, at, actorId, change: { type } }: Activity): string {
  return type === 'entry.validated' || type === 'plan.changed'
    ? `${type} ${actorId} ${at}`
    : String(id);
}

export function ActivityCard({ place }: { place: PlaceFilter }): ReactNode {
  const t = useActivityText();
  const styles = useStyles();
  const format = useFormat();
  const describe = useDescribe();
  const open = useOpenEvent();
  const go = useGo();
  const today = useToday();
  const { timeZone } = useSession().company;
  const events = useApiPages(activityRoutes.list, { query: place });
  const viewAll = (): void => go('activity', place);

  function line(event: Activity, run: Activity[]): ReactNode {
    const { who, deed, details } = describe(event);
    const isPlan = event.change.type === 'plan.changed';
    const count = isPlan ? unique(run.map(({ userId }) => userId)).length : run.length;
    const goesOn = events.hasNextPage && run.at(-1) === events.data?.at(-1);
    const many =
      count > 1 &&
      t(isPlan ? 'plannedMany' : 'validatedMany', { figure: `${count}${goesOn ? '+' : ''}` });
    const sites = unique(run.flatMap(({ siteName }) => siteName ?? []));
    const date = dateIn(event.at, timeZone);
    return (
      <Touchable key={event.id} onPress={many ? viewAll : () => open(event)} style={styles.line}>
        <EventMark change={event.change} />
        <Stack gap="none" grow>
          <Sentence who={who} deed={many || deed} />
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {(many ? sites : [...details, ...sites]).join(' · ')}
          </Text>
        </Stack>
        <Text variant="caption" tone="muted" tabular>
          {date === today ? format.time(event.at) : format.date(date, 'short')}
        </Text>
      </Touchable>
    );
  }

  return (
    <Card
      title={t('title')}
      action={<Button variant="link" label={t('viewAll')} onPress={viewAll} />}
      style={styles.card}
    >
      <QueryState
        query={events}
        empty={<EmptyState title={t('empty')} message={t('emptyMessage')} />}
      >
        {(items) => (
          <View>
            {[...groupBy(items, actionOf).values()]
              .slice(0, MAX_LINES)
              .map((run) => run[0] && line(run[0], run))}
          </View>
        )}
      </QueryState>
    </Card>
  );
}

const useStyles = makeStyles(({ space, radius }) => ({
  card: { flexGrow: 1 },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginHorizontal: -space.sm,
    padding: space.sm,
    borderRadius: radius.control,
  },
}));
