import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import type { BoardBodyProps } from './props';
import { useBoardText } from './text';

export function NoShifts({ model: { view }, actions }: BoardBodyProps): ReactNode {
  const t = useBoardText();
  if (view.filterCount === 0) {
    const copy = actions && (
      <Button label={t('copyWeek')} onPress={() => actions.open({ kind: 'copyWeek' })} />
    );
    return (
      <EmptyState
        icon={CalendarDays}
        title={t('nothing')}
        message={actions ? undefined : t('nothingYet')}
        action={copy}
      />
    );
  }
  const clear = (): void => view.change({ siteId: undefined, search: undefined, only: undefined });
  return (
    <EmptyState
      icon={CalendarDays}
      title={t('noMatch')}
      action={<Button label={t('clearFilters')} onPress={clear} />}
    />
  );
}
