import { HOUR_MS } from '@nightlife/contract/limits';
import pg from 'pg';
import { beforeAll, expect, test, vi } from 'vitest';
import { encodeCursor } from '../../src/services/plumbing/cursor';
import { transact } from '../../src/services/plumbing/transact';
import {
  crowdCities,
  crowdId,
  EMPTY_TOWN,
  insertCrowd,
  NARROW_RADAR_USER,
  QUIET_CITY,
} from '../support/crowd';
import type { Person } from '../support/person';
import { useServer } from '../support/server';

const server = useServer();
const SIZE = { users: 3000, venues: 3000, posts: 15_000 };
/** Well under any whole table, and under the 1,500 posts of the last day. */
const MAX_ROWS = 700;

let viewer: Person;

beforeAll(async () => {
  const crowd = { ...SIZE, seed: 1, now: server.now() };
  await server.context.database.withConnection((_db, client) => insertCrowd(client, crowd));
  viewer = await server.signIn(`user${NARROW_RADAR_USER}@example.com`);
});

interface PlanNode {
  'Relation Name'?: string;
  'Actual Rows': number;
  'Actual Loops': number;
  'Rows Removed by Filter'?: number;
  Plans?: PlanNode[];
}

function rowsRead(nodes: PlanNode[], table: string): number {
  return nodes.reduce((sum, node) => {
    const perLoop = node['Actual Rows'] + (node['Rows Removed by Filter'] ?? 0);
    const own = node['Relation Name'] === table ? perLoop * node['Actual Loops'] : 0;
    return sum + own + rowsRead(node.Plans ?? [], table);
  }, 0);
}

/** The plans of the queries behind a request, with every cache either out of the way or full. */
async function plansOf(path: string, { isWarm = false } = {}) {
  if (isWarm) await viewer.get(path);
  const cutOff = vi.spyOn(server.context.bus, 'isConnected').mockReturnValue(isWarm);
  const query = vi.spyOn(pg.Client.prototype, 'query');
  const { status } = await viewer.get(path);
  const calls = [...query.mock.calls] as unknown as [pg.QueryConfig, unknown[]][];
  query.mockRestore();
  cutOff.mockRestore();
  expect(status).toBe(200);

  return server.context.database.withConnection(async (_db, client) => {
    const plans: PlanNode[] = [];
    for (const [{ text = '' }, values] of calls) {
      if (!/^\s*select/.test(text)) continue;
      const { rows } = await client.query(`explain (analyze, format json) ${text}`, values);
      plans.push(rows[0]['QUERY PLAN'][0].Plan);
    }
    return plans;
  });
}

const near = ({ lat, lng }: { lat: number; lng: number }) => `lat=${lat}&lng=${lng}`;
const dense = near(crowdCities()[0]!);
const earlier = encodeCursor([new Date(Date.now() - 12 * HOUR_MS), crowdId('post', 0)]);

test.each([
  '/feed?scope=global',
  `/feed?scope=local&${dense}`,
  `/feed?scope=local&${near(QUIET_CITY)}`,
  `/feed?scope=local&${near(EMPTY_TOWN)}`,
  `/feed?scope=local&${dense}&cursor=${earlier}`,
  '/feed?radar=true',
  `/feed?scope=local&${dense}&radar=true`,
  '/radar',
  `/venues?${near(QUIET_CITY)}`,
  '/venues?q=abc',
  '/venues',
  `/venues/${crowdId('venue', 0)}`,
  `/venues/${crowdId('venue', 0)}/posts`,
  '/users?q=user1234',
  `/users/${crowdId('user', 700)}`,
  `/users/${crowdId('user', 700)}/posts`,
])('%s reads no whole table', async (path) => {
  const plans = await plansOf(path);
  expect(plans).not.toHaveLength(0);
  for (const table of ['posts', 'users', 'venues']) {
    expect(rowsRead(plans, table), table).toBeLessThan(MAX_ROWS);
  }
});

// For this many posts at once, tables as small as these are rightly joined whole.
test('filling the cache reads only the newest posts of the area', async () => {
  expect(rowsRead(await plansOf(`/feed/hot?scope=local&${dense}`), 'posts')).toBeLessThan(MAX_ROWS);
});

test("a venue's page reads none of its posts again", async () => {
  const plans = await plansOf(`/venues/${crowdId('venue', 0)}`, { isWarm: true });
  expect([rowsRead(plans, 'venues'), rowsRead(plans, 'posts')]).toEqual([1, 0]);
});

const { lat, lng } = crowdCities()[0]!;

test.each([
  `/feed?scope=local&${near({ lat: lat + 0.33, lng })}&cursor=${earlier}`,
  `/feed?scope=local&${dense}&music=reggae&vibe=lame`,
  `/feed?${dense}&occupancy=quiet&withinM=1500`,
  `/places?scope=local&${dense}&sort=near`,
  '/places?vibe=wild',
  `/places/nearby?${dense}`,
])('%s is answered from memory the second time', async (path) => {
  const plans = await plansOf(path, { isWarm: true });
  expect(['posts', 'venues', 'parties'].map((table) => rowsRead(plans, table))).toEqual([0, 0, 0]);
});

test('no query starts a parallel worker, however large its table seems', async () => {
  const { rows } = await transact(server.context, async ({ db }) => {
    await db.execute(`set local min_parallel_table_scan_size = 0;
      set local parallel_setup_cost = 0; set local parallel_tuple_cost = 0`);
    return db.execute('explain select count(caption) from posts');
  });
  expect(JSON.stringify(rows)).toMatch(/^(?!.*Gather).*Seq Scan on posts/);
});
