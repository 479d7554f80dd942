import { DAY_MS } from '@nightlife/contract/limits';
import { addDays, fromWallClock, nightOf, nightStart } from '@nightlife/contract/rules/nights';
import type { Party } from '@nightlife/contract/schemas/party';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { parties } from '../../db/schema/parties';
import { updateMembership } from '../../services/chat/chat-settings';
import { sendOwnCopies } from '../../services/chat/conversation-events';
import { getConversation } from '../../services/chat/conversations';
import { writeReactions } from '../../services/chat/reactions';
import { sendMessage } from '../../services/chat/send-message';
import { newId } from '../../services/plumbing/ids';
import { storePhoto } from '../../services/media/photos';
import { placeOrder } from '../../services/orders/place-order';
import { receiveWebhook } from '../../services/orders/settle-payment';
import { acceptHosting } from '../../services/parties/hosting';
import { setRsvp } from '../../services/parties/rsvp';
import { createParty } from '../../services/parties/save-party';
import { finishSession } from '../payments/stand-in-provider';
import { drawFlyer } from '../pictures/artwork';
import { addExtras, makeSmallTalk } from './big-chat';
import type { Night } from './night';
import { CHATTER, FULL_HOUSE, HEADLINE, OPENING, type Billing, type Line } from './programme';
import { inThePast, unlessRefused, withoutAlerts } from './stagecraft';
import type { Member, Troupe } from './troupe';

const CURRENCIES: [timeZonePrefix: string, currency: string][] = [
  ['Europe/London', 'GBP'],
  ['Europe/', 'EUR'],
];
const ANNOUNCED_MINUTES_AGO = 180;

export interface Bill {
  host: Member;
  performer: Member;
  guests: Member[];
}

type Cast = Bill & Partial<Pick<Troupe, 'leo' | 'maya'>>;

async function say(
  context: Context,
  { conversationId }: Party,
  lines: Line[],
  cast: Cast,
  beforeEach?: (minutesAgo: number) => Promise<void>,
): Promise<void> {
  const idAt = new Map<number | undefined, string>();
  for (const { minutesAgo, speaker, answers, reactions = [], ...line } of lines) {
    await beforeEach?.(minutesAgo);
    const sender = typeof speaker === 'number' ? cast.guests[speaker] : cast[speaker];
    if (!sender) continue;
    const input = { ...line, clientId: newId(), replyToId: idAt.get(answers) };
    const message = await inThePast(context, minutesAgo, (past) =>
      unlessRefused(sendMessage(past, sender, conversationId, input)),
    );
    if (!message) continue;
    idAt.set(minutesAgo, message.id);
    const wishes = cast.guests
      .slice(0, reactions.length)
      .map(({ id }, n) => ({ userId: id, messageId: message.id, emoji: reactions[n] ?? null }));
    if (wishes.length > 0) await writeReactions(context, wishes);
    // She has been away since, which leaves her something to catch up on.
    if (speaker === 'maya') {
      await updateMembership(context, sender, conversationId, { lastReadSeq: message.seq });
    }
  }
}

async function fillChat(context: Context, party: Party, cast: Cast): Promise<void> {
  const { memberCount } = await getConversation(context, cast.host, party.conversationId);
  const extras = await addExtras(context, party, FULL_HOUSE.members - memberCount);
  const end = CHATTER.at(-1)?.minutesAgo ?? 0;
  let from = OPENING.at(-1)?.minutesAgo ?? 0;
  let left = FULL_HOUSE.messages - OPENING.length - CHATTER.length;
  await say(context, party, CHATTER, cast, async (to) => {
    const count = Math.round((left * (from - to)) / (from - end));
    await makeSmallTalk(context, party, extras, { count, from, to });
    left -= count;
    from = to;
  });
}

/** Gives nothing when that night's party is listed already. */
export async function announceParty(
  context: Context,
  night: Night,
  billing: Billing,
  { host, performer, guests }: Bill,
): Promise<Party | undefined> {
  const venue = night[billing.spot];
  const date = addDays(nightOf(context.clock.now(), venue.timeZone), billing.inNights);
  const startsAt = fromWallClock(`${date}T${billing.startsAt}`, venue.timeZone);
  if (
    await context.db.$count(
      parties,
      and(eq(parties.venueId, venue.id), eq(parties.startsAt, startsAt)),
    )
  )
    return undefined;

  const turn = Date.parse(date) / DAY_MS + venue.name.length;
  const title = billing.titles[turn % billing.titles.length] ?? venue.name;
  const flyerKey = await storePhoto(context, host.id, await drawFlyer(title, billing.palette));
  return inThePast(context, ANNOUNCED_MINUTES_AGO, async (past) => {
    const party = await createParty(past, host, {
      clientId: newId(),
      venueId: venue.id,
      title,
      description: billing.description,
      startsAt: startsAt.toISOString(),
      endsAt: nightStart(addDays(date, 1), venue.timeZone).toISOString(),
      status: 'published',
      flyerKey,
      coHosts: [{ username: performer.username, role: 'performer' }],
      currency: CURRENCIES.find(([prefix]) => venue.timeZone.startsWith(prefix))?.[1] ?? 'USD',
      ticketTypes: billing.ticketTypes,
      tablePackages: billing.tablePackages,
    });
    await unlessRefused(acceptHosting(past, performer, party.id));
    for (const guest of guests) await unlessRefused(setRsvp(past, guest, party.id, 'going'));
    await say(context, party, OPENING, { host, performer, guests });
    return party;
  });
}

/** Tonight's big party, which the leads host and attend, with its chat and its sales. */
export async function throwHeadlineParty(
  context: Context,
  troupe: Troupe,
  night: Night,
  performer: Member,
): Promise<void> {
  const { maya, leo, zara: host } = troupe;
  const guests = troupe.crowd.slice(0, HEADLINE.guests);
  const party = await announceParty(context, night, HEADLINE, {
    host,
    performer,
    guests: [...guests, leo, maya],
  });
  if (!party) return;

  await withoutAlerts(context, [maya, leo], party.conversationId, () =>
    fillChat(context, party, { host, performer, guests, leo, maya }),
  );
  // The small talk came with no events, and a lead may have the app open.
  await sendOwnCopies(context, party.conversationId, [maya.id, leo.id, host.id]);

  // An operator's own payment module would take real money.
  if (context.config.PAYMENT_MODULE) return;
  const [earlyBird, general] = party.ticketTypes;
  const purchases = [
    { buyer: maya, item: earlyBird, kind: 'ticket', quantity: 2 },
    { buyer: guests[0], item: earlyBird, kind: 'ticket', quantity: 1 },
    { buyer: guests[1], item: general, kind: 'ticket', quantity: 4 },
    { buyer: guests[2], item: party.tablePackages[0], kind: 'table', quantity: 1, partySize: 5 },
  ] as const;
  for (const { buyer, item, ...wanted } of purchases) {
    if (!buyer || !item) continue;
    const order = await unlessRefused(
      placeOrder(context, buyer, {
        clientId: newId(),
        partyId: party.id,
        itemId: item.id,
        ...wanted,
      }),
    );
    if (order) await receiveWebhook(context, await finishSession(context, order.id, 'paid'));
  }
}
