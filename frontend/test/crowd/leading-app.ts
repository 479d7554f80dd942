// The app's data layer under Node, as the benchmark's crowd copies it. Vitest runs this file only
// for the stand-ins of ../sync/setup.ts.
import type { Conversation } from '@nightlife/contract/schemas/chat';
import { once } from 'node:events';
import { get, type IncomingMessage } from 'node:http';
import { json } from 'node:stream/consumers';
import { createElement, useEffect } from 'react';
import { create } from 'react-test-renderer';
import { it } from 'vitest';
import { useFriends } from '../../src/components/chat/use-friends';
import { useUnreadActivity } from '../../src/queries/activity';
import { heldChat } from '../../src/queries/chat-cache';
import { useChatHistory } from '../../src/queries/chat-history';
import { useReadMark } from '../../src/queries/chat-membership';
import { useConversation, useUnreadTotal } from '../../src/queries/conversations';
import { DataProvider } from '../../src/queries/DataProvider';
import { useFeed } from '../../src/queries/feed';
import { useHostedParties, useLivePartyLists, useParties } from '../../src/queries/party-lists';
import { usePlaces } from '../../src/queries/places';
import { useLiveRadar } from '../../src/queries/radar';
import { useRequestCount } from '../../src/queries/radar-edits';
import { useVenueReading } from '../../src/queries/venues';
import { signIn } from '../../src/services/session/session';
import { chooseCity, chooseScope } from '../../src/store/slices/view';
import { fallQuiet } from '../sync/carried';
import { network } from '../sync/network';
import type { Cue } from './cue';

function FeedTab() {
  useUnreadTotal();
  useRequestCount();
  useUnreadActivity();
  useFeed(false);
  usePlaces('hot');
  return null;
}

function ChatRoom({ chat }: { chat: Conversation }) {
  useFriends();
  useChatHistory(chat.id);
  useVenueReading(chat.party?.venueId);
  useReadMark(chat, chat.lastMessage?.seq ?? 0, true);
  return null;
}

function ChatScreen({ id }: { id: string }) {
  const chat = heldChat(useConversation(id).data);
  return chat ? createElement(ChatRoom, { chat }) : null;
}

function OlderPosts() {
  const { fetchNextPage } = useFeed(false);
  useEffect(() => void fetchNextPage(), [fetchNextPage]);
  return null;
}

function NearestPlaces() {
  usePlaces('near');
  return null;
}

function Radar() {
  useLiveRadar(true);
  return null;
}

function Parties() {
  useHostedParties();
  useLivePartyLists(true);
  useParties('today', 0);
  return null;
}

const SCREENS = {
  olderPosts: OlderPosts,
  nearestPlaces: NearestPlaces,
  radar: Radar,
  parties: Parties,
};

async function nextCue() {
  const [response] = await once(get(`${network.server.url}/cue`), 'response');
  return (await json(response as IncomingMessage)) as Cue | null;
}

it('follows its cues', { timeout: 0 }, async () => {
  network.server = { url: process.env.RECORDER_URL! };
  let tree: ReturnType<typeof create> | undefined;
  for (let cue = await nextCue(); cue; cue = await nextCue()) {
    const chat = cue.chatId && createElement(ChatScreen, { id: cue.chatId });
    const other = cue.screen && createElement(SCREENS[cue.screen]);
    const screens = createElement(DataProvider, null, createElement(FeedTab), chat, other);
    if (tree) tree.update(screens);
    else {
      await signIn({ accessToken: process.env.ACCESS_TOKEN!, refreshToken: 'never needed' });
      const { scope, lat, lng } = cue.view;
      if (lat !== undefined && lng !== undefined)
        chooseCity({ name: 'Here', country: '', lat, lng });
      chooseScope(scope);
      tree = create(screens);
    }
    if (cue.dropsSocket) network.dropSocket();
    await fallQuiet();
  }
  tree?.unmount();
});
