import { paidMinutes, type PayCategory } from '@timesheet/core/labour/categories';
import { categoryLabel } from '@timesheet/core/labour/words';
import type { Language } from '@timesheet/core/languages';
import type { Money } from '@timesheet/core/money/amounts';
import { totalCost, type PayFigures } from '@timesheet/core/payroll/pay-sheet';
import { WORDS } from './words';

export type FigureColumn =
  | { title: string; minutes: (figures: PayFigures) => number }
  | { title: string; amount: (figures: PayFigures) => Money };

/** The figures of a summary, in the CSV and in the workbook. */
export function figureColumns(
  categories: PayCategory[],
  language: Language,
  currency: string,
): FigureColumn[] {
  const words = WORDS[language];
  return [
    { title: `${words.worked} (h)`, minutes: ({ workedMin }) => workedMin },
    ...categories.map((category) => ({
      title: `${categoryLabel(category, language)} (h)`,
      minutes: ({ minutes }: PayFigures) => minutes[category] ?? 0,
    })),
    { title: `${words.paid} (h)`, minutes: ({ minutes }) => paidMinutes(minutes) },
    { title: `${words.cost} (${currency})`, amount: ({ cost }) => cost },
    { title: `${words.leaveCost} (${currency})`, amount: ({ leaveCost }) => leaveCost },
    { title: `${words.premiumCost} (${currency})`, amount: ({ premiumCost }) => premiumCost },
    {
      title: `${words.totalCost} (${currency})`,
      amount: (figures) => totalCost(figures, currency),
    },
  ];
}
