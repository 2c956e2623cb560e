import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactNode } from 'react';
import { useGo } from '../../navigation/hooks';
import { Button } from '../../ui/Button';
import { useTheme } from '../../ui/theme';
import { useWeekSheetText } from './text';

export function WeekSheetButton({ siteId }: { siteId?: string }): ReactNode {
  const go = useGo();
  return (
    <Button
      iconOnly={useTheme().isPhone}
      icon={CalendarCheck}
      label={useWeekSheetText()('title')}
      onPress={() => go('weekSheet', { siteId })}
    />
  );
}
