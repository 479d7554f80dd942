import type { z } from 'zod';
import { accountEndpoints } from './endpoints/account';
import { chatEndpoints } from './endpoints/chat';
import { devEndpoints } from './endpoints/dev';
import { feedEndpoints } from './endpoints/feed';
import { linkEndpoints } from './endpoints/links';
import { moderationEndpoints } from './endpoints/moderation';
import { orderEndpoints } from './endpoints/order';
import { partyEndpoints } from './endpoints/party';
import { peopleEndpoints } from './endpoints/people';
import { socialSignInEndpoints } from './endpoints/social-sign-in';
import { venueEndpoints } from './endpoints/venue';

/** Every route under /api. The server validates and documents from it; the app takes its types. */
export const endpoints = {
  ...accountEndpoints,
  ...socialSignInEndpoints,
  ...feedEndpoints,
  ...venueEndpoints,
  ...peopleEndpoints,
  ...partyEndpoints,
  ...chatEndpoints,
  ...orderEndpoints,
  ...linkEndpoints,
  ...moderationEndpoints,
  ...devEndpoints,
};

export type Endpoints = typeof endpoints;
export type EndpointKey = keyof Endpoints;

type Part = 'params' | 'query' | 'body';

/** What a caller sends for one part of a request. */
export type Sent<Key extends EndpointKey, Name extends Part> =
  Endpoints[Key] extends Record<Name, infer Schema> ? z.input<Schema> : undefined;

/** What a handler gets for that part, once it is validated. */
export type Received<Key extends EndpointKey, Name extends Part> =
  Endpoints[Key] extends Record<Name, infer Schema> ? z.output<Schema> : undefined;

export type Reply<Key extends EndpointKey> = Endpoints[Key] extends { response: infer Schema }
  ? z.output<Schema>
  : void;
