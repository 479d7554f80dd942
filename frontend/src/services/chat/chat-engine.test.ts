import type { Message, MessagePage } from '@nightlife/contract/schemas/chat';
import * as fc from 'fast-check';
import { ChatLog, chatPerson } from '../../../test/chat-fixtures';
import { ChatEngine, type LiveChange } from './chat-engine';
import { receiveMessages, type ChatHistory, type MessageTest } from './history';
import { receiveTallies } from './reactions';

const told =
  (message: Message): LiveChange =>
  (history, belongs) =>
    receiveMessages(history, [message], belongs);

/** A device whose replies can be held back or lost after the server has read them. */
function device(log: ChatLog, around?: number, belongs: MessageTest = () => true) {
  let stored: ChatHistory | undefined;
  const held: { deliver(): void; lose(): void }[] = [];
  const network = { holding: false, requests: 0 };
  const reply = (page: MessagePage) =>
    new Promise<MessagePage>((resolve, reject) => {
      network.requests += 1;
      if (!network.holding) return resolve(page);
      held.push({ deliver: () => resolve(page), lose: () => reject(new Error('lost')) });
    });
  const engine = new ChatEngine(
    {
      fetchMessages: (place) =>
        reply(log.messages((place.before ?? place.after) ? place : { around }, belongs)),
      fetchChanges: (since) => reply(log.changes(since)),
      belongs,
    },
    { read: () => stored, write: (history) => (stored = history) },
  );
  return {
    engine,
    network,
    held,
    hear: (message: Message) => engine.apply(told(message)),
    history: () => stored!,
    seqs: () => stored?.messages.map(({ seq }) => seq),
  };
}

function logOf(count: number, pageSize = 3) {
  const log = new ChatLog(pageSize);
  for (let index = 0; index < count; index += 1) log.add();
  return log;
}

async function settle() {
  for (let turn = 0; turn < 20; turn += 1) await Promise.resolve();
}

it('opens on the newest page and pages back to the start', async () => {
  const phone = device(logOf(7));
  await phone.engine.sync();
  expect(phone.seqs()).toEqual([5, 6, 7]);

  await Promise.all([phone.engine.loadOlder(), phone.engine.loadOlder()]);
  expect(phone.seqs()).toEqual([2, 3, 4, 5, 6, 7]);

  await phone.engine.loadOlder();
  expect(phone.history()).toMatchObject({ floorSeq: 0, messages: { length: 7 } });
});

it('opens at any old message with one request, and pages on until it follows live', async () => {
  const log = logOf(20, 4);
  const phone = device(log, 10);
  await phone.engine.sync();
  phone.hear(log.add());
  expect([phone.seqs(), phone.network.requests]).toEqual([[9, 10, 11, 12], 1]);

  while (phone.history().ceilingSeq) await phone.engine.loadNewer();
  phone.hear(log.add());
  expect(phone.history().messages).toEqual(log.shown.slice(8));
});

it('takes live messages once each with no request, and catches up from below a gap', async () => {
  const log = logOf(1);
  const phone = device(log);
  await phone.engine.sync();

  log.add();
  const message = log.add();
  phone.hear(message);
  phone.hear(message);
  await settle();
  expect([phone.seqs(), phone.network.requests]).toEqual([[1, 3], 1]);

  await phone.engine.sync();
  expect(phone.seqs()).toEqual([1, 2, 3]);
});

it('drops a message that was hidden while offline', async () => {
  const log = logOf(2, 10);
  const phone = device(log);
  await phone.engine.sync();

  log.setStatus('message-1', 'hidden');
  await phone.engine.sync();

  expect(phone.seqs()).toEqual([2]);
});

it('lets no slow page bring back a removed message', async () => {
  const log = logOf(6);
  const phone = device(log);
  await phone.engine.sync();

  phone.network.holding = true;
  const loading = phone.engine.loadOlder();
  await settle();
  phone.hear(log.change('message-2', { status: 'hidden' }));
  phone.held.shift()!.deliver();
  await loading;

  expect(phone.seqs()).toEqual([1, 3, 4, 5, 6]);
});

