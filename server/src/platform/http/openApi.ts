import { STATUS_CODES } from 'node:http';
import { toJsonSchema, type JsonSchema } from '@valibot/to-json-schema';
import { ERROR_STATUS_BY_CODE, errorBodySchema } from '@vigenta/core';
import * as v from 'valibot';
import serverPackage from '../../../package.json';
import type { Route, Schema } from './route';

/** The date only feeds checks, which JSON Schema does not express. */
const ARBITRARY_DATE = '2027-01-01';

function describeSchema(schema: Schema): JsonSchema {
  const { $schema, ...jsonSchema } = toJsonSchema(schema, {
    target: 'draft-2020-12',
    typeMode: 'input',
    ignoreActions: ['check', 'normalize', 'to_lower_case', 'trim'],
  });
  return jsonSchema;
}

function describeJsonContent(schema: Schema): object {
  return { 'application/json': { schema: describeSchema(schema) } };
}

function describeParameters(location: 'path' | 'query', schema: Schema | undefined): object[] {
  if (schema === undefined) return [];
  const { properties = {}, required = [] } = describeSchema(schema);
  return Object.entries(properties).map(([name, property]) => ({
    name,
    in: location,
    required: required.includes(name),
    schema: property,
  }));
}

function describeRequestBody({ body, hasUpload }: Route): object | undefined {
  const bodySchema = typeof body === 'function' ? body(ARBITRARY_DATE) : body;
  if (!hasUpload) return bodySchema && { required: true, content: describeJsonContent(bodySchema) };

  const { properties, required = [] } = describeSchema(bodySchema ?? v.object({}));
  const file = { type: 'string', contentMediaType: 'application/octet-stream' };
  const schema = {
    type: 'object',
    properties: { ...properties, file },
    required: [...required, 'file'],
  };
  return { required: true, content: { 'multipart/form-data': { schema } } };
}

function describeResponseContent({ response }: Route): object | undefined {
  if ('schema' in response) return describeJsonContent(response.schema);
  if ('mimeTypes' in response)
    return Object.fromEntries(response.mimeTypes.map((mime) => [mime, {}]));
  return undefined;
}

function describeOperation(route: Route): object {
  const { status } = route.response;
  const roles = route.access === 'user' ? [] : [route.access];
  return {
    summary: route.summary,
    security: route.access === 'public' ? [] : [{ accessToken: roles }],
    parameters: [
      ...describeParameters('path', route.params),
      ...describeParameters('query', route.query),
    ],
    requestBody: describeRequestBody(route),
    responses: {
      [status]: { description: STATUS_CODES[status], content: describeResponseContent(route) },
      default: { $ref: '#/components/responses/Error' },
    },
  };
}

/** Returns the text of docs/openapi.json. */
export function renderOpenApiDocument(routes: Route[]): string {
  const paths: Record<string, object> = {};
  for (const route of routes) {
    const path = route.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [route.method]: describeOperation(route) };
  }
  const errorStatuses = Object.entries(ERROR_STATUS_BY_CODE).map(
    ([code, status]) => `${code} ${status}`,
  );
  const document = {
    openapi: '3.1.0',
    info: { title: 'Vigenta API', version: serverPackage.version },
    paths,
    components: {
      securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } },
      responses: {
        Error: {
          description: `The status follows the code: ${errorStatuses.join(', ')}.`,
          content: describeJsonContent(errorBodySchema),
        },
      },
    },
  };
  return `${JSON.stringify(document, null, 2)}\n`;
}
