import { randomUUID } from 'node:crypto';
import { endpoints, type EndpointKey } from '@nightlife/contract/endpoints';
import type { Endpoint } from '@nightlife/contract/endpoints/endpoint';
import { z } from 'zod';
import { pathOf, type Client } from '../support/client';
import { idsOf } from '../support/posting';
import type { Night } from './night';

/** Every route that production serves. */
export const ROUTES = (Object.entries(endpoints) as [EndpointKey, Endpoint][]).filter(
  ([, { access }]) => access !== 'dev',
);

function fieldsOf(schema?: z.ZodType) {
  const { properties = {} } = schema
    ? z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' })
    : {};
  return Object.entries(properties as Record<string, { enum?: unknown[] }>);
}

/** One query for each choice that a route's schema offers, and a search for each person. */
function variantsOf(night: Night, { query }: Endpoint) {
  const searches = [...night.names.values()].flatMap((names) => [names[1], names.at(-1)]);
  return fieldsOf(query).flatMap(([field, schema]) =>
    (schema.enum ?? (field === 'q' ? searches : [true])).map((value) => ({ [field]: value })),
  );
}

export interface Answer {
  path: string;
  askedFor: string;
  status: number;
  body: unknown;
}

/** Asks every route that reads, about everything in the night. */
export async function readEverything(night: Night, viewer: Client): Promise<Answer[]> {
  const { people, posts, venues, parties } = night;
  const ids = [
    ...idsOf([...people, ...posts, ...venues, ...parties]),
    ...parties.map((party) => party.conversationId),
    ...night.directChatIds,
    ...posts.map((post) => post.photoKey),
  ];
  const answers: Answer[] = [];
  for (const [key, endpoint] of ROUTES.filter(([key]) => key.startsWith('GET '))) {
    const slots = fieldsOf(endpoint.params).map(([name]) => name);
    const plain = [night.town, { after: 0 }].find(
      (query) => endpoint.query?.safeParse(query).success,
    );
    for (const askedFor of slots.length > 0 ? ids : ['']) {
      const params = Object.fromEntries(slots.map((name) => [name, askedFor]));
      if (endpoint.params?.safeParse(params).error) continue;
      for (const variant of [{}, ...variantsOf(night, endpoint)]) {
        const query = { ...plain, ...variant };
        if (plain && endpoint.query?.safeParse(query).error) continue;
        const path = pathOf(key, { params, query });
        const { status, body } = await viewer.get(path);
        answers.push({ path, askedFor, status, body });
        if (status === 403 || status === 404) break;
      }
    }
  }
  return answers;
}

/** A new request like the sample, about this person where it names one, and else about `id`. */
export function aimedAt<Parts>(sample: Parts, id: string, userId: string): Parts {
  const byField: Record<string, string> = { userId, clientId: randomUUID() };
  const aim = (field: string, value: unknown) =>
    /^id$|Id$/.test(field) ? (byField[field] ?? id) : value;
  const aimed = JSON.stringify(sample, aim);
  // One with no id may hold what JSON cannot, such as a file.
  return aimed === JSON.stringify(sample) ? sample : JSON.parse(aimed);
}
