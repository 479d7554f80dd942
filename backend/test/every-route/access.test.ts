import type { EndpointKey } from '@nightlife/contract/endpoints';
import { isNearForm } from '@nightlife/contract/rules/near-form';
import { beforeAll, expect, it } from 'vitest';
import type { Client } from '../support/client';
import { useServer } from '../support/server';
import { CALLERS, type Outcome, type Rule } from './kit';
import { rules, samples, sendAs } from './samples';
import { createScene } from '../support/scene';

const server = useServer();

let moderator: Client;
beforeAll(async () => void (moderator = await server.moderator()));

it('has a stated rule for every route in the OpenAPI document', async () => {
  const { body } = await server.nobody.get('/openapi.json');
  const documented = Object.entries<object>(body.paths).flatMap(([path, operations]) =>
    Object.keys(operations).map(
      (method) => `${method.toUpperCase()} ${path.replace(/\{(\w+)\}/g, ':$1')}`,
    ),
  );
  const routes = documented.filter((key) => !isNearForm(...(key.split(' ') as [string, string])));
  expect(routes.sort()).toEqual(Object.keys(rules).sort());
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
