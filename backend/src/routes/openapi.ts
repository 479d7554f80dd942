import { endpoints, type EndpointKey } from '@nightlife/contract/endpoints';
import type { Endpoint } from '@nightlife/contract/endpoints/endpoint';
import { NEAR_SUFFIX } from '@nightlife/contract/rules/near-form';
import { apiError } from '@nightlife/contract/schemas/common';
import { z } from 'zod';
import { hasNearForm, nearBody } from './near-form';

function toJsonSchema(schema: z.ZodType, io: 'input' | 'output'): z.core.JSONSchema.JSONSchema {
  return { ...z.toJSONSchema(schema, { io, unrepresentable: 'any' }), $schema: undefined };
}

function parameters(schema: z.ZodType | undefined, place: 'path' | 'query'): { name: string }[] {
  const { properties = {}, required = [] } = schema ? toJsonSchema(schema, 'input') : {};
  return Object.entries(properties).map(([name, property]) => ({
    name,
    in: place,
    required: required.includes(name),
    schema: property,
  }));
}

const asJson = (schema: object): object => ({ content: { 'application/json': { schema } } });

interface Operation extends Record<string, unknown> {
  parameters: { name: string }[];
}

function describe({ summary, access, params, query, body, response }: Endpoint): Operation {
  return {
    summary,
    'x-access': access,
    security: access === 'public' || access === 'dev' ? [] : [{ accessToken: [] }],
    parameters: [...parameters(params, 'path'), ...parameters(query, 'query')],
    requestBody: body && { required: true, ...asJson(toJsonSchema(body, 'input')) },
    responses: {
      '2XX': { description: 'Success', ...(response && asJson(toJsonSchema(response, 'output'))) },
      default: { description: 'A refusal', ...asJson({ $ref: '#/components/schemas/Error' }) },
    },
  };
}

function describeNearForm(endpoint: Endpoint): Operation {
  const summary = `${endpoint.summary}. The same as the GET, with the position kept out of the URL`;
  const operation = describe({ ...endpoint, summary, body: nearBody });
  return {
    ...operation,
    parameters: operation.parameters.filter(({ name }) => !(name in nearBody.shape)),
  };
}

export function buildOpenApi(keys: EndpointKey[]): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const key of keys) {
    const [method = '', path = ''] = key.replace(/:(\w+)/g, '{$1}').split(' ');
    paths[path] = { ...paths[path], [method.toLowerCase()]: describe(endpoints[key]) };
    if (hasNearForm(key)) paths[path + NEAR_SUFFIX] = { post: describeNearForm(endpoints[key]) };
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Nightlife Live Social', version: '1' },
    servers: [{ url: '/api' }],
    paths,
    components: {
      schemas: { Error: toJsonSchema(apiError, 'output') },
      securitySchemes: { accessToken: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
    },
  };
}
