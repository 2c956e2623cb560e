// What each payroll program asks for. docs/payroll.md cites the sources of the layouts.
import type { Identifier, PresetName, PresetSettings } from '../api/pay-exports';
import type { PayCategory } from '../labour/categories';

/** As a pay code: these hours are left out of the file on purpose. */
export const LEFT_OUT = '-';

export interface Preset {
  label: string;
  identifiers: Partial<Record<Identifier, RegExp>>;
  payrollNumber: RegExp;
  /** Null when it has no pay codes, only its columns. */
  payCode: RegExp | null;
  /** Categories that have a column of their own, and so need no code. */
  columns: PayCategory[];
  usualCodes: PresetSettings['codes'];
  needsFullName?: true;
  refusesNegativeHours?: true;
}

export const PRESETS: Record<PresetName, Preset> = {
  silae: {
    label: 'Silae',
    identifiers: {},
    payrollNumber: /^\w[\w.-]*$/,
    payCode: /^\w/,
    columns: [],
    usualCodes: { regular: 'HS-HN', ot125: 'HS-HS25', ot150: 'HS-HS50' },
  },
  'datev-lodas': {
    label: 'DATEV LODAS',
    identifiers: { adviserNumber: /^\d{4,7}$/, clientNumber: /^\d{1,5}$/ },
    payrollNumber: /^\d{1,5}$/,
    payCode: /^\d{1,4}$/,
    columns: [],
    usualCodes: {},
  },
  'adp-workforce-now': {
    label: 'ADP Workforce Now',
    identifiers: { companyCode: /^[A-Za-z\d]{2,3}$/ },
    payrollNumber: /^\d{1,6}$/,
    payCode: /^\w/,
    columns: ['regular', 'ot150'],
    usualCodes: {},
  },
  gusto: {
    label: 'Gusto',
    identifiers: {},
    // Gusto matches on names, so its id may be left out.
    payrollNumber: /^(\w[\w.-]*)?$/,
    payCode: null,
    columns: ['regular', 'ot150', 'ot200', 'mealPremium'],
    usualCodes: {},
    needsFullName: true,
    refusesNegativeHours: true,
  },
};
