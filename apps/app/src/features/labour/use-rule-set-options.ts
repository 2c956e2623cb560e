import { RULE_SET_NAMES, type RuleSetName } from '@timesheet/core/labour/rule-set-names';
import { RULE_SET_LABELS } from '@timesheet/core/labour/words';
import { useLanguage } from '../../i18n/language';
import type { Option } from '../../ui/OptionList';

export function useRuleSetOptions(): Option<RuleSetName>[] {
  const language = useLanguage();
  return RULE_SET_NAMES.map((value) => ({ value, label: RULE_SET_LABELS[value][language] }));
}
