import { PARTY_RANGES } from '@nightlife/contract/enums';
import { isLocal } from '@nightlife/contract/rules/distance';
import { listedFrom } from '@nightlife/contract/rules/nights';
import type { Party, PartyCard } from '@nightlife/contract/schemas/party';
import type { QueryKey } from '@tanstack/react-query';
import { t } from 'i18next';
import { ApiError } from '../services/api/api-error';
import { serverNow } from '../services/api/server-clock';
import { placeInPages } from '../services/party/place-in-pages';
import { useSession } from '../store/slices/session';
import { currentArea } from './area';
import { wasAdmittedTo } from './orders';
import { changeItems, itemsOf, type Pages } from './paging';
import { patchQueries, queryClient } from './query-client';

export const partyKeys = {
  all: ['parties'],
  lists: ['parties', 'list'],
  area: (range: string, areaKey: string) => ['parties', 'list', range, areaKey],
  ofVenue: (venueId: string) => ['parties', 'list', 'venue', venueId],
  hosted: ['parties', 'list', 'hosted'],
  going: (when: 'coming' | 'past') => ['parties', 'list', 'going', when],
  details: ['parties', 'one'],
  one: (partyId: string) => ['parties', 'one', partyId],
};

type Counted = Pick<PartyCard, 'goingCount' | 'goingVersion'>;

/** Replies and events can overtake each other, so the later of two counts wins. */
export function withLaterCount<Card extends Counted>(card: Card, other: Counted | undefined): Card {
  if (!other || other.goingVersion <= card.goingVersion) return card;
  return { ...card, goingCount: other.goingCount, goingVersion: other.goingVersion };
}

export function patchCards(partyId: string, change: (card: PartyCard) => PartyCard | null): void {
  patchQueries<Pages<PartyCard>>({ queryKey: partyKeys.lists }, (list) =>
    itemsOf(list).some(({ id }) => id === partyId)
      ? changeItems(list, (cards) =>
          cards.flatMap((card) => (card.id === partyId ? (change(card) ?? []) : card)),
        )
      : list,
  );
}

function cardOf(party: Party): PartyCard {
  const { version, description, createdBy, conversationId, hosts, myRole, ...rest } = party;
  const { attendees, ticketTypes, tablePackages, awaitingHostApproval, isOnHold, ...card } = rest;
  return card;
}

const isOver = ({ endsAt }: PartyCard): boolean => Date.parse(endsAt) <= serverNow();

/** The server's order: what is to come, soonest first, then what is over, latest first. */
function comesBefore(a: PartyCard, b: PartyCard): boolean {
  if (isOver(a) !== isOver(b)) return isOver(b);
  const [first, second] = isOver(a) ? [b, a] : [a, b];
  return first.startsAt + first.id < second.startsAt + second.id;
}

/** Whether a list holds the party. Undefined where the phone cannot tell. */
function belongsIn(queryKey: QueryKey, party: Party, isListed?: boolean): boolean | undefined {
  const [kind, which] = queryKey.slice(partyKeys.lists.length);
  const { venue } = party;
  if (kind === 'hosted') return hostingOf(party) !== undefined;
  if (kind === 'going') {
    const isPast = which === 'past';
    const isMine = party.myRsvp === 'going' || (isPast && wasAdmittedTo(party.id));
    return isMine && party.status !== 'cancelled' && isOver(party) === isPast;
  }
  if (party.status !== 'published') return false;
  if (kind === 'venue') return which === venue.id && isListed;

  const range = PARTY_RANGES.find((name) => name === kind);
  if (!range || +listedFrom(party.startsAt, range, venue.timeZone) > serverNow()) return false;
  const { key, query, centre } = currentArea();
  if (which !== key || !query) return isListed && undefined;
  return (!centre || isLocal(centre, venue)) && isListed;
}

function hostingOf({ hosts }: Party): Party['hosts'][number] | undefined {
  return hosts.find(({ person }) => person.id === useSession.getState().userId);
}

/** Brings a party's page and every list up to date. A reply does not say whether it `isListed`. */
export function storeParty(party: Party, isListed?: boolean): void {
  const queryKey = partyKeys.one(party.id);
  if (queryClient.getQueryState(queryKey)?.error) queryClient.setQueryData(queryKey, party);
  patchQueries<Party>({ queryKey }, (known) =>
    known.version > party.version ? known : withLaterCount(party, known),
  );

  for (const { queryKey } of queryClient.getQueryCache().findAll({ queryKey: partyKeys.lists })) {
    const belongs = belongsIn(queryKey, party, isListed);
    const card = queryKey.includes('hosted')
      ? { ...cardOf(party), invited: !hostingOf(party)?.accepted }
      : cardOf(party);
    patchQueries<Pages<PartyCard>>({ queryKey, exact: true }, (list) => {
      const known = itemsOf(list).find(({ id }) => id === party.id);
      if (belongs ?? known) return placeInPages(list, withLaterCount(card, known), comesBefore);
      return known ? changeItems(list, (cards) => cards.filter((other) => other !== known)) : list;
    });
  }
}

/** Leaves its page as a fetch would: with no party, and saying that it is gone. */
export function removeParty(partyId: string): void {
  patchCards(partyId, () => null);
  const error = new ApiError({ status: 404, code: 'not_found', message: t('parties.gone') });
  const page = queryClient.getQueryCache().find({ queryKey: partyKeys.one(partyId) });
  page?.setState({ data: undefined, status: 'error', error, isInvalidated: true });
}
