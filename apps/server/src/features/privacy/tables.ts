import { sql, type RawBuilder } from 'kysely';

type RowsOf = (userId: string) => RawBuilder<boolean>;

/** What archives and anonymising do with a table. One with no policy is in no archive. */
export interface TablePolicy {
  /** Not in the company's archive. Its rows go with their person, and as soon as the company closes. */
  secret?: true;
  /** Sums of other tables, which would add nothing to an archive. */
  derived?: true;
  /** The rows that an admin gets in the company's archive. All of them unless given. */
  companyRows?: RowsOf;
  /** A person's own data. Columns are named, so that a cost added later stays with the office. */
  own?: { rows: RowsOf; columns: string };
  /** `delete` takes the rows with the person's `user_id`; `scrub` has its steps in scrub-person.ts. */
  onAnonymising: 'keep' | 'delete' | 'scrub';
}

/** Left out of archives in any table, so that a new credential is safe before anyone classifies it. */
export const SECRET_COLUMN = /hash|secret|token|password/;

const theirs: RowsOf = (userId) => sql`user_id = ${userId}`;
const inTheirThreads =
  (column: string): RowsOf =>
  (userId) =>
    sql`${sql.ref(column)} IN (SELECT thread_id FROM thread_members WHERE user_id = ${userId})`;
const whereTheyWork =
  (column: string): RowsOf =>
  (userId) => sql`id IN (
  SELECT ${sql.ref(column)} FROM time_entries WHERE user_id = ${userId}
  UNION SELECT ${sql.ref(column)} FROM shifts WHERE user_id = ${userId} AND status <> 'planned')`;

export const readableMessages = inTheirThreads('thread_id');

/** Holds nothing about a person but, at most, their id and figures. */
const BUSINESS: TablePolicy = { onAnonymising: 'keep' };
const CREDENTIAL: TablePolicy = { secret: true, onAnonymising: 'delete' };

const personal = (
  onAnonymising: TablePolicy['onAnonymising'],
  columns: string,
  rows = theirs,
): TablePolicy => ({
  onAnonymising,
  own: { rows, columns },
});

/** Conversations are their members' alone: an admin gets only those that they are in. */
const conversation = (...policy: Required<Parameters<typeof personal>>): TablePolicy => ({
  ...personal(...policy),
  companyRows: policy[2],
});

export const TABLE_POLICIES: Partial<Record<string, TablePolicy>> = {
  absences: personal(
    'scrub',
    'kind from_date to_date weekdays daily_min status note decline_reason',
  ),
  availabilities: personal('delete', 'limits'),
  billed_entries: BUSINESS,
  billing_terms: BUSINESS,
  calendar_feeds: CREDENTIAL,
  clients: BUSINESS,
  companies: BUSINESS,
  events: personal(
    'scrub',
    'at change entry_id',
    (userId) => sql`user_id = ${userId} AND type ~ '^(account|entry|period|person|plan|task)[.]'`,
  ),
  kiosk_pins: CREDENTIAL,
  kiosks: BUSINESS,
  messages: conversation(
    'scrub',
    'id thread_id number sender_id sent_at body attachment_type',
    readableMessages,
  ),
  mission_skills: BUSINESS,
  missions: personal('keep', 'id title', whereTheyWork('mission_id')),
  month_sums: { ...BUSINESS, derived: true },
  notices: personal('delete', 'sent_at content read'),
  one_time_codes: CREDENTIAL,
  pay_corrections: personal('scrub', 'date category minutes reason'),
  pay_periods: BUSINESS,
  pay_sheets: personal('scrub', 'name payroll_number rules first_date last_date'),
  payroll_software: BUSINESS,
  person_skills: personal('delete', 'skill_id expires_on'),
  rates: BUSINESS,
  rule_sets: BUSINESS,
  second_factors: CREDENTIAL,
  segments: BUSINESS,
  sessions: { ...CREDENTIAL, own: { rows: theirs, columns: 'created_at renewed_at user_agent' } },
  shift_offers: BUSINESS,
  shift_templates: BUSINESS,
  shifts: personal(
    'scrub',
    'id site_id mission_id work_date start_at end_at break_min planned_min note status',
    (userId) => sql`user_id = ${userId} AND status <> 'planned'`,
  ),
  site_budgets: BUSINESS,
  sites: personal('keep', 'id name address time_zone', whereTheyWork('site_id')),
  skills: personal(
    'keep',
    'id name',
    (userId) => sql`id IN (SELECT skill_id FROM person_skills WHERE user_id = ${userId})`,
  ),
  statement_charges: { onAnonymising: 'scrub' },
  statement_lines: { onAnonymising: 'scrub' },
  statements: BUSINESS,
  task_ticks: personal('keep', 'task_id shift_id done ticked_at'),
  tasks: personal(
    'keep',
    'id label',
    (userId) => sql`id IN (SELECT task_id FROM task_ticks WHERE user_id = ${userId})`,
  ),
  thread_members: conversation('keep', 'thread_id user_id', inTheirThreads('thread_id')),
  threads: conversation('keep', 'id title', inTheirThreads('id')),
  time_entries: personal(
    'scrub',
    `id kind site_id mission_id shift_id work_date clock_in clock_out breaks break_min worked_min note
    in_position out_position in_distance_m out_distance_m flags status decided_at reject_reason`,
  ),
  users: personal(
    'scrub',
    `id name role email sign_in_name phone language payroll_number contract_min rules labour_terms
    deactivated_at`,
    (userId) => sql`id = ${userId}`,
  ),
  validation_reminders: BUSINESS,
};

export function tablesWhere(fits: (policy: TablePolicy) => unknown): string[] {
  return Object.entries(TABLE_POLICIES).flatMap(([name, policy]) =>
    policy && fits(policy) ? name : [],
  );
}
