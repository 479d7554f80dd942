import type { z } from 'zod';

/**
 * Who may call a route at all. Services decide what each caller then gets.
 * - `public`: anyone; the caller is known if they send a token.
 * - `account`: signed in and not banned, with or without a finished profile.
 * - `any_account`: signed in, even if banned.
 * - `member`: signed in, not banned, with a finished profile.
 * - `moderator`: a member listed in `MODERATOR_EMAILS`.
 * - `dev`: exists in dev mode alone.
 */
export type Access = 'public' | 'account' | 'any_account' | 'member' | 'moderator' | 'dev';

export interface Endpoint {
  summary: string;
  access: Access;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Left out when the reply is empty or is not JSON. */
  response?: z.ZodType;
}

export type EndpointTable = Record<`${'GET' | 'POST' | 'PUT' | 'DELETE'} /${string}`, Endpoint>;
