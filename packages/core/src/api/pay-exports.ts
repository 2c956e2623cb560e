import * as v from 'valibot';
import { isPayCategory, type PayCategory } from '../labour/categories';
import { LANGUAGES } from '../languages';
import { PAYROLL } from '../roles';
import { ById, Id, requiredText, text } from './fields';
import { defineRoute } from './route';

export const PRESET_NAMES = ['silae', 'datev-lodas', 'adp-workforce-now', 'gusto'] as const;
export type PresetName = (typeof PRESET_NAMES)[number];

const PayCode = v.optional(v.pipe(text(30), v.regex(/^[\w%./+ -]*$/, 'bad_pay_code')), '');

const PresetSettings = v.object({
  /** The company's code for each pay category. */
  codes: v.pipe(
    v.record(
      v.pipe(
        v.string(),
        v.check((name) => isPayCategory(name)),
      ),
      PayCode,
    ),
    v.maxEntries(100),
  ),
  /** The numbers by which the payroll software knows the company. */
  identifiers: v.partial(
    v.object({ adviserNumber: text(20), clientNumber: text(20), companyCode: text(20) }),
  ),
});
export type PresetSettings = v.InferOutput<typeof PresetSettings>;
export type Identifier = keyof PresetSettings['identifiers'];

/** What keeps a file from being written. A refusal lists these as `gaps`. */
export type ExportGap =
  | { kind: 'identifier'; identifier: Identifier }
  | { kind: 'code' | 'column'; category: PayCategory }
  | {
      kind: 'payroll_number' | 'shared_number' | 'full_name' | 'negative_hours';
      userId: string;
      name: string;
    };

const CsvOptions = v.object({
  layout: v.optional(v.picklist(['entries', 'detail', 'summary']), 'entries'),
  /** `fr` has the semicolons and decimal commas that French Excel expects. */
  language: v.optional(v.picklist(LANGUAGES), 'en'),
});
export type CsvOptions = v.InferOutput<typeof CsvOptions>;

const download = {
  method: 'GET',
  roles: PAYROLL,
  topics: ['payPeriods'],
  params: ById,
  response: 'file',
} as const;
const ofPreset = {
  path: '/payroll-software/:preset',
  roles: PAYROLL,
  topics: ['payPeriods'],
  params: v.object({ preset: v.picklist(PRESET_NAMES) }),
  response: PresetSettings,
} as const;

export const payExportRoutes = {
  csv: defineRoute({
    ...download,
    path: '/pay-periods/:id/export.csv',
    summary:
      'Download a period’s validated entries, all its lines, or a row a person; a draft until locked',
    query: CsvOptions,
  }),
  workbook: defineRoute({
    ...download,
    path: '/pay-periods/:id/export.xlsx',
    summary: 'Download a period’s summary and adjustments as a workbook; a draft until locked',
  }),
  payrollFile: defineRoute({
    ...download,
    path: '/pay-periods/:id/payroll-file/:preset',
    summary: 'Download a locked period as payroll software imports it, or learn what is missing',
    params: v.object({ id: Id, preset: v.picklist(PRESET_NAMES) }),
  }),
  settings: defineRoute({
    ...ofPreset,
    method: 'GET',
    summary: 'Read the company’s pay codes for payroll software',
  }),
  saveSettings: defineRoute({
    ...ofPreset,
    method: 'PUT',
    summary: 'Set the company’s pay codes for payroll software',
    body: PresetSettings,
  }),
  setPayrollNumber: defineRoute({
    method: 'PUT',
    path: '/users/:id/payroll-number',
    summary: 'Set the number by which payroll software knows a person',
    roles: PAYROLL,
    topics: ['people'],
    params: ById,
    body: v.object({ payrollNumber: requiredText(40) }),
    response: v.object({ payrollNumber: v.string() }),
  }),
};
