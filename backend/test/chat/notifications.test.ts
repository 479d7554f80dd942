import { resolve } from 'node:path';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@nightlife/contract/limits';
import type { AppNotification } from '@nightlife/contract/schemas/notification';
import { describe, expect, it } from 'vitest';
import { addExtras } from '../../src/dev/demo/big-chat';
import { notify } from '../../src/services/notifications/notify';
import { missedNotifications } from '../../src/services/notifications/pending';
import { transact } from '../../src/services/plumbing/transact';
import {
  addDevice,
  block,
  openDirect,
  partyWithGuests,
  pushesTo,
  rsvp,
  say,
} from '../support/partying';
import { befriend, idsOf, upload } from '../support/posting';
import { useServer } from '../support/server';

const service = {
  isDown: false,
  delivered: [] as { token: string; notification: AppNotification }[],
};
Object.assign(globalThis, { samplePushService: service });
const server = useServer({ PUSH_MODULE: resolve(import.meta.dirname, 'sample-sender.js') });

const ANNOUNCE = { isAnnouncement: true };
const bodiesOf = (items: { body: string }[]) => items.map(({ body }) => body);
const deliveredTo = (token: string) =>
  bodiesOf(
    service.delivered.filter((push) => push.token === token).map((push) => push.notification),
  );

/** A connection is shown these at a moment of its own, so their absence is read at the source. */
async function waitingFor(person: { id: string }) {
  await server.finishJobs();
  return bodiesOf(await missedNotifications(server.context, person.id));
}

describe('who is notified', () => {
  it('is each guest of an announcement, unless they muted it or switched it off', async () => {
    const { party, host, guests } = await partyWithGuests(server);
    const [guest, muted, switchedOff] = guests;
    await Promise.all([host, ...guests].map((person) => addDevice(person)));
    await muted.put(`/conversations/${party.conversationId}/membership`, { muted: true });
    await switchedOff.call('PUT /me/notifications', { body: { partyUpdates: false } });
    const live = await guest.connect();
    await say(host, party, 'Just chatting');
    await say(host, party, 'Doors at ten', ANNOUNCE);

    const expected = {
      title: party.title,
      body: 'Doors at ten',
      conversationId: party.conversationId,
    };
    expect(await live.next('notification')).toMatchObject(expected);
    expect(await pushesTo(server, guest)).toMatchObject([
      { ...expected, token: `device-of-${guest.id}` },
    ]);
    for (const person of [host, muted, switchedOff])
      expect(await pushesTo(server, person)).toEqual([]);
  });

  it("is the other person of a direct message, under the sender's name", async () => {
    const [ana, ben] = [await server.signUp({ displayName: 'Ana' }), await server.signUp()];
    await befriend(ana, ben);
    await server.finishJobs();
    await addDevice(ben);
    const chat = await openDirect(ana, { userId: ben.id });
    await say(ana, chat, null, { photoKey: await upload(ana) });
    await server.finishJobs();
    await say(ana, chat, '👨‍👩‍👧‍👦'.repeat(1000));
    await server.finishJobs();
    await ben.call('PUT /me/notifications', { body: { directMessages: false } });
    await say(ana, chat, 'Unheard');
    expect(await pushesTo(server, ben)).toMatchObject([
      { ...chat, title: 'Ana', body: 'Sent a photo' },
      { body: `${'👨‍👩‍👧‍👦'.repeat(27)}…` },
    ]);
  });

  it('is also a guest who muted the chat, when the party is cancelled', async () => {
    const { party, host, guests } = await partyWithGuests(server);
    await addDevice(guests[0]);
    await guests[0].put(`/conversations/${party.conversationId}/membership`, { muted: true });
    await host.call('POST /parties/:id/cancel', { params: party });
    expect(await pushesTo(server, guests[0])).toMatchObject([
      { body: expect.stringMatching(/cancelled/) },
    ]);
  });

  it('is each of a crowd once, by jobs, unless they no longer see whom it tells of', async () => {
    const { party, host, guests } = await partyWithGuests(server);
    const crowd = [...(await addExtras(server.context, party, 110)), ...guests];
    const alert = { title: 'Out now', body: 'At the club', path: '/radar', aboutUserId: host.id };
    await transact(server.context, (tx) =>
      notify(tx, idsOf(crowd), { ...alert, setting: 'friends' }),
    );
    await block(guests[2], host);
    const waiting = await Promise.all(crowd.map(waitingFor));
    expect(waiting).toEqual(crowd.map(({ id }) => (id === guests[2].id ? [] : [alert.body])));
  });

  it('is whoever registered a device last, until they sign out', async () => {
    const {
      party,
      host,
      guests: [first, second],
    } = await partyWithGuests(server);
    const deviceToken = 'shared'.padEnd(4096, crypto.randomUUID());
    await addDevice(first, deviceToken);
    await addDevice(second, deviceToken);
    await say(host, party, 'One', ANNOUNCE);
    await server.finishJobs();
    await second.call('POST /auth/sign-out', {
      body: { refreshToken: second.refreshToken, deviceToken },
    });
    await say(host, party, 'Two', ANNOUNCE);
    expect(await pushesTo(server, first)).toEqual([]);
    expect(deliveredTo(deviceToken)).toEqual(['One']);
  });
});

