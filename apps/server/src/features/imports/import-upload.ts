import { ApiError } from '@timesheet/core/api/error';
import type { Counts, Question, Review, UploadQuery } from '@timesheet/core/api/imports';
import { FIELD_TITLES, type ImportKind } from '@timesheet/core/imports/fields';
import { describeProblem } from '@timesheet/core/problems/catalogue';
import type { Context } from '../../http/context';
import { readFile } from './read-file';
import { reviewImport } from './review-import';

/** A script cannot be asked, so it is told what to send or to change. */
function explain({ kind, text, options }: Question): string {
  const readings = options.map(({ label }) => label).join(' or ');
  const values = options.map(({ value }) => value);
  if (kind === 'sheet') return `Several sheets could be meant (${text}). Name one with ?sheet=.`;
  if (kind === 'dateOrder')
    return `Does the day or the month come first? “${text}” is ${readings}. Add ?dateOrder=day or ?dateOrder=month.`;
  if (kind === 'decimalMark')
    return `“${text}” is ${readings}. Add ?decimalMark=point or ?decimalMark=comma.`;
  if (kind === 'week') return `“${text}” has no date. Head the columns with dates.`;
  if (kind === 'code') return `“${text}” is not clear as times. Write them like 09:00-17:00.`;
  if (kind === 'role' || kind === 'active') return `“${text}” is none of: ${values.join(', ')}.`;
  if (kind === 'site' && !text) return 'No site is named. Add a Site column, or ?siteId=.';
  if (!text) return 'Nobody is named. Write a name, or “Open shift”.';
  if (options.length > 1)
    return `“${text}” fits several records. Give something that tells them apart.`;
  return `No ${kind} is known as “${text}”.`;
}

function faultsOf({
  missingFields,
  errors,
  questions,
}: Review): { row: number; column: string; message: string }[] {
  const missing = missingFields.map((field) => {
    const title = FIELD_TITLES[field].en;
    return {
      row: 1,
      column: title,
      message: describeProblem('import_missing_column', 'en', { title }),
    };
  });
  return [
    ...missing,
    ...errors.map(({ row, column, text, problem, values }) => ({
      row,
      column,
      value: text,
      message: describeProblem(problem, 'en', values),
    })),
    ...questions
      .filter(({ answer }) => !answer)
      .map((question) => ({
        row: question.row,
        column: question.column,
        message: explain(question),
      })),
  ].sort((a, b) => a.row - b.row);
}

/** An import in one request, for scripts: the query answers what the screen would ask. */
export async function importUpload(
  ctx: Context,
  kind: ImportKind,
  { body, query: { preview, siteId = '', ...options } }: { body: Uint8Array; query: UploadQuery },
): Promise<Counts> {
  const answers = { ...options, site: siteId };
  const review = await reviewImport(ctx, await readFile(kind, body), {
    kind,
    answers,
    confirm: !preview,
  });
  const rows = faultsOf(review);
  const [first] = rows;
  if (first)
    throw new ApiError('import_bad_rows', {
      rows,
      values: { row: first.row, cause: first.message },
    });
  return review;
}
