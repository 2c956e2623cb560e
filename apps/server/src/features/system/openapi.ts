import { Bytes, type Route } from '@timesheet/core/api/route';
import { toJsonSchema, type JsonSchema } from '@valibot/to-json-schema';
import * as v from 'valibot';

const ErrorBody = v.object({
  code: v.string(),
  problem: v.string(),
  message: v.string(),
  field: v.optional(v.string()),
});

function describe(schema: v.GenericSchema): JsonSchema {
  // Checks written as functions have no JSON Schema; the rest of their field is still described.
  return toJsonSchema(schema, { target: 'draft-2020-12', typeMode: 'input', errorMode: 'ignore' });
}

function content(schema: Route['response']): object {
  return schema === 'file' || schema === Bytes
    ? { 'application/octet-stream': {} }
    : { 'application/json': { schema: describe(schema) } };
}

function parameters(place: 'path' | 'query', fields: v.GenericSchema | undefined): object[] {
  const { properties = {}, required = [] } = fields ? describe(fields) : {};
  return Object.entries(properties).map(([name, schema]) => ({
    name,
    in: place,
    required: required.includes(name),
    schema,
  }));
}

function operation({ summary, roles, params, query, body, response }: Route): object {
  return {
    summary,
    description: roles === 'public' ? 'Needs no sign-in.' : `Roles: ${roles.join(', ')}.`,
    security: roles === 'public' ? [] : [{ token: [] }],
    parameters: [...parameters('path', params), ...parameters('query', query)],
    requestBody: body && { required: true, content: content(body) },
    responses: {
      200: { description: 'Success', content: content(response) },
      default: { $ref: '#/components/responses/Refusal' },
    },
  };
}

export function openApiDocument(routes: readonly Route[]): Record<string, unknown> {
  const paths: Record<string, Record<string, object>> = {};
  for (const route of routes) {
    const path = (paths[route.path.replace(/:(\w+)/g, '{$1}')] ??= {});
    path[route.method.toLowerCase()] = operation(route);
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Employee Timesheet Planning', version: '1' },
    paths,
    components: {
      securitySchemes: { token: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
      responses: { Refusal: { description: 'A refusal', content: content(ErrorBody) } },
    },
  };
}