it('starts from the newest messages after a very long absence', async () => {
  const log = logOf(3);
  const phone = device(log);
  await phone.engine.sync();

  for (let index = 0; index < 500; index += 1) log.add();
  await phone.engine.sync();

  expect(phone.seqs()).toEqual([498, 499, 500, 501, 502, 503]);
  expect(phone.network.requests).toBeLessThan(10);
});

it.each([1, 6])('shows what was written after a restored backup: %i messages', async (count) => {
  const log = logOf(6, 20);
  const phone = device(log);
  await phone.engine.sync();

  log.rewind(2);
  for (let index = 0; index < count; index += 1) log.add({ id: `restored-${index}` });
  await phone.engine.sync();
  phone.hear(log.add({ id: 'live' }));

  expect(phone.history().messages).toEqual(log.shown);
});

it('gives every held message the name that a caught-up one carries', async () => {
  const log = logOf(3);
  const phone = device(log);
  await phone.engine.sync();

  const sender = { ...chatPerson('Noor'), displayName: 'Renamed' };
  log.change('message-3', { sender });
  await phone.engine.sync();

  expect(phone.history().messages).toMatchObject([{ sender }, { sender }, { sender }]);
});

const step = fc.record({
  action: fc.constantFrom(
    ...'send send send delete hide restore react hear hear hear repeat miss'.split(' '),
    ...'sync distrust older older newer reply reply reply lose reopen'.split(' '),
  ),
  pick: fc.nat(50),
});

it.each<[string, number | undefined, MessageTest]>([
  ['the newest messages', undefined, () => true],
  ['a stretch far back', 4, () => true],
  ['a view', undefined, ({ seq }) => seq % 2 === 0],
])(
  'ends %s as the server has it, whatever is lost, repeated or delayed',
  async (_, around, belongs) => {
    await fc.assert(
      fc.asyncProperty(fc.array(step, { maxLength: 120, size: 'max' }), async (steps) => {
        const log = logOf(12);
        const phone = device(log, around, belongs);
        const { engine, held } = phone;
        const travelling: LiveChange[] = [];
        const ignoreLoss = (request: Promise<unknown>) => void request.catch(() => undefined);
        phone.network.holding = true;
        ignoreLoss(engine.sync());

        for (const { action, pick } of steps) {
          const messageId = log.all[pick % log.all.length]!.id;
          const change = (status: Message['status']) =>
            travelling.push(told(log.change(messageId, { status })));
          const event = pick % (travelling.length || 1);
          if (action === 'send') travelling.push(told(log.add()));
          if (action === 'hide') change('hidden');
          if (action === 'delete') change('deleted');
          if (action === 'restore') change('sent');
          if (action === 'react') {
            const count = pick + 1;
            const { changeSeq } = log.change(messageId, {
              reactions: [{ emoji: '🔥', count, mine: false }],
            });
            travelling.push((copy) =>
              receiveTallies(copy, [{ messageId, changeSeq, counts: { '🔥': count } }]),
            );
          }
          if (['hear', 'repeat'].includes(action) && travelling[event])
            engine.apply(travelling[event]);
          if (['hear', 'miss'].includes(action)) travelling.splice(event, 1);
          if (action === 'sync') ignoreLoss(engine.sync());
          if (action === 'distrust') engine.distrust();
          if (action === 'older') ignoreLoss(engine.loadOlder());
          if (action === 'newer') ignoreLoss(engine.loadNewer());
          if (action === 'reply') held.shift()?.deliver();
          if (action === 'lose') held.shift()?.lose();
          if (action === 'reopen') engine.abandon();
          await settle();
        }

        phone.network.holding = false;
        held.forEach((reply) => reply.deliver());
        await engine.sync();
        travelling.forEach((late) => engine.apply(late));
        while (phone.history().floorSeq > 0) await engine.loadOlder();
        while (phone.history().ceilingSeq) await engine.loadNewer();

        expect(phone.history().messages).toEqual(log.shown.filter(belongs));
      }),
      { seed: 20300614, numRuns: 100 },
    );
  },
);
