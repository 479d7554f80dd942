import type { RsvpStatus } from '@nightlife/contract/enums';
import type { Party, PartyCard } from '@nightlife/contract/schemas/party';
import { request } from '../services/api/request';
import { defineOutboxKind } from '../services/outbox/outbox';
import { askToNotify } from '../services/push/alerts';
import { chatLane } from './message-outbox';
import { acceptParty, refreshParty } from './parties';
import { showRefusal } from './refusals';

interface WantedRsvp {
  partyId: string;
  title: string;
  status: RsvpStatus;
  /** The count without the viewer, since a live count may or may not include their unsent answer. */
  othersCount: number;
}

const rsvpOutbox = defineOutboxKind<WantedRsvp, Party>('rsvp', {
  send: ({ payload: { partyId, status } }) =>
    request('PUT /parties/:id/rsvp', { params: { id: partyId }, body: { status } }),
  shape: { partyId: 'string', title: 'string', status: 'string', othersCount: 'number' },
  onSent: (party) => void acceptParty(party),
  onRefused(error, { payload: { partyId, title } }) {
    showRefusal(title, error);
    void refreshParty(partyId);
  },
});

const itemId = (partyId: string): string => `rsvp:${partyId}`;

/** The party with the viewer's unsent answer laid over it. */
export function useWithRsvp<Card extends PartyCard>(party: Card): Card & { isRsvpUnsent: boolean } {
  const wanted = rsvpOutbox.useItem(itemId(party.id))?.payload;
  if (!wanted) return { ...party, isRsvpUnsent: false };
  const goingCount = wanted.othersCount + Number(wanted.status === 'going');
  return { ...party, myRsvp: wanted.status, goingCount, isRsvpUnsent: true };
}

/** Whether a Not going waits to be sent, after which the party's chat takes no more messages. */
export function useIsLeaving(partyId: string | null): boolean {
  return rsvpOutbox.useItem(itemId(partyId ?? ''))?.payload.status === 'not_going';
}

/** `party` is as shown. The answer waits in the chat's lane, so that a goodbye is sent before it. */
export function setRsvp(party: Party, status: RsvpStatus): Promise<void> {
  // Going is the moment at which alerts from the hosts start to matter.
  if (status === 'going') void askToNotify();
  const othersCount = Math.max(party.goingCount - Number(party.myRsvp === 'going'), 0);
  return rsvpOutbox.enqueue({
    id: itemId(party.id),
    lane: chatLane(party.conversationId),
    payload: { partyId: party.id, title: party.title, status, othersCount },
  });
}

export function wireRsvps(): void {
  rsvpOutbox.register();
}
