import type { Party } from '@nightlife/contract/schemas/party';
import { aParty } from '../../../test/chat-fixtures';
import { aTicketType } from '../../../test/order-fixtures';
import { emptyOffer } from '../offers/offers-form';
import { mergeEdits } from './merge-edits';
import { partyValuesOf } from './party-form';

const formOf = (fields: Partial<Party> = {}) =>
  partyValuesOf(aParty({ currency: 'EUR', ticketTypes: [aTicketType()], ...fields }));
const base = formOf();

it('keeps both edits of one offer', () => {
  const mine = formOf({ ticketTypes: [aTicketType({ name: 'Door' })] });
  const theirs = formOf({ ticketTypes: [aTicketType({ priceMinor: 2500 })] });
  expect(mergeEdits({ base, mine, theirs })).toMatchObject({
    values: { offers: { ticketTypes: [{ id: 'entry', name: 'Door', price: '25.00' }] } },
    conflicts: [],
  });
});

it('drops an offer that the other removed, unless this editor changed it', () => {
  const theirs = formOf({ ticketTypes: [] });
  expect(mergeEdits({ base, mine: base, theirs }).values.offers.ticketTypes).toEqual([]);

  const mine = formOf({ ticketTypes: [aTicketType({ quantity: 80 })] });
  expect(mergeEdits({ base, mine, theirs })).toMatchObject({
    values: { offers: { ticketTypes: [{ id: undefined, quantity: '80' }] } },
    conflicts: [{ label: 'Entry', theirs: '(removed)' }],
  });
});

it('does not double a new offer whose save arrived though its reply was lost', () => {
  const mine = formOf();
  mine.offers.ticketTypes.push({ ...emptyOffer(), name: 'Late' });
  const theirs = formOf({
    ticketTypes: [aTicketType(), aTicketType({ id: 'late', name: 'Late' })],
  });
  const { ticketTypes } = mergeEdits({ base, mine, theirs }).values.offers;
  expect(ticketTypes.map(({ id }) => id)).toEqual(['entry', 'late']);
});
