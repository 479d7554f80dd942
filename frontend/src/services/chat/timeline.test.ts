import type { Message } from '@nightlife/contract/schemas/chat';
import { aMessage, chatPerson } from '../../../test/chat-fixtures';
import { EMPTY_HISTORY } from './history';
import { buildTimeline, type TimelineRow, type QueuedMessage } from './timeline';

const me = chatPerson('Ada');

function rowsOf(messages: Message[], options: Partial<Parameters<typeof buildTimeline>[0]> = {}) {
  const history = { ...EMPTY_HISTORY, ...options.history, messages };
  return buildTimeline({ queued: [], viewerId: me.id, unread: null, ...options, history });
}

const outline = (rows: TimelineRow[]) =>
  rows.map((row) => ('startsGroup' in row ? (row.startsGroup ? 'first' : 'next') : row.kind));

const at = (day: number, hour: number, minute = 0) => ({
  createdAt: new Date(2030, 5, day, hour, minute).toISOString(),
});

it('groups a sender until a pause, another sender, an announcement or a new day', () => {
  const rows = rowsOf([
    aMessage(1, at(14, 23, 0)),
    aMessage(2, at(14, 23, 1)),
    aMessage(3, at(14, 23, 30)),
    aMessage(4, { ...at(14, 23, 31), isAnnouncement: true }),
    aMessage(5, { ...at(14, 23, 59), sender: me }),
    aMessage(6, { ...at(15, 0, 0), sender: me }),
  ]);

  expect(outline(rows).join(' ')).toBe('day first next first first first day first');
});

it('marks the first unread message from someone else, and none that came later', () => {
  const messages = [aMessage(1), aMessage(2, { sender: me }), aMessage(3), aMessage(4)];

  expect(outline(rowsOf(messages, { unread: { after: 1, upTo: 4 } })).indexOf('unread')).toBe(3);
  expect(outline(rowsOf(messages, { unread: { after: 1, upTo: 2 } }))).not.toContain('unread');
});

it('turns a queued message into the stored one under the same key', () => {
  const stored = aMessage(1, { sender: me, clientId: 'mine' });
  const queued: QueuedMessage[] = [
    {
      id: 'mine',
      kind: 'message',
      lane: 'chat',
      payload: stored,
      queuedAt: 0,
      hasPhoto: false,
      state: 'queued',
    },
  ];

  expect(rowsOf([], { queued }).slice(1)).toMatchObject([{ kind: 'queued', key: 'mine' }]);
  expect(rowsOf([stored], { queued }).slice(1)).toMatchObject([{ kind: 'sent', key: 'mine' }]);
});

it('changes no existing row when older messages load', () => {
  const all = [1, 2, 3, 4, 5, 6].map((seq) => aMessage(seq));
  const before = rowsOf(all.slice(3), { history: { ...EMPTY_HISTORY, floorSeq: 4 } });

  expect(before).toHaveLength(2);
  expect(rowsOf(all).slice(-before.length)).toEqual(before);
});

it('flags a reply whose original was removed', () => {
  const reply = aMessage(2, { replyTo: { id: 'gone', sender: me, body: 'secret' } });
  const rows = rowsOf([reply], { history: { ...EMPTY_HISTORY, removedAt: { gone: 3 } } });

  expect(rows.at(-1)).toMatchObject({ replyRemoved: true });
});
