import { RULE_SET_NAMES } from '@timesheet/core/labour/rule-set-names';
import { RULE_SET_LABELS } from '@timesheet/core/labour/words';
import { addDays } from '@timesheet/core/time/dates';
import { useFormat } from '../../i18n/format';
import { useLanguage } from '../../i18n/language';
import type { SettingChange } from '@timesheet/core/api/account-events';
import { useSettingsText } from './text';

const A_SUNDAY = '2023-01-01';

/** Monday is 1. */
export function useWeekdayName(): (weekday: number) => string {
  const format = useFormat();
  return (weekday) => format.date(addDays(A_SUNDAY, weekday), 'weekdayLong');
}

/** Words a line of the audit trail: "First day of the week → Sunday". */
export function useSettingChange(): (change: SettingChange) => string {
  const t = useSettingsText();
  const language = useLanguage();
  const weekdayName = useWeekdayName();

  function wordValue({ setting, value }: SettingChange): string {
    if (typeof value === 'number') return weekdayName(value);
    if (typeof value === 'boolean') return t(value ? 'on' : 'off');
    if (setting === 'mode') return t(value === 'agency' ? 'on' : 'off');
    const rules = setting === 'rules' && RULE_SET_NAMES.find((name) => name === value);
    return rules ? RULE_SET_LABELS[rules][language] : value;
  }
  return (change) => `${t(change.setting)} → ${wordValue(change)}`;
}
