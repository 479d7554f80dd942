import { pathOf, type Client } from '../support/client';
import type { Rules, Samples } from './kit';
import * as account from './routes/account';
import * as chat from './routes/chat';
import * as feed from './routes/feed';
import * as links from './routes/links';
import * as moderation from './routes/moderation';
import * as parties from './routes/parties';
import * as people from './routes/people';

const areas = [account, feed, people, parties, chat, links, moderation];

export const samples: Samples = Object.assign({}, ...areas.map((area) => area.samples));
export const rules: Rules = Object.assign({}, ...areas.map((area) => area.rules));

export function sendAs(
  caller: Client,
  key: string,
  parts: { params?: any; query?: any; body?: any },
) {
  return caller.request(key.split(' ')[0]!, pathOf(key, parts), parts.body);
}
