import type { AccountEvents } from './events/account';
import type { ChatClientEvents, ChatEvents } from './events/chat';
import type { FeedClientEvents, FeedEvents } from './events/feed';
import type { PartyClientEvents, PartyEvents } from './events/party';
import type { PeopleClientEvents, PeopleEvents } from './events/people';
import type { ApiErrorBody } from './schemas/common';

export type { Watched } from './events/feed';

/** What the server sends over Socket.IO. Each area's file gives its events' audiences. */
export interface LiveEvents
  extends AccountEvents, FeedEvents, PeopleEvents, ChatEvents, PartyEvents {
  /** To everyone who may have missed events: fetch again. */
  resync: Record<string, never>;
}

export type LiveEventName = keyof LiveEvents;

/** What the app sends. Each is acknowledged if it asks to be, and a new watch replaces the last of its kind. */
export interface ClientEvents
  extends FeedClientEvents, ChatClientEvents, PartyClientEvents, PeopleClientEvents {}

export type Acknowledgement = { ok: true } | ({ ok: false } & ApiErrorBody);
