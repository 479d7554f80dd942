import { and, eq, inArray } from 'drizzle-orm';
import { memberships } from '../../src/db/schema/chat';
import { rsvps } from '../../src/db/schema/parties';
import { posts } from '../../src/db/schema/posts';
import { friendships } from '../../src/db/schema/relationships';
import { users } from '../../src/db/schema/users';
import { cachesStale } from '../../src/services/plumbing/signals';
import type { Night } from './night';

/** That a person made a post, or said that they are going to a party. */
export interface Fact {
  kind: 'post' | 'rsvp';
  userId: string;
  itemId: string;
  /** The texts by which a payload can name the post or the party. */
  marks: string[];
  /** Those who were entitled to know it at any moment. */
  knownTo: Set<string>;
}

/** Keeps track of who may know what, from the stored rows and without the policy's code. */
export class Facts {
  private readonly byKey = new Map<string, Fact>();

  /** For each event, how many of the facts there were once the step that it arrived in was done. */
  private readonly factCounts = new Map<unknown, number>();

  constructor(private readonly night: Night) {}

  get all() {
    return [...this.byKey.values()];
  }

  /** Call it after every step. */
  async update() {
    const { server, people, parties, hideout, spoken } = this.night;
    const { db } = server.context;
    const ids = people.map(({ id }) => id);
    const links = await db
      .select()
      .from(friendships)
      .where(and(inArray(friendships.userId, ids), eq(friendships.state, 'friends')));
    const note = (found: Omit<Fact, 'knownTo'>, isPublic: boolean) => {
      const key = found.userId + found.itemId;
      const friendIds = links
        .filter(({ userId }) => userId === found.userId)
        .map((link) => link.otherId);
      const knownTo = [
        ...(this.byKey.get(key)?.knownTo ?? []),
        found.userId,
        ...(isPublic ? ids : friendIds),
      ];
      this.byKey.set(key, { ...found, knownTo: new Set(knownTo) });
    };

    for (const { id, author, photoKey, venue, named } of this.night.posts) {
      const marks = [id, photoKey, ...(venue.id === hideout.id ? [venue.id, venue.name] : [])];
      note({ kind: 'post', userId: author!.id, itemId: id, marks }, named);
    }
    const answers = await db
      .select({ userId: rsvps.userId, partyId: rsvps.partyId, isListed: users.listedAsGoing })
      .from(rsvps)
      .innerJoin(users, eq(users.id, rsvps.userId))
      .where(inArray(rsvps.userId, ids));
    for (const { userId, partyId, isListed } of answers) {
      const { id, conversationId, title } = parties.find((party) => party.id === partyId)!;
      note(
        { kind: 'rsvp', userId, itemId: id, marks: [id, conversationId, title] },
        isListed || spoken.has(userId + id),
      );
    }
    for (const event of this.night.sockets.flatMap((socket) => socket.events)) {
      if (!this.factCounts.has(event)) this.factCounts.set(event, this.byKey.size);
    }
  }

  /** An event that came before a post or an RSVP cannot have given it away. */
  asOf(event: unknown, facts: Fact[]): Fact[] {
    const keys = [...this.byKey.keys()].slice(0, this.factCounts.get(event));
    return facts.filter(({ userId, itemId }) => keys.includes(userId + itemId));
  }

  /** A venue is no secret to someone who knows of another post that the person made there. */
  keptFrom(viewerId: string): Fact[] {
    const known = this.all.filter(({ knownTo }) => knownTo.has(viewerId));
    return this.all
      .filter((fact) => !known.includes(fact))
      .map((fact) => ({
        ...fact,
        marks: fact.marks.filter(
          (mark) =>
            !known.some(({ userId, marks }) => userId === fact.userId && marks.includes(mark)),
        ),
      }));
  }
}

/**
 * What someone writes or shares in a chat is their own telling, and not the server's. So is a named
 * post on a party's page, which says nothing of an RSVP.
 */
function isOwnTelling(node: object, field: string, kind: Fact['kind']) {
  if (field === 'author') return kind === 'rsvp';
  return (
    ['body', 'card'].includes(field) && (Reflect.get(node, 'conversationId') || 'sender' in node)
  );
}

/** The texts that stand together: each item of each list, with all that encloses it. */
function* passagesOf(payload: unknown, kind: Fact['kind'], around: string): Generator<string> {
  const texts = [around];
  const items: unknown[] = [];
  const read = (node: unknown) => {
    if (Array.isArray(node)) items.push(...node);
    else if (typeof node === 'string') texts.push(node);
    else if (node && typeof node === 'object' && !Buffer.isBuffer(node)) {
      for (const [field, value] of Object.entries(node))
        if (!isOwnTelling(node, field, kind)) read(value);
    }
  };
  read(payload);
  const passage = texts.join(' ');
  yield passage;
  for (const item of items) yield* passagesOf(item, kind, passage);
}

/** The facts whose person and item stand together in a payload, or in it and the id asked for. */
export function factsTiedIn(night: Night, facts: Fact[], payload: unknown, askedFor = '') {
  const [post, rsvp] = [
    [...passagesOf(payload, 'post', askedFor)],
    [...passagesOf(payload, 'rsvp', askedFor)],
  ];
  return facts.filter(({ kind, userId, marks }) =>
    (kind === 'post' ? post : rsvp).some((passage) =>
      [marks, night.names.get(userId)!].every((texts) =>
        texts.some((text) => passage.includes(text)),
      ),
    ),
  );
}

/** Runs `look` while each secret belongs to a double of its person, whom nobody knows. */
export async function withDoubles<Result>(
  night: Night,
  secrets: Fact[],
  doubles: Map<string, string>,
  look: () => Promise<Result>,
) {
  const { context } = night.server;
  async function handOver(isBack: boolean) {
    for (const { kind, userId: realId, itemId } of secrets) {
      const [from, userId] = isBack
        ? [doubles.get(realId)!, realId]
        : [realId, doubles.get(realId)!];
      if (kind === 'post') {
        await context.db.update(posts).set({ userId }).where(eq(posts.id, itemId));
        continue;
      }
      const { conversationId } = night.parties.find(({ id }) => id === itemId)!;
      await context.db
        .update(rsvps)
        .set({ userId })
        .where(and(eq(rsvps.partyId, itemId), eq(rsvps.userId, from)));
      await context.db
        .update(memberships)
        .set({ userId })
        .where(and(eq(memberships.conversationId, conversationId), eq(memberships.userId, from)));
    }
    cachesStale.send(context, null);
  }
  await handOver(false);
  return look().finally(() => handOver(true));
}
