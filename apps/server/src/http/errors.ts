import { ApiError } from '@timesheet/core/api/error';
import { isProblem } from '@timesheet/core/problems/catalogue';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import pg from 'pg';
import { toCamelCase } from '../db/pipeline';

/** A constraint named `problem` or `problem__field` is a rule, and is answered as that problem. */
function fromConstraint({ constraint = '' }: pg.DatabaseError): ApiError {
  const [problem, column] = constraint.split('__');
  const field = column && toCamelCase(column);
  return isProblem(problem) ? new ApiError(problem, { field }) : new ApiError('internal');
}

function toApiError(error: Error & Pick<FastifyError, 'statusCode'>): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof pg.DatabaseError) return fromConstraint(error);
  const { statusCode = 500, message } = error;
  if (statusCode === 413) return new ApiError('too_large');
  // Fastify's message may quote the whole URL.
  const detail = message.slice(0, 200);
  if (statusCode < 500) return new ApiError('malformed', { values: { detail } });
  return new ApiError('internal');
}

export function sendError(error: Error, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = toApiError(error);
  if (refusal.problem === 'internal') {
    // Not the whole error: PostgreSQL's details quote rows, with their coordinates and hashes.
    request.log.error({ route: request.routeOptions.url, stack: error.stack }, error.message);
  }
  reply.removeHeader('content-disposition');
  reply.code(refusal.status).type('application/json').send(refusal.toBody());
}
