import { DAY_MS } from '@nightlife/contract/limits';
import { addDays, fromWallClock, toWallClock } from '@nightlife/contract/rules/nights';
import { tablePackageInput, ticketTypeInput } from '@nightlife/contract/schemas/offer';
import type { Party } from '@nightlife/contract/schemas/party';
import type { Context } from '../../context';
import { forbidden } from '../../errors';
import { copyPhoto } from '../media/photos';
import type { Actor } from '../visibility/actor';
import { getParty } from './party-view';
import { createParty } from './save-party';

const WEEK_DAYS = 7;

const newTicketTypes = ticketTypeInput.omit({ id: true }).array();
const newTablePackages = tablePackageInput.omit({ id: true }).array();

/** A week later on the venue's clock, or as many weeks as it takes to lie ahead. */
function nextTimes(context: Context, party: Party): Pick<Party, 'startsAt' | 'endsAt'> {
  const { timeZone } = party.venue;
  const daysAgo = (+context.clock.now() - Date.parse(party.startsAt)) / DAY_MS;
  const days = WEEK_DAYS * Math.max(1, Math.ceil(daysAgo / WEEK_DAYS));
  const later = (instant: string): string => {
    const [date = '', time] = toWallClock(instant, timeZone).split('T');
    return fromWallClock(`${addDays(date, days)}T${time}`, timeZone).toISOString();
  };
  return { startsAt: later(party.startsAt), endsAt: later(party.endsAt) };
}

/** The copy is the caller's own draft. Co-hosts agreed to one night, so they are not invited. */
export async function duplicateParty(
  context: Context,
  viewer: Actor,
  partyId: string,
  clientId: string,
): Promise<Party> {
  const party = await getParty(context, viewer, partyId);
  const { title, description, currency, flyerKey, myRole } = party;
  if (!myRole) throw forbidden('Only a host can duplicate this party.');
  return createParty(context, viewer, {
    ...nextTimes(context, party),
    clientId,
    title,
    description,
    currency,
    myRole,
    status: 'draft',
    venueId: party.venue.id,
    flyerKey: flyerKey && (await copyPhoto(context, viewer.id, flyerKey)),
    ticketTypes: newTicketTypes.parse(party.ticketTypes),
    tablePackages: newTablePackages.parse(party.tablePackages),
  });
}
