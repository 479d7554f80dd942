import type { Message, MessagePage } from '@nightlife/contract/schemas/chat';
import * as fc from 'fast-check';
import { ChatLog } from '../../../test/chat-fixtures';
import { ChatEngine, MAX_REACH, STORED_MESSAGES } from './chat-engine';
import { pinnedMessage, type ChatHistory } from './history';

/** A device whose replies can be held back or lost after the server has read them. */
function device(log: ChatLog) {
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
      fetchMessages: (before) => reply(log.messages(before)),
      fetchChanges: (after) => reply(log.changes(after)),
    },
    { read: () => stored, write: (history) => (stored = history) },
  );
  const hear = (message: Message) =>
    message.changeSeq === message.seq
      ? engine.receive(message)
      : engine.receiveStatus({ ...message, messageId: message.id });
  return {
    engine,
    network,
    held,
    hear,
    close: engine.open(),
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

it('opens as far back as the last read message, unless that is out of reach', async () => {
  const near = device(logOf(12));
  await near.engine.sync();
  near.engine.resumeAt(5);
  await near.engine.sync();
  expect(near.seqs()).toEqual([4, 5, 6, 7, 8, 9, 10, 11, 12]);

  const far = device(logOf(MAX_REACH + 10));
  far.engine.resumeAt(5);
  await far.engine.sync();
  expect(far.network.requests).toBe(1);
});

it('pages back to a quoted message, and gives up on one that is out of reach', async () => {
  const log = logOf(MAX_REACH + 400, 100);
  const phone = device(log);
  await phone.engine.sync();

  expect(await phone.engine.loadBackTo(log.all.at(-150)!.id)).toBe(true);
  expect(phone.seqs()).toHaveLength(200);
  expect(await phone.engine.loadBackTo(log.all[0]!.id)).toBe(false);
  expect(phone.seqs()).toHaveLength(200 + MAX_REACH);
});

it('opens on the newest page and pages back to the start', async () => {
  const phone = device(logOf(7));
  await phone.engine.sync();
  expect(phone.seqs()).toEqual([5, 6, 7]);

  await Promise.all([phone.engine.loadOlder(), phone.engine.loadOlder()]);
  expect(phone.seqs()).toEqual([2, 3, 4, 5, 6, 7]);

  await phone.engine.loadOlder();
  expect(phone.history()).toMatchObject({ floorSeq: 0, messages: { length: 7 } });
});

it('takes consecutive live messages without a request, and each only once', async () => {
  const log = logOf(1);
  const phone = device(log);
  await phone.engine.sync();

  const message = log.add();
  phone.hear(message);
  phone.hear(message);
  await phone.engine.fillGap();

  expect(phone.seqs()).toEqual([1, 2]);
  expect(phone.network.requests).toBe(1);
});

it('notices a skipped number and fetches what it missed', async () => {
  const log = logOf(1);
  const phone = device(log);
  await phone.engine.sync();

  log.add();
  phone.hear(log.add());
  expect(phone.engine.isBehind).toBe(true);
  await phone.engine.fillGap();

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
  phone.hear(log.setStatus('message-2', 'hidden'));
  phone.network.holding = false;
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

  expect(phone.seqs()).toEqual([501, 502, 503]);
  expect(phone.network.requests).toBeLessThan(10);
});

it('keeps a bounded copy of a chat that is not on screen', async () => {
  const log = logOf(1);
  const phone = device(log);
  await phone.engine.sync();
  phone.close();

  for (let index = 0; index < 200; index += 1) phone.hear(log.add());

  expect(phone.history().messages).toEqual(log.shown.slice(-STORED_MESSAGES));
});

it('stores nothing once access is lost', async () => {
  const phone = device(logOf(2));
  phone.network.holding = true;
  const syncing = phone.engine.sync();
  await settle();
  phone.engine.forget();
  phone.held.shift()!.deliver();

  await expect(syncing).rejects.toThrow();
  expect(phone.history()).toBeUndefined();
});

it('moves the pin back when the latest announcement is removed', async () => {
  const log = new ChatLog();
  const first = log.add({ isAnnouncement: true });
  const second = log.add({ isAnnouncement: true });
  const phone = device(log);
  await phone.engine.sync();
  expect(pinnedMessage(phone.history(), second)).toEqual(second);

  phone.hear(log.setStatus(second.id, 'deleted'));
  expect(pinnedMessage(phone.history(), second)).toEqual(first);

  phone.hear(log.setStatus(first.id, 'hidden'));
  expect(pinnedMessage(phone.history(), first)).toBeNull();
});

it("ends with the server's messages whatever is lost, repeated, delayed or reordered", async () => {
  const step = fc.record({
    action: fc.constantFrom(
      ...([
        'send',
        'send',
        'send',
        'delete',
        'hide',
        'restore',
        'hear',
        'hear',
        'repeat',
        'miss',
      ] as const),
      ...(['sync', 'fill', 'older', 'older', 'reply', 'reply', 'reply', 'lose', 'reopen'] as const),
    ),
    pick: fc.nat(50),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 120, size: 'max' }), async (steps) => {
      const log = logOf(8);
      const phone = device(log);
      const { engine, held } = phone;
      const travelling: Message[] = [];
      const ignoreLoss = (request: Promise<unknown>) => void request.catch(() => undefined);
      phone.network.holding = true;
      ignoreLoss(engine.sync());

      for (const { action, pick } of steps) {
        const target = log.all[pick % log.all.length]!.id;
        const event = pick % (travelling.length || 1);
        if (action === 'send') travelling.push(log.add());
        if (action === 'hide') travelling.push(log.setStatus(target, 'hidden'));
        if (action === 'delete') travelling.push(log.setStatus(target, 'deleted'));
        if (action === 'restore') travelling.push(log.setStatus(target, 'sent'));
        if (action === 'hear') travelling.splice(event, 1).forEach(phone.hear);
        if (action === 'repeat') travelling.slice(event, event + 1).forEach(phone.hear);
        if (action === 'miss') travelling.splice(event, 1);
        if (action === 'sync') ignoreLoss(engine.sync());
        if (action === 'fill') ignoreLoss(engine.fillGap());
        if (action === 'older') ignoreLoss(engine.loadOlder());
        if (action === 'reply') held.shift()?.deliver();
        if (action === 'lose') held.shift()?.lose();
        if (action === 'reopen') {
          phone.close();
          phone.close = engine.open();
        }
        await settle();
      }

      phone.network.holding = false;
      held.forEach((reply) => reply.deliver());
      await engine.sync();
      travelling.forEach(phone.hear);
      while (phone.history().floorSeq > 0) await engine.loadOlder();

      expect(phone.history().messages).toEqual(log.shown);
      expect(engine.isBehind).toBe(false);
    }),
    { seed: 20300614, numRuns: 150 },
  );
});
