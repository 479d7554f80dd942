import { aParty } from '../../../test/chat-fixtures';
import { aTicketType } from '../../../test/order-fixtures';
import {
  emptyOffer,
  offersInputOf,
  offersValuesOf,
  validateOffers,
  type OfferValues,
} from './offers-form';

function withTicket(typed: Partial<OfferValues>, currency = 'EUR') {
  const ticket = { ...emptyOffer(), name: 'Entry', price: '10', quantity: '5', ...typed };
  return { currency, ticketTypes: [ticket], tablePackages: [] };
}

it('sends back unchanged what it was opened with', () => {
  const table = { ...aTicketType({ id: 'booth' }), capacity: 6, minSpendMinor: 0 };
  const values = offersValuesOf(
    aParty({ currency: 'EUR', ticketTypes: [aTicketType()], tablePackages: [table] }),
  );
  const entry = { id: 'entry', name: 'Entry', priceMinor: 1999, quantity: 50, maxPerPerson: null };
  expect(validateOffers(values)).toBeUndefined();
  expect(offersInputOf(values)).toEqual({
    currency: 'EUR',
    ticketTypes: [entry],
    tablePackages: [{ ...entry, id: 'booth', capacity: 6, minSpendMinor: 0 }],
  });
});

it.each([
  [{ price: '1,000' }, 'EUR', { price: 'Is that thousands or decimals? Write 1000 or 1.00.' }],
  [{ price: '30.5' }, 'jpy', { price: 'JPY has no decimals.' }],
  [
    { name: ' ', quantity: '2.5' },
    'EUR',
    { name: 'Name is required.', quantity: 'Enter a quantity.' },
  ],
  [{ maxPerPerson: '0' }, 'EUR', { maxPerPerson: 'A limit is at least 1.' }],
  [{ taken: 6 }, 'EUR', { quantity: 'At least 6: that many are sold or held.' }],
])('puts the cause beside the field for %j', (typed, currency, errors) => {
  expect(validateOffers(withTicket(typed, currency))).toEqual({ ticketTypes: [errors] });
});

it('asks for a currency only once there is an offer', () => {
  expect(validateOffers(offersValuesOf())).toBeUndefined();
  expect(validateOffers(withTicket({}, ''))).toEqual({ currency: expect.stringContaining('EUR') });
});