describe('a notification that reached no device', () => {
  it('is shown on each connection, through a restart, until it is acknowledged', async () => {
    const {
      party,
      host,
      guests: [guest, other],
    } = await partyWithGuests(server);
    await say(host, party, 'Doors at ten', ANNOUNCE);
    await server.restart();
    const { id } = await (await guest.connect()).next('notification');
    await (await other.connect()).send('notification.received', { id });

    const live = await guest.connect();
    expect(await live.next('notification')).toMatchObject({ id, body: 'Doors at ten' });
    await live.send('notification.received', { id });
    expect(await waitingFor(guest)).toEqual([]);

    await server.advance(DAY_MS - HOUR_MS);
    const together = [guest, other].map(({ id }) => missedNotifications(server.context, id));
    expect((await Promise.all(together)).map(bodiesOf)).toEqual([[], ['Doors at ten']]);
    await server.advance(HOUR_MS);
    expect(await waitingFor(other)).toEqual([]);
  });

  it('is dropped once its reader has left, blocked or read, or its message is gone', async () => {
    const { party, host, guests } = await partyWithGuests(server);
    const [leaver, blocker, reader] = guests;
    const first = await say(host, party, 'One', ANNOUNCE);
    const second = await say(host, party, 'Two', ANNOUNCE);
    for (const guest of guests) expect(await waitingFor(guest)).toHaveLength(2);

    await rsvp(leaver, party, 'not_going');
    await block(blocker, host);
    await reader.put(`/conversations/${party.conversationId}/membership`, {
      lastReadSeq: first.seq,
    });
    expect(await Promise.all(guests.map(waitingFor))).toEqual([[], [], ['Two']]);
    await host.call('DELETE /messages/:id', { params: second });
    expect(await waitingFor(reader)).toEqual([]);
  });
});

describe("the operator's sender", () => {
  it('is tried again after an outage, for those who still want the push', async () => {
    const {
      party,
      host,
      guests: [guest, leaver],
    } = await partyWithGuests(server);
    await Promise.all([
      addDevice(guest, 'patient'),
      addDevice(guest, 'dead'),
      addDevice(leaver, 'leaver'),
    ]);
    service.isDown = true;
    await say(host, party, 'One', ANNOUNCE);
    expect(await waitingFor(guest)).toEqual(['One']);
    await rsvp(leaver, party, 'not_going');
    service.isDown = false;
    await server.advance(10 * MINUTE_MS);
    await say(host, party, 'Two', ANNOUNCE);

    expect(await waitingFor(guest)).toEqual([]);
    expect([deliveredTo('patient'), deliveredTo('leaver')]).toEqual([['One', 'Two'], []]);
    const toDeadToken = (await pushesTo(server, guest)).filter(({ token }) => token === 'dead');
    expect(bodiesOf(toDeadToken)).toEqual(['One']);
  });
});
