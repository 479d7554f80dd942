import { DAY_MS } from '@nightlife/contract/limits';
import { beforeAll, expect, it } from 'vitest';
import { partyWithGuests, report, resolve, say, textsOf, throwParty } from '../support/partying';
import type { Person } from '../support/person';
import { addVenue, idsOf, localView, post } from '../support/posting';
import { useServer } from '../support/server';

const server = useServer();
let moderator: Person;
let reporter: Person;
beforeAll(async () => {
  [moderator, reporter] = await Promise.all([server.moderator(), server.signUp()]);
});

type Item = { id: string };

async function hide(kind: Parameters<typeof report>[1], item: Item, by = reporter) {
  await report(by, kind, item);
  await resolve(moderator, item, 'hide');
}
const hiddenItems = async () => (await moderator.call('GET /hidden-items')).items;
const restore = async ({ id }: Item) => (await moderator.delete(`/hidden-items/${id}`)).status;

it('lists what moderators hid, and brings each kind back for all but its reporter', async () => {
  const { party, host, guests } = await partyWithGuests(server);
  const [reader, witness] = guests;
  const shown = await post(host, party.venue, { caption: 'Look' });
  const message = await say(host, party, 'Rude');
  const stranger = await server.signUp();
  const seenBy = async (person: Person) => [
    (await person.get(`/posts/${shown.id}`)).status,
    await textsOf(person, party),
    (await person.get(`/users/${stranger.id}`)).status,
  ];
  await hide('post', shown, witness);
  await hide('post', shown);
  await hide('message', message, witness);
  await hide('user', stranger, witness);
  expect(await seenBy(reader)).toEqual([404, [], 404]);
  expect(await hiddenItems()).toMatchObject([
    { id: stranger.id, targetKind: 'user' },
    { id: message.id, text: 'Rude', author: { id: host.id } },
    { id: shown.id, text: 'Look', photoKey: shown.photoKey },
  ]);

  const live = await reader.connect();
  await live.send('feed.watch', localView(party.venue));
  for (const item of [shown, message, stranger]) expect(await restore(item)).toBe(204);

  expect(await live.next('post.new')).toMatchObject({ id: shown.id });
  expect(await seenBy(reader)).toEqual([200, ['Rude'], 200]);
  expect(await seenBy(witness)).toEqual([404, [], 404]);
  expect(await hiddenItems()).toEqual([]);
  expect(await restore(shown)).toBe(409);
});

it('lets a dismissal lift later reports on an item that was restored', async () => {
  const { party, host, guests } = await partyWithGuests(server);
  const shown = await post(host, party.venue);
  await hide('post', shown);
  await restore(shown);
  for (const guest of guests) await report(guest, 'post', shown);
  expect(await restore(shown)).toBe(409);
  await resolve(moderator, shown, 'dismiss');
  expect((await moderator.get(`/posts/${shown.id}`)).status).toBe(200);
});

it('restores a party that was over, but nothing that is gone for good', async () => {
  const author = await server.signUp();
  const [venue, removedVenue] = [await addVenue(author), await addVenue(author)];
  const [deleted, stranded] = [await post(author, venue), await post(author, removedVenue)];
  const [cancelled, over] = [
    await throwParty(server, author, { venueId: venue.id }),
    await throwParty(server, author, { venueId: venue.id }),
  ];
  await Promise.all([hide('post', deleted), hide('post', stranded), hide('party', cancelled)]);
  await author.call('DELETE /posts/:id', { params: deleted });
  await moderator.call('DELETE /venues/:id', { params: removedVenue });
  await server.advance(DAY_MS);
  await hide('party', over);

  expect(idsOf(await hiddenItems())).toEqual([over.id]);
  for (const item of [deleted, stranded, cancelled]) expect(await restore(item)).toBe(409);
  expect(await restore(over)).toBe(204);
  expect((await (await server.signUp()).get(`/parties/${over.id}`)).status).toBe(200);
});
