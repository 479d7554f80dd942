import { isLocal } from '@nightlife/contract/rules/distance';
import { partyListsWatch, type PartyListsWatch } from '@nightlife/contract/schemas/party';
import { partyChatRoom } from '../services/chat/chat-events';
import { groupRoom } from '../services/live/events';
import { screenRoom } from '../services/live/watchers';
import type { PartyNews } from '../services/parties/party-events';
import type { PartyFacts } from '../services/parties/party-view';
import { socketsIn } from './rooms';
import { onClientEvent, type LiveServer, type LiveSocket } from './socket';

type Place = NonNullable<PartyNews['formerVenue']>;

const LISTS_ROOM = 'party-lists';
const watches = new WeakMap<LiveSocket, PartyListsWatch>();

export const watchPartyLists = onClientEvent('parties.watch', partyListsWatch, (call) => {
  const { socket, payload } = call;
  watches.set(socket, payload);
  void socket[payload.area || payload.mine ? 'join' : 'leave'](LISTS_ROOM);
});

export const membersRoom = (partyId: string): string => groupRoom(partyChatRoom(partyId));

function areaHolds(area: PartyListsWatch['area'], place: Place): boolean {
  if (!area) return false;
  const { scope, lat = 0, lng = 0 } = area;
  return scope === 'global' || isLocal({ lat, lng }, place);
}

interface Reach {
  /** Whether Today or This Week can hold the party, or did until now. */
  inAreaLists: boolean;
  formerVenues?: Place[];
}

/** This server's sockets that have a party on screen, before each viewer's own rules are applied. */
export function onlookersOf(
  io: LiveServer,
  { party, venue, hostIds }: PartyFacts,
  { inAreaLists, formerVenues = [] }: Reach,
): LiveSocket[] {
  const wasEverListed = party.status === 'published' || party.listedAt !== null;
  const places = wasEverListed ? [venue, ...formerVenues] : [];
  const members = membersRoom(party.id);
  const onLists = socketsIn(io, LISTS_ROOM).filter((socket) => {
    const { area, mine } = watches.get(socket)!;
    if (mine && (socket.rooms.has(members) || hostIds.includes(socket.data.viewer.id))) return true;
    return inAreaLists && places.some((place) => areaHolds(area, place));
  });
  const rooms = [screenRoom('party', party.id), ...places.map(({ id }) => screenRoom('venue', id))];
  return [...new Set([...onLists, ...rooms.flatMap((room) => socketsIn(io, room))])];
}
