import type { EndpointKey } from '@nightlife/contract/endpoints';
import { beforeAll, expect, it } from 'vitest';
import type { Client } from '../support/client';
import { useServer } from '../support/server';
import { samples, sendAs } from './samples';
import { createScene } from '../support/scene';

const server = useServer();

type Outcome = 'ok' | 'banned' | 'unfinished' | number;
const CALLERS = ['nobody', 'unfinished', 'banned', 'stranger', 'owner', 'moderator'] as const;
type Rule = Partial<Record<(typeof CALLERS)[number], Outcome>>;

const anyone = (outcome: Outcome = 'ok'): Rule => ({
  nobody: outcome,
  unfinished: outcome,
  banned: outcome,
  stranger: outcome,
  owner: outcome,
});
const members: Rule = { ...anyone(), nobody: 401, unfinished: 'unfinished', banned: 'banned' };
const accounts: Rule = { ...members, unfinished: 'ok' };
const ownerOnly = (stranger: number): Rule => ({ ...members, stranger });
const moderators: Rule = { ...members, stranger: 403, owner: 403, moderator: 'ok' };

/** Stated apart from the contract on purpose: loosening a route there must fail here. */
const rules: Record<EndpointKey, Rule> = {
  'GET /health': anyone(),
  'GET /config': anyone(),
  'POST /auth/email': anyone(),
  'POST /auth/refresh': anyone(),
  'POST /auth/sign-out': anyone(),
  'DELETE /auth/sessions/:id': anyone(),
  'POST /auth/social/start': anyone(404),
  'GET /auth/social/callback': anyone(422),
  'POST /auth/social': anyone(422),
  'GET /me': accounts,
  'PUT /me': accounts,
  'DELETE /me': { ...accounts, banned: 'ok' },
  'PUT /me/notifications': members,
  'PUT /devices': members,

  'POST /media': accounts,
  'GET /media/:key': { ...anyone(404), owner: 'ok' },
  // It removes only the caller's own upload, which for a stranger changes nothing.
  'DELETE /media/:key': accounts,
  'POST /posts': ownerOnly(422),
  'GET /posts/:id': members,
  'DELETE /posts/:id': ownerOnly(403),
  'PUT /posts/:id/like': members,
  'DELETE /posts/:id/like': members,
  'GET /feed': members,
  'GET /feed/hot': members,

  'GET /cities': members,
  'GET /venues': members,
  'POST /venues': members,
  'GET /venues/:id': members,
  'GET /venues/:id/posts': members,
  'GET /venues/:id/parties': members,

  'GET /users': members,
  'GET /users/:id': members,
  'GET /users/:id/posts': members,
  'PUT /friends/:userId': members,
  'DELETE /friends/:userId': members,
  'GET /blocks': members,
  'PUT /blocks/:userId': members,
  'DELETE /blocks/:userId': members,
  'GET /radar': members,
  'PUT /radar/:kind/:id': members,
  'DELETE /radar/:kind/:id': members,

  'GET /parties': members,
  'GET /me/parties': members,
  'POST /parties': members,
  'GET /parties/:id': members,
  'PUT /parties/:id': ownerOnly(403),
  'POST /parties/:id/cancel': ownerOnly(403),
  'PUT /parties/:id/rsvp': members,
  'PUT /parties/:id/hosting': ownerOnly(404),
  // It gives up the caller's own role, which for a stranger changes nothing.
  'DELETE /parties/:id/hosting': members,

  'GET /conversations': members,
  'POST /conversations': { ...members, owner: 422 },
  'GET /conversations/:id': ownerOnly(404),
  'GET /conversations/:id/messages': ownerOnly(404),
  'GET /conversations/:id/members': ownerOnly(404),
  'GET /conversations/:id/changes': ownerOnly(404),
  'POST /conversations/:id/messages': ownerOnly(404),
  'DELETE /messages/:id': ownerOnly(404),
  'PUT /conversations/:id/membership': ownerOnly(404),
  'PUT /conversations/:id/members/:userId': ownerOnly(404),

  'POST /orders': members,
  'GET /orders': members,
  'GET /orders/:id': ownerOnly(404),
  'GET /parties/:id/reservations': ownerOnly(403),
  'POST /parties/:id/check-ins': ownerOnly(403),
  'DELETE /parties/:id/check-ins/:orderId': ownerOnly(403),
  'POST /parties/:id/refunds': ownerOnly(403),
  'POST /payments/webhook': anyone(403),

  'POST /reports': members,
  'GET /reports': moderators,
  'POST /reports/:id/resolution': moderators,
  'GET /hidden-items': moderators,
  'DELETE /hidden-items/:id': moderators,
  'GET /bans': moderators,
  'DELETE /bans/:userId': moderators,
  'GET /host-approvals': moderators,
  'PUT /host-approvals/:userId': moderators,
  'GET /added-venues': moderators,
  'PUT /venues/:id': moderators,
  'DELETE /venues/:id': moderators,

  'GET /dev/mail': anyone(),
  'GET /dev/people': anyone(),
  'POST /dev/clock': anyone(),
  'POST /dev/payments/:orderId': anyone(),
  'GET /dev/pushes': anyone(),
};

let moderator: Client;
beforeAll(async () => void (moderator = await server.moderator()));

it('has a stated rule for every route in the OpenAPI document', async () => {
  const { body } = await server.nobody.get('/openapi.json');
  const documented = Object.entries<object>(body.paths).flatMap(([path, operations]) =>
    Object.keys(operations).map(
      (method) => `${method.toUpperCase()} ${path.replace(/\{(\w+)\}/g, ':$1')}`,
    ),
  );
  expect(documented.sort()).toEqual(Object.keys(rules).sort());
});

function outcomeOf({ status, body }: { status: number; body: any }): Outcome {
  if (status < 300) return 'ok';
  if (status === 403 && body.banned) return 'banned';
  return status === 403 && body.code === 'profile_incomplete' ? 'unfinished' : status;
}

it.each(Object.keys(rules) as EndpointKey[])('%s follows its rule', async (key) => {
  const scene = createScene(server);
  const callers = {
    nobody: async () => server.nobody,
    unfinished: () => server.signIn(),
    banned: scene.banned,
    stranger: () => server.signUp(),
    owner: scene.owner,
    moderator: async () => moderator,
  };
  const outcomes: Rule = {};
  for (const name of CALLERS.filter((name) => name in rules[key])) {
    const parts = await samples[key](scene);
    outcomes[name] = outcomeOf(await sendAs(await callers[name](), key, parts));
  }
  expect(outcomes).toEqual(rules[key]);
});
