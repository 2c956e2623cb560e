import * as v from 'valibot';
import { isProblem, type Problem } from '../problems/catalogue';
import { ApiError } from './error';

export function problemOf(issue: v.GenericIssue): Problem {
  if (issue.input === undefined) return 'required';
  return isProblem(issue.message) ? issue.message : 'invalid';
}

/** Refuses bad input with the first field at fault and its problem. */
export function parseInput<Output>(
  schema: v.GenericSchema<unknown, Output>,
  input: unknown,
): Output {
  const result = v.safeParse(schema, input, { abortEarly: true });
  if (result.success) return result.output;
  const [issue] = result.issues;
  throw new ApiError(problemOf(issue), { field: v.getDotPath(issue) ?? undefined });
}
