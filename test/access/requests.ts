import { toHttpRequest } from '@timesheet/core/api/request';
import type { Route } from '@timesheet/core/api/route';
import { sql } from 'kysely';
import type { TestServer } from '../support/server';
import type { Input } from './case';

const UUID = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g;

const spell = (input: Input) =>
  JSON.stringify(input, (_key, value) => (value instanceof Uint8Array ? undefined : value));

export const idsIn = (input: Input): string[] => spell(input).match(UUID) ?? [];

/** The same request, with its nth id replaced. */
export function withId(input: Input, position: number, id: string): Input {
  let seen = 0;
  return {
    ...input,
    ...JSON.parse(spell(input).replace(UUID, (old) => (seen++ === position ? id : old))),
  };
}

/** Makes a server forget every write as soon as it has answered, and returns the way to ask it. */
export function withoutEffect({ app, database }: TestServer) {
  const inCompany = database.inCompany.bind(database);
  database.inCompany = (companyId, work, options) =>
    inCompany(
      companyId,
      async (db) => {
        await sql`SAVEPOINT untouched`.execute(db);
        const result = await work(db);
        await sql`ROLLBACK TO untouched`.execute(db);
        return result;
      },
      options,
    );

  return async (route: Route, input: Input, caller?: { token: string }) => {
    const { body, headers, ...target } = toHttpRequest(route, input);
    const response = await app.inject({
      ...target,
      headers: caller ? { ...headers, authorization: `Bearer ${caller.token}` } : headers,
      body: body instanceof Uint8Array ? Buffer.from(body) : body,
    });
    return {
      outcome: response.statusCode < 300 ? 'served' : response.json().problem,
      text: response.body,
    };
  };
}
