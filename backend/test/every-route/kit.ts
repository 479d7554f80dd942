import { randomUUID } from 'node:crypto';
import type { EndpointKey } from '@nightlife/contract/endpoints';
import type { Parts } from '../support/client';
import type { Scene } from '../support/scene';

export const point = { lat: 48.2, lng: 16.37 };
export const view = { scope: 'local', ...point, radar: false } as const;
export const page = { cursor: undefined };
export const search = { q: 'a', ...page };

type Thing = 'post' | 'venue' | 'party' | 'owner' | 'order' | 'message' | 'invitation' | 'report';
export const idOf = async (scene: Scene, thing: Thing) => ({ id: (await scene[thing]()).id });

export const bare = () => ({});
export const paged = () => ({ query: page });
export const about = (thing: Thing) => async (scene: Scene) => ({
  params: await idOf(scene, thing),
});
export const pagedAbout = (thing: Thing) => async (scene: Scene) => ({
  params: await idOf(scene, thing),
  query: page,
});
export const aboutUser = (who: 'other' | 'banned') => async (scene: Scene) => ({
  params: { userId: (await scene[who]()).id },
});
export const venueBody = () => ({
  name: randomUUID(),
  ...point,
  address: '1 High St',
  category: 'bar',
});

/** A well-formed request for each route, with every optional field named. */
export type Samples = { [Key in EndpointKey]: (scene: Scene) => Parts<Key> | Promise<Parts<Key>> };

export type Outcome = 'ok' | 'banned' | 'unfinished' | number;
export const CALLERS = [
  'nobody',
  'unfinished',
  'banned',
  'stranger',
  'owner',
  'moderator',
] as const;
export type Rule = Partial<Record<(typeof CALLERS)[number], Outcome>>;

export const anyone = (outcome: Outcome = 'ok'): Rule => ({
  nobody: outcome,
  unfinished: outcome,
  banned: outcome,
  stranger: outcome,
  owner: outcome,
});
export const members: Rule = {
  ...anyone(),
  nobody: 401,
  unfinished: 'unfinished',
  banned: 'banned',
};
export const accounts: Rule = { ...members, unfinished: 'ok' };
export const ownerOnly = (stranger: number): Rule => ({ ...members, stranger });
export const moderators: Rule = { ...members, stranger: 403, owner: 403, moderator: 'ok' };

/** Stated apart from the contract on purpose: loosening a route there must fail here. */
export type Rules = Record<EndpointKey, Rule>;
