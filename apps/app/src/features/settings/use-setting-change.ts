import { RULE_SET_NAMES } from '@timesheet/core/labour/rule-set-names';
import { RULE_SET_LABELS } from '@timesheet/core/labour/words';
import { useFormat } from '../../i18n/format';
import { useLanguage } from '../../i18n/language';
import type { SettingChange } from '@timesheet/core/api/account-events';
import { useSettingsText } from './text';

/** Words a line of the audit trail: "First day of the week → Sunday". */
export function useSettingChange(): (change: SettingChange) => string {
  const t = useSettingsText();
  const language = useLanguage();
  const format = useFormat();

  function wordValue({ setting, value }: SettingChange): string {
    if (typeof value === 'number') return format.weekday(value);
    if (typeof value === 'boolean') return t(value ? 'on' : 'off');
    if (setting === 'mode') return t(value === 'agency' ? 'on' : 'off');
    const rules = setting === 'rules' && RULE_SET_NAMES.find((name) => name === value);
    return rules ? RULE_SET_LABELS[rules][language] : value;
  }
  return (change) => `${t(change.setting)} → ${wordValue(change)}`;
}
