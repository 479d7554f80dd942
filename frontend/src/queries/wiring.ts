import { wireSavedDrafts } from '../services/chat/saved-drafts';
import { wireConnection } from '../services/connection/connection';
import { onCatchUp, wireLiveEvents } from '../services/connection/live-events';
import { wireOutboxItems } from '../services/outbox/outbox-items';
import { wireSavedView } from '../services/session/saved-view';
import { wireSession } from '../services/session/session';
import { wireActivity } from './activity';
import { wireChatHistory } from './chat-history';
import { wireConversations } from './conversations';
import { wireFeed } from './feed';
import { wireLikes } from './likes';
import { wireMe } from './me';
import { wireMessageOutbox } from './message-outbox';
import { wireOrders } from './orders';
import { wireParties } from './parties';
import { wirePeople } from './people';
import { wirePersistedCache } from './persisted-cache';
import { wirePlaces } from './places';
import { wirePostOutbox } from './post-outbox';
import { wirePosts } from './posts';
import { wireProfiles } from './profiles';
import { wireRadar } from './radar';
import { wireRadarEdits } from './radar-edits';
import { wireReservations } from './reservations';
import { wireRsvps } from './rsvps';
import { wireVenues } from './venues';
import { refreshQueries } from './query-client';

let isWired = false;

/** Registers every live-event handler, outbox kind and saved store. They outlast accounts. */
export function wireDataLayer(): void {
  if (isWired) return;
  isWired = true;

  wireSession();
  wireLiveEvents();
  wireConnection();
  wireSavedView();
  wireOutboxItems();
  wirePersistedCache();
  wireMe();

  wireSavedDrafts();
  wireConversations();
  wireChatHistory();
  wireMessageOutbox();

  wirePosts();
  wireFeed();
  wirePlaces();
  wireLikes();
  wirePostOutbox();
  wireVenues();

  wireParties();
  wireRsvps();
  wireOrders();
  wireReservations();

  wirePeople();
  wireRadar();
  wireRadarEdits();
  wireProfiles();
  wireActivity();

  onCatchUp(() => refreshQueries());
}
