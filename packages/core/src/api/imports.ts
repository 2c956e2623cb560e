import * as v from 'valibot';
import { IMPORT_KINDS, IMPORTERS, isField, MAX_IMPORT_BYTES, type Field } from '../imports/fields';
import { DATE_ORDERS } from '../imports/read-date';
import { LANGUAGES } from '../languages';
import { isProblem, type Problem } from '../problems/catalogue';
import { OFFICE, PLANNERS } from '../roles';
import { DateField, Id, QueryFlag, text } from './fields';
import { Bytes, defineRoute } from './route';

const QUESTION_KINDS = [
  'sheet',
  'dateOrder',
  'decimalMark',
  'week',
  'code',
  'role',
  'active',
  'namesake',
  'person',
  'site',
  'client',
  'segment',
  'mission',
] as const;

/** Answers that are not a record's id. `create` is followed by the name to give. */
export const ANSWERS = { skip: 'skip', none: 'none', new: 'new', create: 'create:' } as const;

/** The answer of this id is the column's field, or `none`. */
export const columnQuestionId = (index: number): string => `column:${index}`;

const Question = v.object({
  /** Its key in `answers`. */
  id: v.string(),
  kind: v.picklist(QUESTION_KINDS),
  /** The text that raised it, and where that first stands. */
  text: v.string(),
  row: v.number(),
  column: v.string(),
  /** What the text could mean. */
  options: v.array(
    v.object({ value: v.string(), label: v.string(), detail: v.optional(v.string()) }),
  ),
  /** A likely answer, which is not used until it is given. */
  suggestion: v.optional(v.string()),
  answer: v.optional(v.string()),
});
export type Question = v.InferOutput<typeof Question>;

const FieldName = v.custom<Field>(isField);
const Cells = v.record(v.string(), v.optional(v.string()));

const RowError = v.object({
  /** As the spreadsheet numbers it, from 1. */
  row: v.number(),
  /** The heading in the file. */
  column: v.string(),
  text: v.string(),
  problem: v.custom<Problem>(isProblem),
  values: v.optional(v.record(v.string(), v.union([v.string(), v.number()]))),
});
export type RowError = v.InferOutput<typeof RowError>;

const PreviewRow = v.object({
  row: v.number(),
  action: v.picklist(['updated', 'created', 'unchanged']),
  /** By field, as an export would write them. A shift also has `plannedMin`. */
  cells: Cells,
  /** The present value of each cell that changes. */
  was: Cells,
});
export type PreviewRow = v.InferOutput<typeof PreviewRow>;

const Counts = v.object({ created: v.number(), updated: v.number(), unchanged: v.number() });
export type Counts = v.InferOutput<typeof Counts>;

const Review = v.object({
  ...Counts.entries,
  saved: v.boolean(),
  columns: v.array(
    v.object({
      index: v.number(),
      heading: v.string(),
      samples: v.array(v.string()),
      field: v.nullable(FieldName),
      /** A day of a people-by-days grid. */
      isDay: v.boolean(),
    }),
  ),
  missingFields: v.array(FieldName),
  /** Totals, notes and repeated headings among the rows. */
  skippedRows: v.array(v.number()),
  // These three hold the first few hundred.
  questions: v.array(Question),
  errors: v.array(RowError),
  preview: v.array(PreviewRow),
  openQuestionCount: v.number(),
  errorCount: v.number(),
  /** The work dates of imported shifts. */
  dates: v.optional(v.object({ from: v.string(), to: v.string() })),
});
export type Review = v.InferOutput<typeof Review>;

const ReviewRequest = v.object({
  kind: v.picklist(IMPORT_KINDS),
  source: v.union([v.object({ base64: v.string() }), v.object({ pasted: v.string() })]),
  answers: v.optional(v.record(v.string(), text(300)), {}),
  language: v.optional(v.picklist(LANGUAGES)),
  /** Saves, provided that there is no error and no open question. */
  confirm: v.optional(v.boolean(), false),
});
export type ReviewRequest = v.InferOutput<typeof ReviewRequest>;

const UploadQuery = v.object({
  preview: v.optional(QueryFlag),
  sheet: v.optional(text(300)),
  dateOrder: v.optional(v.picklist(DATE_ORDERS)),
  decimalMark: v.optional(v.picklist(['point', 'comma'])),
});
const ShiftUploadQuery = v.object({ ...UploadQuery.entries, siteId: v.optional(Id) });
export type UploadQuery = v.InferOutput<typeof ShiftUploadQuery>;

// Twice the limit, so that a file just over it is told what the limit is.
const maxBodyBytes = 2 * MAX_IMPORT_BYTES;
const upload = {
  method: 'POST',
  query: UploadQuery,
  body: Bytes,
  response: Counts,
  maxBodyBytes,
} as const;

const FileQuery = v.object({ language: v.optional(v.picklist(LANGUAGES)) });
const download = {
  method: 'GET',
  roles: OFFICE,
  topics: [],
  query: FileQuery,
  response: 'file',
} as const;

export const importRoutes = {
  review: defineRoute({
    method: 'POST',
    path: '/imports',
    summary:
      'Read a spreadsheet step by step: its columns, questions, errors and preview, then save',
    roles: PLANNERS,
    topics: ['people', 'sites', 'clients', 'rates', 'shifts'],
    body: ReviewRequest,
    response: Review,
    maxBodyBytes,
  }),
  people: defineRoute({
    ...upload,
    path: '/imports/people',
    summary: 'Create and update people from a spreadsheet, all rows or none, inviting nobody',
    roles: IMPORTERS.people,
    topics: ['people', 'rates'],
  }),
  sites: defineRoute({
    ...upload,
    path: '/imports/sites',
    summary: 'Create and update sites from a spreadsheet, all rows or none',
    roles: IMPORTERS.sites,
    topics: ['sites'],
  }),
  clients: defineRoute({
    ...upload,
    path: '/imports/clients',
    summary: 'Create and update clients from a spreadsheet, all rows or none',
    roles: IMPORTERS.clients,
    topics: ['clients', 'rates'],
  }),
  shifts: defineRoute({
    ...upload,
    path: '/imports/shifts',
    summary: 'Draft shifts from a list or a grid; siteId serves the rows that name no site',
    roles: IMPORTERS.shifts,
    topics: ['shifts'],
    query: ShiftUploadQuery,
  }),
  template: defineRoute({
    ...download,
    path: '/imports/template.csv',
    summary: 'Download a file to fill in',
    roles: PLANNERS,
    query: v.object({ ...FileQuery.entries, kind: v.picklist(IMPORT_KINDS) }),
  }),
};

export const exportRoutes = {
  people: defineRoute({
    ...download,
    path: '/exports/people.csv',
    summary: 'Export people in a form that imports again',
  }),
  sites: defineRoute({
    ...download,
    path: '/exports/sites.csv',
    summary: 'Export sites in a form that imports again',
  }),
  clients: defineRoute({
    ...download,
    path: '/exports/clients.csv',
    summary: 'Export clients in a form that imports again',
  }),
  shifts: defineRoute({
    ...download,
    path: '/exports/shifts.csv',
    summary: 'Export the plan, drafts included, in a form that imports again',
    roles: PLANNERS,
    query: v.object({
      ...FileQuery.entries,
      from: DateField,
      to: DateField,
      siteId: v.optional(Id),
    }),
  }),
};
