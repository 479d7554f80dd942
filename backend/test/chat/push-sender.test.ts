import { randomUUID } from 'node:crypto';
import { resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import type { AppNotification } from '@nightlife/contract/schemas/notification';
import { pino } from 'pino';
import { beforeAll, describe, expect, it } from 'vitest';
import { loadPushSender } from '../../src/adapters/push/load-sender';
import type { Push, PushSender } from '../../src/adapters/push/push-sender';
import { createSocketSender } from '../../src/adapters/push/socket-sender';
import { eventually } from '../support/live-client';

type Device = Push['devices'][number];

interface Subject {
  sender: PushSender;
  working: Device;
  /** Left out by a sender that never learns of a dead token. */
  unregistered?: Device;
  /** What has reached the working device. */
  received(): Promise<AppNotification[]>;
}

const log = pino({ level: 'warn' });
const OPERATORS_MODULE = process.env.PUSH_MODULE;

async function fromModule(path: string): Promise<Subject> {
  const sender = await loadPushSender(path, log);
  const { testDevices } = await import(pathToFileURL(resolve(path)).href);
  if (!testDevices) throw new Error(`${path} must export testDevices: see docs/push.md.`);
  return { ...testDevices, sender };
}

async function overTheSocket(): Promise<Subject> {
  const emitted: AppNotification[] = [];
  return {
    sender: createSocketSender((_userId, notification) => emitted.push(notification)),
    working: { token: 'open-app', platform: 'web' },
    received: async () => emitted,
  };
}

const subjects: Record<string, () => Promise<Subject>> = OPERATORS_MODULE
  ? { [OPERATORS_MODULE]: () => fromModule(OPERATORS_MODULE) }
  : {
      'the socket sender': overTheSocket,
      'a loaded module': () => fromModule(resolve(import.meta.dirname, 'sample-sender.js')),
    };

function pushTo(devices: Device[], fields: Partial<AppNotification> = {}): Push {
  const targets = { conversationId: randomUUID(), partyId: randomUUID(), venueId: null };
  const notification = {
    id: randomUUID(),
    title: 'Night Shift',
    body: 'Doors at ten',
    ...targets,
    ...fields,
  };
  return { userId: randomUUID(), notification, devices };
}

describe.each(Object.entries(subjects))('%s', (_name, open) => {
  let subject: Subject;
  beforeAll(async () => void (subject = await open()));
  const arrival = ({ notification }: Push) =>
    eventually(async () => expect(await subject.received()).toContainEqual(notification));

  it('delivers the id and the chat that a tap needs', async () => {
    const push = pushTo([subject.working]);
    expect((await subject.sender.send(push)).unregistered).toEqual([]);
    await arrival(push);
  });

  it('delivers the longest text as it was typed', async () => {
    const push = pushTo([subject.working], {
      title: '"مرحبا" <b>100%</b>',
      body: '🎉'.repeat(150),
    });
    await subject.sender.send(push);
    await arrival(push);
  });

  it('takes the same push twice, and several at once', async () => {
    const [first, second] = [pushTo([subject.working]), pushTo([subject.working])];
    await Promise.all([first, first, second].map((push) => subject.sender.send(push)));
    await arrival(first);
    await arrival(second);
  });

  it('reports a dead token without failing the other devices', async () => {
    const dead = subject.unregistered ? [subject.unregistered] : [];
    const push = pushTo([...dead, subject.working]);
    const { accepted, unregistered } = await subject.sender.send(push);
    expect(unregistered).toEqual(dead.map(({ token }) => token));
    expect(accepted.filter((token) => token !== subject.working.token)).toEqual([]);
    await arrival(push);
  });
});

it('names the setting when the module cannot be loaded', async () => {
  await expect(loadPushSender('./no-such-module.js', log)).rejects.toThrow(
    /PUSH_MODULE .* cannot be used/,
  );
});
