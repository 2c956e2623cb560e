import { describeProblem, PROBLEMS, type Problem, type ProblemValues } from '../problems/catalogue';

const CODE_BY_STATUS = {
  400: 'invalid',
  401: 'unauthenticated',
  403: 'forbidden',
  404: 'not_found',
  413: 'too_large',
  429: 'rate_limited',
  500: 'internal',
  503: 'unavailable',
} as const;

export interface ErrorDetails {
  field?: string;
  values?: ProblemValues;
  [detail: string]: unknown;
}

export interface ErrorBody extends ErrorDetails {
  /** What callers branch on: the problem's own name for a conflict, else one code per status. */
  code: string;
  /** The precise cause, which a screen words in the user's language. */
  problem: Problem;
  message: string;
}

export class ApiError extends Error {
  readonly status: number;
  readonly code: string;

  constructor(
    readonly problem: Problem,
    readonly details: ErrorDetails = {},
  ) {
    super(describeProblem(problem, 'en', details.values));
    const { status } = PROBLEMS[problem];
    this.status = status;
    this.code = status === 409 ? problem : CODE_BY_STATUS[status];
  }

  toBody(): ErrorBody {
    return { ...this.details, code: this.code, problem: this.problem, message: this.message };
  }
}

/** For `row ?? notFound('siteId')`. Missing and out of scope look the same on purpose. */
export function notFound(field?: string): never {
  throw new ApiError('not_found', { field });
}
