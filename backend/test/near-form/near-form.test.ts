import { endpoints, type EndpointKey } from '@nightlife/contract/endpoints';
import { expect, it } from 'vitest';
import { hasNearForm } from '../../src/routes/near-form';
import { samples } from '../every-route/samples';
import { pathOf } from '../support/client';
import { createScene } from '../support/scene';
import { useServer } from '../support/server';

const server = useServer();
const keys = (Object.keys(endpoints) as EndpointKey[]).filter(hasNearForm);

it.each(keys)('the near form of %s answers each caller as the GET does', async (key) => {
  const scene = createScene(server);
  const { lat, lng } = (await scene.post()).venue;
  const { params, query } = (await samples[key](scene)) as { params?: object; query?: object };
  const inUrl = pathOf(key, { params, query: { ...query, lat, lng } });
  const near = pathOf(`${key}/near`, {
    params,
    query: { ...query, lat: undefined, lng: undefined },
  });

  const owner = await scene.owner();
  expect((await owner.post(near, { lat, lng })).status).toBe(200);
  for (const caller of [owner, server.nobody, await server.signIn(), await scene.banned()]) {
    const { status, body } = await caller.get(inUrl);
    expect(await caller.post(near, { lat, lng })).toMatchObject({ status, body });
  }
  for (const bad of [undefined, [], { lat }, { lat: 91, lng }, { lat: 'north', lng }]) {
    expect((await owner.post(near, bad)).status).toBe(422);
  }
});

it('documents a near form for every route that takes a position in its URL', async () => {
  const { paths } = (await server.nobody.get('/openapi.json')).body;
  const namesOf = (operation: any) => operation?.parameters.map(({ name }: any) => name) ?? [];
  const positioned = Object.keys(paths).filter((path) => namesOf(paths[path].get).includes('lat'));

  expect(positioned).toEqual(expect.arrayContaining(['/feed', '/places', '/parties', '/venues']));
  for (const path of positioned) {
    const { post } = paths[`${path}/near`];
    expect(namesOf(post)).not.toContain('lat');
    expect(post.requestBody.content['application/json'].schema.required).toEqual(['lat', 'lng']);
  }
});
