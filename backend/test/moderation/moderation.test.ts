import { beforeAll, describe, expect, it } from 'vitest';
import {
  block,
  buyTicket,
  changesOf,
  editParty,
  openDirect,
  PAID_ENTRY,
  partyWithGuests,
  queuedReportOn,
  report,
  resolve,
  say,
  signUpMany,
  textsOf,
  throwParty,
  trySay,
} from '../support/partying';
import type { Person } from '../support/person';
import { addVenue, befriend, idsOf, localView, post, upload, wholeFeed } from '../support/posting';
import { useServer } from '../support/server';
import { actionsOn, partiesAt, statusFor } from './outcomes';

const server = useServer();
let moderator: Person;
let reporters: [Person, Person, Person];
beforeAll(async () => {
  moderator = await server.moderator();
  reporters = (await signUpMany(server, 3)) as typeof reporters;
});

async function alertFor(person: Person) {
  await server.finishJobs();
  return (await person.connect()).next('notification');
}

describe('reports', () => {
  it('hide a post from its reporter at once, from all at three, and never twice', async () => {
    const [author, reader] = (await signUpMany(server, 2)) as [Person, Person];
    const venue = await addVenue(author);
    const shown = await post(author, venue, { caption: 'Look' });
    const feedOf = async (person: Person) => idsOf(await wholeFeed(person, localView(venue)));
    const live = await reader.connect();
    await live.send('feed.watch', localView(venue));
    expect(await feedOf(reporters[0])).toEqual([shown.id]);

    for (const reporter of [reporters[0], reporters[0], reporters[1]]) {
      await report(reporter, 'post', shown, 'I am in this photo');
    }
    expect([await feedOf(reporters[0]), await feedOf(reader)]).toEqual([[], [shown.id]]);
    await report(reporters[2], 'post', shown);
    expect(await live.next('post.removed')).toEqual({ postId: shown.id });
    expect(await feedOf(reader)).toEqual([]);
    expect(await statusFor(reader, `/media/${shown.photoKey}`)).toBe(404);
    expect(await statusFor(moderator, `/media/${shown.photoKey}`)).toBe(200);
    const queued = await queuedReportOn(moderator, shown);
    expect(queued).toMatchObject({
      author: { id: author.id },
      text: 'Look',
      place: venue.name,
      time: shown.taggedAt,
      photoKey: shown.photoKey,
      hidden: true,
      reportCount: 3,
    });
    expect(await alertFor(author)).toMatchObject({ title: 'Your post is hidden' });

    await resolve(moderator, shown, 'dismiss');
    await live.next('post.new');
    for (const reporter of reporters) await report(reporter, 'post', shown);
    expect(await feedOf(reader)).toEqual([shown.id]);
    expect(await queuedReportOn(moderator, shown)).toBeUndefined();
    expect(
      (await moderator.post(`/reports/${queued!.id}/resolution`, { action: 'ban' })).status,
    ).toBe(409);
    expect(await actionsOn(server, moderator, shown)).toEqual(['dismiss']);
  });

  it('hide a message live and for a reader who was away, until they are dismissed', async () => {
    const { party, host, guests } = await partyWithGuests(server);
    const away = await server.signUp();
    await away.put(`/parties/${party.id}/rsvp`, { status: 'going' });
    const message = await say(host, party, 'Rude', { photoKey: await upload(host) });
    const photo = `/media/${message.photoKey}`;
    const live = await away.connect();
    expect(await statusFor(moderator, photo)).toBe(404);

    await Promise.all(guests.map((guest) => report(guest, 'message', message)));
    expect(await live.next('message.status')).toMatchObject({
      messageId: message.id,
      status: 'hidden',
    });
    const hidden = await changesOf(away, party, message.changeSeq);
    expect(hidden.items).toMatchObject([{ id: message.id, status: 'hidden', body: null }]);
    expect([await statusFor(away, photo), await statusFor(moderator, photo)]).toEqual([404, 200]);

    await resolve(moderator, message, 'dismiss');
    expect((await changesOf(away, party, hidden.headSeq)).items).toMatchObject([
      { status: 'sent', body: 'Rude' },
    ]);
    expect(await textsOf(guests[0], party)).toEqual([]);
  });

  it('work after a block, and keep the text of what its author then deletes', async () => {
    const [ana, ben] = (await signUpMany(server, 2)) as [Person, Person];
    await befriend(ana, ben);
    const chat = await openDirect(ben, { userId: ana.id });
    const [first, second] = [
      await say(ben, chat, 'First threat'),
      await say(ben, chat, 'Second threat'),
    ];
    await report(ana, 'message', first);
    await ben.call('DELETE /messages/:id', { params: first });
    await block(ana, ben);
    await report(ana, 'message', second);
    expect((await queuedReportOn(moderator, first))?.text).toBe('First threat');
    expect((await queuedReportOn(moderator, second))?.text).toBe('Second threat');

    const refusal = async (person: Person, targetKind: string, targetId: string) =>
      (await person.post('/reports', { targetKind, targetId, reason: 'Spam' })).status;
    expect(await refusal(reporters[0], 'message', second.id)).toBe(404);
    expect(await refusal(ana, 'post', second.id)).toBe(404);
    expect(await refusal(ben, 'message', second.id)).toBe(422);
    expect(await statusFor(ana, '/reports')).toBe(403);
  });

  it("hide a person's profile and posts, and ban nobody", async () => {
    const {
      party,
      host,
      guests: [guest],
    } = await partyWithGuests(server);
    const shown = await post(host, party.venue);
    const seen = async () => [
      await statusFor(guest, `/users/${host.id}`),
      await statusFor(guest, `/posts/${shown.id}`),
    ];
    for (const reporter of reporters) await report(reporter, 'user', host);
    expect(await seen()).toEqual([404, 404]);
    expect((await trySay(host, party, 'Still here')).body.message).toMatch(/review|hidden/);
    expect(await queuedReportOn(moderator, host)).toMatchObject({ posts: [{ id: shown.id }] });
    expect(await statusFor(moderator, `/media/${shown.photoKey}`)).toBe(200);
    expect(await alertFor(host)).toMatchObject({ title: 'Your profile is hidden' });

    await resolve(moderator, host, 'dismiss');
    expect(await seen()).toEqual([200, 200]);
    await say(host, party, 'Back');
    expect(await textsOf(guest, party)).toEqual(['Back']);
  });

  it('take a party off the listings, and only a moderator cancels it, with refunds', async () => {
    const {
      party,
      host,
      guests: [buyer],
    } = await partyWithGuests(server, PAID_ENTRY);
    const order = await buyTicket(buyer, party);
    const states = async () => {
      await server.finishJobs();
      return [
        (await buyer.get(`/parties/${party.id}`)).body.status,
        (await buyer.get(`/orders/${order.id}`)).body.status,
      ];
    };

    for (const reporter of reporters) await report(reporter, 'party', party);
    await editParty(host, party, { title: 'Harmless' });
    expect(await partiesAt(buyer, party.venue)).toEqual([]);
    expect(await states()).toEqual(['published', 'paid']);
    expect((await queuedReportOn(moderator, party))?.text).toContain(party.title);
    expect((await alertFor(host)).body).toContain('off the listings');

    await resolve(moderator, party, 'hide');
    expect(await states()).toEqual(['cancelled', 'refunded']);
    expect(await statusFor(await server.signUp(), `/parties/${party.id}`)).toBe(404);
    expect(await actionsOn(server, moderator, party)).toEqual(['hide']);
  });

  it('say when the author deleted the item', async () => {
    const author = await server.signUp();
    const shown = await post(author, await addVenue(author));
    await report(reporters[0], 'post', shown);
    await author.delete(`/posts/${shown.id}`);
    expect(await queuedReportOn(moderator, shown)).toMatchObject({
      deleted: true,
      hidden: false,
      mayBan: true,
    });
  });

  it('keep hold of a party that goes back to a draft, until that is deleted', async () => {
    const host = await server.signUp();
    const party = await throwParty(server, host);
    await report(reporters[0], 'party', party);
    await editParty(host, party, { status: 'draft' });
    expect(await queuedReportOn(moderator, party)).toMatchObject({ deleted: false });
    await host.call('DELETE /parties/:id', { params: party });
    expect(await queuedReportOn(moderator, party)).toMatchObject({ deleted: true, hidden: false });
  });

  it('do not bring back, when dismissed, what a moderator hid before', async () => {
    const author = await server.signUp();
    const shown = await post(author, await addVenue(author));
    await report(reporters[0], 'post', shown);
    await resolve(moderator, shown, 'hide');
    await report(reporters[1], 'post', shown);
    await resolve(moderator, shown, 'dismiss');
    expect(await statusFor(reporters[2], `/posts/${shown.id}`)).toBe(404);
  });
});
