import { endpoints, type EndpointKey } from '@nightlife/contract/endpoints';
import type { Endpoint } from '@nightlife/contract/endpoints/endpoint';
import { apiError } from '@nightlife/contract/schemas/common';
import { z } from 'zod';

function toJsonSchema(schema: z.ZodType, io: 'input' | 'output'): z.core.JSONSchema.JSONSchema {
  return { ...z.toJSONSchema(schema, { io, unrepresentable: 'any' }), $schema: undefined };
}

function parameters(schema: z.ZodType | undefined, place: 'path' | 'query'): object[] {
  const { properties = {}, required = [] } = schema ? toJsonSchema(schema, 'input') : {};
  return Object.entries(properties).map(([name, property]) => ({
    name,
    in: place,
    required: required.includes(name),
    schema: property,
  }));
}

const asJson = (schema: object): object => ({ content: { 'application/json': { schema } } });

function describe({ summary, access, params, query, body, response }: Endpoint): object {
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

export function buildOpenApi(keys: EndpointKey[]): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const key of keys) {
    const [method = '', path = ''] = key.replace(/:(\w+)/g, '{$1}').split(' ');
    paths[path] = { ...paths[path], [method.toLowerCase()]: describe(endpoints[key]) };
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
