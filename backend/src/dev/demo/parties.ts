import { DAY_MS } from '@nightlife/contract/limits';
import { addDays, fromWallClock, nightOf, nightStart } from '@nightlife/contract/rules/nights';
import type { Party } from '@nightlife/contract/schemas/party';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { parties } from '../../db/schema/parties';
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
import type { Night } from './night';
import { CHATTER, HEADLINE, OPENING, type Billing, type Line } from './programme';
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

async function say(
  context: Context,
  { conversationId }: Party,
  lines: Line[],
  cast: Bill & { leo?: Member },
): Promise<void> {
  for (const { minutesAgo, speaker, ...message } of lines) {
    const sender = typeof speaker === 'number' ? cast.guests[speaker] : cast[speaker];
    if (!sender) continue;
    await inThePast(context, minutesAgo, (past) =>
      unlessRefused(sendMessage(past, sender, conversationId, { clientId: newId(), ...message })),
    );
  }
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
    say(context, party, CHATTER, { host, performer, guests, leo }),
  );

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
