import { randomUUID } from 'node:crypto';
import { HOUR_MS, REPORTS_TO_HIDE } from '@nightlife/contract/limits';
import type { Point } from '@nightlife/contract/rules/distance';
import type { FeedView, Post, PostInput } from '@nightlife/contract/schemas/post';
import sharp from 'sharp';
import type { Client } from './client';
import type { TestServer } from './server';

export function solidImage(width: number, height: number, background = '#c02080') {
  return sharp({ create: { width, height, channels: 3, background } });
}

const tinyJpeg = solidImage(16, 20).jpeg().toBuffer();

export async function sendFile(person: Client, bytes: Uint8Array, field = 'file') {
  const form = new FormData();
  form.set(field, new Blob([new Uint8Array(bytes)], { type: 'image/jpeg' }), 'photo.jpg');
  return person.post('/media', form);
}

/** Returns the key of a new upload. */
export async function upload(person: Client, bytes?: Uint8Array): Promise<string> {
  const { status, body } = await sendFile(person, bytes ?? (await tinyJpeg));
  if (status !== 200) throw new Error(`The upload answered ${status}: ${JSON.stringify(body)}`);
  return body.key;
}

let townCount = 0;

/** A point whose Local view overlaps that of no other test in the file. */
export function newTown(): Point {
  townCount++;
  return { lat: 30 + Math.floor(townCount / 30), lng: townCount % 30 };
}

export function north({ lat, lng }: Point, metres: number): Point {
  return { lat: lat + metres / 111_195, lng };
}

export function addVenue(
  person: Client,
  { lat, lng }: Point = newTown(),
  name = `Club ${randomUUID()}`,
) {
  return person.call('POST /venues', { body: { name, lat, lng } });
}

export async function postInput(
  person: Client,
  venue: { id: string },
  fields: Partial<PostInput> = {},
): Promise<PostInput> {
  const photoKey = fields.photoKey ?? (await upload(person));
  return {
    clientId: randomUUID(),
    venueId: venue.id,
    photoKey,
    occupancy: 'busy',
    vibe: 'lively',
    ...fields,
  };
}

export async function post(person: Client, venue: { id: string }, fields?: Partial<PostInput>) {
  return person.call('POST /posts', { body: await postInput(person, venue, fields) });
}

export function localView({ lat, lng }: Point, radar = false): FeedView {
  return { scope: 'local', lat, lng, radar };
}

/** Every page of a view. */
export async function wholeFeed(person: Client, view: FeedView) {
  const found: Post[] = [];
  let cursor: string | undefined;
  do {
    const page = await person.call('GET /feed', { query: { ...view, cursor } });
    found.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return found;
}

export const idsOf = (items: { id: string }[]) => items.map((item) => item.id);

export async function befriend(a: Client & { id: string }, b: Client & { id: string }) {
  await a.call('PUT /friends/:userId', { params: { userId: b.id } });
  await b.call('PUT /friends/:userId', { params: { userId: a.id } });
}

export const signUpMany = (server: TestServer, count: number) =>
  Promise.all(Array.from({ length: count }, () => server.signUp()));

export const ago = (server: TestServer, ms: number) =>
  new Date(server.now().getTime() - ms).toISOString();

/** Unlike the dev route, this leaves the caches as they are, as passing time does. */
export function passTime(server: TestServer, ms: number) {
  server.context.clock.setOffset(server.now().getTime() - Date.now() + ms);
}

export async function hideByReports(server: TestServer, { id }: { id: string }) {
  for (const reporter of await signUpMany(server, REPORTS_TO_HIDE)) {
    await reporter.call('POST /reports', {
      body: { targetKind: 'user', targetId: id, reason: 'Spam' },
    });
  }
}

export function listParty(
  server: TestServer,
  host: Client,
  venue: { id: string },
  startsInMs: number,
  status: 'draft' | 'published' = 'published',
) {
  const times = {
    startsAt: ago(server, -startsInMs),
    endsAt: ago(server, -startsInMs - 6 * HOUR_MS),
  };
  const party = { clientId: randomUUID(), venueId: venue.id, title: 'All night', status };
  return host.call('POST /parties', { body: { ...party, ...times } });
}
