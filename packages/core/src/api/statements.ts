import * as v from 'valibot';
import { CHARGE_KINDS } from '../billing/surcharges';
import { OFFICE, PAYROLL } from '../roles';
import { overRange } from './dashboard';
import { ById, DateField, Id, Reason, requiredText, text } from './fields';
import { pageOf, pageQuery } from './paging';
import { defineRoute } from './route';

const MAX_CLIENTS_AT_ONCE = 5000;
/** Xero's own limit on one import. */
export const MAX_XERO_INVOICES = 500;

export const OrderReference = text(100);

const StatementLine = v.object({
  personName: v.string(),
  siteName: v.string(),
  missionTitle: v.nullable(v.string()),
  kind: v.picklist(CHARGE_KINDS),
  percent: v.number(),
  adjustment: v.boolean(),
  minutes: v.number(),
  rate: v.string(),
  amount: v.string(),
});
export type StatementLine = v.InferOutput<typeof StatementLine>;

const owed = {
  clientId: v.string(),
  clientName: v.string(),
  orderReference: v.string(),
  billedMin: v.number(),
  total: v.string(),
};

/** What a statement would hold if it were issued now. */
const Draft = v.object({
  ...owed,
  /** Validated minutes with no bill rate. The statement cannot be issued while there are any. */
  unpricedMin: v.number(),
  hasAdjustments: v.boolean(),
  isEmpty: v.boolean(),
  /** Entries of these dates that are not validated yet, and so will be on a later statement. */
  waitingCount: v.number(),
});
export type Draft = v.InferOutput<typeof Draft>;

const Statement = v.object({
  ...owed,
  id: v.string(),
  number: v.number(),
  from: v.string(),
  to: v.string(),
  companyName: v.string(),
  currency: v.string(),
  issuedAt: v.string(),
  issuedOn: v.string(),
  voidedAt: v.nullable(v.string()),
  voidReason: v.nullable(v.string()),
});
export type Statement = v.InferOutput<typeof Statement>;

const withLines = { lines: v.array(StatementLine) };
const FullStatement = v.object({ ...Statement.entries, ...withLines });
export type FullStatement = v.InferOutput<typeof FullStatement>;

const dates = { from: DateField, to: DateField };

export const Order = v.object({
  clientId: Id,
  /** By default the one in the client's billing terms. */
  orderReference: v.optional(OrderReference),
  /** The total of the preview: if it has changed since, nothing is issued. */
  expectedTotal: v.optional(text(40)),
});
export type Order = v.InferOutput<typeof Order>;

const wholeNumber = (max: number): v.GenericSchema<number | string, number> =>
  v.pipe(
    v.union([v.number(), v.string()]),
    v.transform(Number),
    v.integer(),
    v.minValue(0),
    v.maxValue(max),
  );

export const XeroOptions = v.object({
  firstNumber: wholeNumber(1_000_000_000),
  lastNumber: wholeNumber(1_000_000_000),
  accountCode: requiredText(10),
  taxType: requiredText(100),
  dueDays: wholeNumber(365),
  dateOrder: v.picklist(['dmy', 'mdy']),
});
export type XeroOptions = v.InferOutput<typeof XeroOptions>;

export const StatementChange = v.object({
  type: v.picklist(['statement.issued', 'statement.voided']),
  number: v.number(),
  clientName: v.string(),
  reason: v.optional(v.string()),
});

const drafting = {
  method: 'GET',
  roles: PAYROLL,
  topics: ['statements', 'entries', 'rates', 'clients'],
  query: overRange(v.object(dates)),
} as const;
const reading = { method: 'GET', roles: [...OFFICE, 'client'], topics: ['statements'] } as const;

export const statementRoutes = {
  drafts: defineRoute({
    ...drafting,
    path: '/statement-drafts',
    summary: 'Sum up what each client would be billed for some dates',
    response: pageOf(Draft),
  }),
  skippedDates: defineRoute({
    ...drafting,
    path: '/statement-drafts/skipped-dates',
    summary: 'List the other date ranges whose validated hours no statement covers',
    query: overRange(v.object({ ...dates, clientId: v.optional(Id) })),
    response: pageOf(v.object({ from: v.string(), to: v.string() })),
  }),
  preview: defineRoute({
    ...drafting,
    path: '/clients/:id/statement-draft',
    summary: 'Preview a client’s statement for some dates',
    params: ById,
    response: v.object({ ...Draft.entries, ...withLines }),
  }),
  issue: defineRoute({
    method: 'POST',
    path: '/statements',
    summary: 'Issue a statement to each of these clients that has something to bill: all, or none',
    roles: PAYROLL,
    topics: ['statements'],
    body: overRange(
      v.object({ ...dates, clients: v.pipe(v.array(Order), v.maxLength(MAX_CLIENTS_AT_ONCE)) }),
    ),
    response: pageOf(Statement),
  }),
  list: defineRoute({
    ...reading,
    path: '/statements',
    summary: 'List statements, newest first',
    query: v.object({ ...pageQuery, clientId: v.optional(Id) }),
    response: pageOf(Statement),
  }),
  get: defineRoute({
    ...reading,
    path: '/statements/:id',
    summary: 'Read a statement and its lines',
    params: ById,
    response: FullStatement,
  }),
  void: defineRoute({
    method: 'POST',
    path: '/statements/:id/void',
    summary: 'Void a statement, which keeps its number; its hours can then be billed again',
    roles: PAYROLL,
    topics: ['statements', 'entries'],
    params: ById,
    body: v.object({ reason: Reason }),
    response: Statement,
  }),
  pdf: defineRoute({
    ...reading,
    path: '/statements/:id/statement.pdf',
    summary: 'Download a statement with its daily detail and validators',
    params: ById,
    response: 'file',
  }),
  csv: defineRoute({
    ...reading,
    path: '/statements/:id/statement.csv',
    summary: 'Download a statement’s lines for a spreadsheet',
    params: ById,
    response: 'file',
  }),
  xero: defineRoute({
    ...reading,
    path: '/statements/xero.csv',
    summary: 'Download a run of statements as Xero sales invoices, void ones left out',
    roles: PAYROLL,
    query: XeroOptions,
    response: 'file',
  }),
};
