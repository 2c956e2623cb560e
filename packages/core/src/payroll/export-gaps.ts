import type { ExportGap, Identifier, PresetSettings } from '../api/pay-exports';
import { categoriesIn, inPayOrder, isPaidAbsence, type PayCategory } from '../labour/categories';
import type { RuleSet } from '../labour/rule-set';
import type { RuleSetName } from '../labour/rule-set-names';
import { groupBy } from '../lists';
import { premiumPercent } from './pay-lines';
import type { PaySummary } from './pay-sheet';
import { LEFT_OUT, type Preset } from './presets';

function identifierGaps(preset: Preset, { identifiers }: PresetSettings): ExportGap[] {
  const needed = Object.entries(preset.identifiers) as [Identifier, RegExp][];
  return needed
    .filter(([identifier, pattern]) => !pattern.test(identifiers[identifier] ?? ''))
    .map(([identifier]) => ({ kind: 'identifier', identifier }));
}

/** Hours that earn money need a code; the others are written only if they have one. */
function codeGaps(
  { columns, payCode }: Preset,
  { codes }: PresetSettings,
  people: readonly PaySummary[],
  sets: Record<RuleSetName, RuleSet>,
): ExportGap[] {
  const hasPremium = (category: PayCategory): boolean =>
    people.some(
      ({ figures, rules }) =>
        figures.minutes[category] && premiumPercent(category, sets[rules]) > 0,
    );

  const used = inPayOrder(people.flatMap(({ figures }) => categoriesIn(figures.minutes)));
  return used.flatMap((category): ExportGap[] => {
    const code = codes[category];
    if (columns.includes(category) || code === LEFT_OUT) return [];
    if (!payCode) return hasPremium(category) ? [{ kind: 'column', category }] : [];
    const earns = category === 'regular' || isPaidAbsence(category) || hasPremium(category);
    return (code ? !payCode.test(code) : earns) ? [{ kind: 'code', category }] : [];
  });
}

function personGaps(preset: Preset, people: readonly PaySummary[]): ExportGap[] {
  const byNumber = groupBy(people, ({ payrollNumber }) => payrollNumber);
  return people.flatMap(({ userId, name, payrollNumber, figures }) => {
    const faults = [
      !preset.payrollNumber.test(payrollNumber ?? '') && 'payroll_number',
      !!payrollNumber && byNumber.get(payrollNumber)?.length !== 1 && 'shared_number',
      preset.needsFullName && !name.includes(' ') && 'full_name',
      preset.refusesNegativeHours &&
        preset.columns.some((category) => (figures.minutes[category] ?? 0) < 0) &&
        'negative_hours',
    ] as const;
    return faults.flatMap((kind) => (kind ? { kind, userId, name } : []));
  });
}

/** Everything that would make payroll software refuse the file, or silently drop pay from it. */
export function exportGaps(
  preset: Preset,
  settings: PresetSettings,
  people: readonly PaySummary[],
  sets: Record<RuleSetName, RuleSet>,
): ExportGap[] {
  return [
    ...identifierGaps(preset, settings),
    ...codeGaps(preset, settings, people, sets),
    ...personGaps(preset, people),
  ];
}
