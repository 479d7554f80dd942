import { endpoints, type EndpointKey } from '@nightlife/contract/endpoints';
import type { Endpoint } from '@nightlife/contract/endpoints/endpoint';
import type { ClientEvents } from '@nightlife/contract/events';
import { MINUTE_MS } from '@nightlife/contract/limits';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { encodeCursor } from '../../src/services/plumbing/cursor';
import { useServer } from '../support/server';
import { samples, sendAs } from './samples';
import { createScene } from '../support/scene';

const server = useServer();
const seed = Number(process.env.TEST_SEED ?? 20);
const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';
const DEVELOPER_SPEAK = /expected \w+, received|undefined|\[object|invalid input/i;

/** No field takes these. */
const NEVER_VALID = ['a\0b', '\ud800', [['x']], { toString: 1 }];
/** Each is wrong for most fields, and right but extreme for a few. */
const EDGY = [null, true, '', -1, 0.5, 2 ** 31, 1e308, "%_\\'", 'x'.repeat(3000), UNKNOWN_ID];
const EDGY_TIMES = [
  '0000-01-01T00:00:00+23:59',
  '9999-12-31T23:59:59-23:59',
  '2027-02-30T00:00:00Z',
];

const cursorPart = fc.constantFrom<string | number | null>(
  ...[UNKNOWN_ID, '2027-01-01T00:00:00.000Z', '0000-01-01T00:00:00Z', 'x', '\0', '\ud800'],
  ...[null, -1, 0.5, 2 ** 31, 1e308],
);
const forgedCursors = fc
  .sample(fc.array(cursorPart, { minLength: 1, maxLength: 3 }), { seed, numRuns: 25 })
  .map(encodeCursor);

type Path = string[];

function pathsIn(value: unknown, path: Path = []): Path[] {
  const isBranch = typeof value === 'object' && value !== null && !(value instanceof FormData);
  const children = isBranch ? Object.entries(value) : [];
  return [path, ...children.flatMap(([name, child]) => pathsIn(child, [...path, name]))];
}

function replaced(value: any, [step, ...rest]: Path, bad: unknown): any {
  if (step === undefined) return bad;
  const copy = Array.isArray(value) ? [...value] : { ...value };
  return Object.assign(copy, { [step]: replaced(value[step], rest, bad) });
}

function badValuesFor(path: Path, index: number): unknown[] {
  const field = path.at(-1) ?? '';
  const values = [
    ...NEVER_VALID,
    ...EDGY,
    ...fc.sample(fc.jsonValue(), { seed: seed + index, numRuns: 2 }),
    ...(/At$|^now$/.test(field) ? EDGY_TIMES : []),
    ...(field === 'cursor' ? forgedCursors : []),
  ];
  if (path[0] !== 'params' && path[0] !== 'query') return values;
  // An address carries only text, which cannot be half of a surrogate pair or an empty segment.
  return values
    .filter((value) => typeof value !== 'object' && value !== '\ud800')
    .map(String)
    .filter((text) => path[0] === 'query' || !/^\.*$/.test(text));
}

function isClear(refusal: any) {
  return (
    typeof refusal.code === 'string' &&
    /^[A-Z].*[.?]$/.test(refusal.message) &&
    !DEVELOPER_SPEAK.test(refusal.message)
  );
}

it.each(Object.keys(endpoints) as EndpointKey[])('%s refuses malformed input', async (key) => {
  const endpoint: Endpoint = endpoints[key];
  const moderator = endpoint.access === 'moderator' && (await server.moderator());
  let scene = createScene(server);
  let sample: any = await samples[key](scene);
  const paths = pathsIn(sample).filter((path) => path.length > 1 || path[0] === 'body');
  if (endpoint.body) await server.advance(MINUTE_MS);

  const problems: string[] = [];
  for (const [index, path] of paths.entries()) {
    for (const bad of badValuesFor(path, index)) {
      const parts = replaced(sample, path, bad);
      const part = path[0] as 'params' | 'query' | 'body';
      const isNeverValid = path.length > 1 && NEVER_VALID.includes(bad as never);
      const mustRefuse = isNeverValid || !endpoint[part]?.safeParse(parts[part]).success;
      const json = part === 'body' ? { body: JSON.stringify(parts.body) } : {};
      const caller = moderator || (await scene.owner());
      const { status, body } = await sendAs(caller, key, { ...parts, ...json });

      const isFine = status < 400 ? !mustRefuse : status < 500 && status !== 429 && isClear(body);
      if (!isFine) {
        const sent = JSON.stringify(bad).slice(0, 60);
        problems.push(`${path.join('.')} = ${sent}: ${status} ${body.message ?? ''}`);
      }
      // What was created would make the next request a repeat, or use up a quota.
      if (status < 400 && key.startsWith('POST')) {
        scene = createScene(server);
        sample = await samples[key](scene);
      }
    }
  }
  expect(problems).toEqual([]);
});

it.each([
  ['no boundary', 'multipart/form-data', 'x'],
  ['no parts', 'multipart/form-data; boundary=b', '--b--\r\n'],
  ['broken headers', 'multipart/form-data; boundary=b', '--b\r\n\0\0\r\n\r\n'],
  [
    'a file that is cut short',
    'multipart/form-data; boundary=b',
    '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nabc',
  ],
])('an upload with %s is refused', async (_name, type, content) => {
  const person = await server.signUp();
  const { status, body } = await person.request('POST', '/media', content, {
    'content-type': type,
  });
  expect([status, isClear(body)]).toEqual([422, true]);
});

it.each(['/posts/%E0%A4%A', '/users?q=%00', '/users?q=a&q=b', '/feed?cursor=junk'])(
  'the address %s is refused',
  async (path) => {
    const { status, body } = await (await server.signUp()).get(path);
    expect([status, isClear(body)]).toEqual([422, true]);
  },
);

const events: ClientEvents = {
  'feed.watch': { scope: 'local', lat: 1, lng: 2, radar: false },
  'screens.watch': {
    venueIds: [UNKNOWN_ID],
    postIds: [UNKNOWN_ID],
    partyIds: [UNKNOWN_ID],
    countedPostIds: [UNKNOWN_ID],
  },
  'notification.received': { id: UNKNOWN_ID },
};

it.each(Object.entries(events))('the event %s refuses malformed input', async (name, sample) => {
  const live = await (await server.signUp()).connect();
  for (const [index, path] of pathsIn(sample).entries()) {
    for (const bad of [...badValuesFor(path, index), Buffer.from('bytes')]) {
      const ack = await live.send(name, replaced(sample, path, bad));
      const mayAccept = path.length === 0 || !NEVER_VALID.includes(bad as never);
      const isFine = ack.ok ? mayAccept : ack.code === 'invalid' && isClear(ack);
      expect(isFine, `${path.join('.')}: ${JSON.stringify([bad, ack])}`).toBe(true);
    }
  }
  live.socket.emit(name);
  expect(await live.send(name, sample)).toEqual({ ok: true });
});
