import { nightOf, type CalendarDate } from '@nightlife/contract/rules/nights';
import type { PartyCard } from '@nightlife/contract/schemas/party';

export interface NightEntry {
  party: PartyCard;
  /** Null for tonight, whose date differs around the world. */
  night: CalendarDate | null;
  startsNight: boolean;
}

/**
 * Orders parties night by night. One still running from an earlier night counts as tonight's, and
 * one that has ended since the list was stored is left out.
 */
export function byNight(parties: PartyCard[], now: number): NightEntry[] {
  const zones = new Set(parties.map(({ venue }) => venue.timeZone));
  const tonightIn = new Map([...zones].map((zone) => [zone, nightOf(now, zone)]));
  return parties
    .filter(({ endsAt }) => Date.parse(endsAt) > now)
    .map((party) => {
      const night = nightOf(party.startsAt, party.venue.timeZone);
      return { party, night: night > tonightIn.get(party.venue.timeZone)! ? night : null };
    })
    .sort((a, b) => (a.night ?? '').localeCompare(b.night ?? ''))
    .map((entry, index, all) => ({ ...entry, startsNight: entry.night !== all[index - 1]?.night }));
}
