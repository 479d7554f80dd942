import type { Context } from '../context';
import { createBatcher } from '../services/live/batch';
import { userRoom } from '../services/live/events';
import { screenRoom } from '../services/live/watchers';
import { readOffers, type PartyOffers } from '../services/offers/read-offers';
import {
  goingCountChanged,
  partyNews,
  stockChanged,
  type PartyNews,
} from '../services/parties/party-events';
import { readAngles, readFacts, toParty, type PartyFacts } from '../services/parties/party-view';
import { batchesOf } from '../services/plumbing/batches';
import { groupBy } from '../services/plumbing/group-by';
import { membersRoom, onlookersOf } from './party-watchers';
import { socketsIn } from './rooms';
import type { LiveServer, LiveSocket } from './socket';

const NEWS_INTERVAL_MS = 500;
/** Counts and stock go to a whole crowd, where each event costs as much as a chat message. */
const COUNT_INTERVAL_MS = 2000;
/** Other requests get the database between one lot of viewers and the next. */
const VIEWERS_PER_QUERY = 100;

const viewerOf = (socket: LiveSocket): string => socket.data.viewer.id;

/** Sends each party's changes, in batches, to this server's sockets. */
export class PartyEvents {
  constructor(
    private readonly context: Context,
    private readonly io: LiveServer,
  ) {}

  start(): void {
    const { context } = this;
    const addNews = createBatcher<PartyNews>(context, NEWS_INTERVAL_MS, async (batch) => {
      for (const [id, news] of groupBy(batch, ({ partyId }) => partyId))
        await this.sendNews(id, news);
    });
    const addCount = createBatcher<string>(context, COUNT_INTERVAL_MS, async (partyIds) => {
      for (const partyId of partyIds) await this.sendCount(partyId);
    });
    // Stock joins the news, so that it cannot overtake an edit of the same offers.
    const addStock = createBatcher<string>(context, COUNT_INTERVAL_MS, (partyIds) =>
      partyIds.forEach((partyId) => addNews({ partyId, hasNewStock: true })),
    );
    stockChanged.listen(context, addStock);
    partyNews.listen(context, addNews);
    goingCountChanged.listen(context, addCount);
  }

  /** To Socket.IO, an empty list would mean everyone. */
  private to(sockets: LiveSocket[]): ReturnType<LiveServer['to']> | undefined {
    return sockets.length > 0 ? this.io.to(sockets.map(({ id }) => id)) : undefined;
  }

  private async factsOf(partyId: string): Promise<PartyFacts | undefined> {
    return this.io.sockets.sockets.size > 0 ? readFacts(this.context, partyId) : undefined;
  }

  private isThisWeek({ party }: PartyFacts): boolean {
    return party.weekFrom <= this.context.clock.now();
  }

  private async sendCount(partyId: string): Promise<void> {
    const facts = await this.factsOf(partyId);
    if (!facts) return;
    const { goingCount, goingVersion } = facts.party;
    const onlookers = onlookersOf(this.io, facts, { inAreaLists: this.isThisWeek(facts) });
    this.to(onlookers)?.emit('party.going', { partyId, goingCount, goingVersion });
  }

  private async sendNews(partyId: string, news: PartyNews[]): Promise<void> {
    const facts = await this.factsOf(partyId);
    if (!facts) return;
    const isForAll = news.some((item) => item.isForAll);
    const onlookers = onlookersOf(this.io, facts, {
      inAreaLists: isForAll || this.isThisWeek(facts),
      formerVenues: news.flatMap((item) => item.formerVenue ?? []),
    });
    const userIds = [
      ...news.flatMap((item) => item.userIds ?? []),
      ...(isForAll ? facts.hostIds : []),
    ];
    const readers = new Set([
      ...userIds.flatMap((userId) => socketsIn(this.io, userRoom(userId))),
      ...(isForAll
        ? [...onlookers, ...socketsIn(this.io, membersRoom(partyId))]
        : this.thoseShowingPeople(facts, news, onlookers)),
    ]);
    const shoppers = news.some((item) => item.hasNewStock) ? onlookers : [];
    if (readers.size + shoppers.length === 0) return;

    const offers = (await readOffers(this.context, [partyId]))(partyId);
    const { awaitingHostApproval, ...stock } = offers;
    this.to(shoppers)?.emit('party.stock', { partyId, ...stock });
    await this.sendParty(facts, offers, [...readers]);
  }

  private thoseShowingPeople(
    { party, lastFaceSince }: PartyFacts,
    news: PartyNews[],
    onlookers: LiveSocket[],
  ): LiveSocket[] {
    const named = new Set(news.flatMap((item) => item.onlookerIds ?? []));
    const changesPage = news.some(
      ({ isForPage, guestSinceMs }) =>
        isForPage || (guestSinceMs && guestSinceMs <= +(lastFaceSince ?? Infinity)),
    );
    return [
      ...onlookers.filter((socket) => named.has(viewerOf(socket))),
      ...(changesPage ? socketsIn(this.io, screenRoom('party', party.id)) : []),
    ];
  }

  private async sendParty(facts: PartyFacts, offers: PartyOffers, to: LiveSocket[]): Promise<void> {
    const { context } = this;
    const partyId = facts.party.id;
    const socketsOf = groupBy(to, viewerOf);
    for (const viewerIds of batchesOf([...socketsOf.keys()], VIEWERS_PER_QUERY)) {
      for (const angle of await readAngles(context, partyId, viewerIds)) {
        const sockets = this.to(socketsOf.get(angle.viewerId)!);
        if (angle.isVisible) {
          const party = toParty(context, facts, offers, angle);
          sockets?.emit('party.changed', { partyId, party, isListed: angle.isListed });
        } else {
          sockets?.emit('party.removed', { partyId });
        }
      }
    }
  }
}
