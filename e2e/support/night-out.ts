import { randomUUID } from 'node:crypto';
import type { PartyInput } from '@nightlife/contract/schemas/party';
import type { Page } from '@playwright/test';
import { rsvp } from '../../backend/test/support/partying';
import { addVenue } from '../../backend/test/support/posting';
import type { AppServer } from './app-server';
import { BERLIN } from './feed';

/** A time on Berlin's clock in January 2030, as `11T23:00`. The 11th is a Friday. */
export const berlinTime = (dayAndTime: string) => `2030-01-${dayAndTime}:00+01:00`;

/** Friday evening in Berlin: a host, her party at 23:00, and a guest who is going. */
export async function fridayNight(server: AppServer) {
  await server.setClock(berlinTime('11T20:00'));
  const host = await server.signUp({ displayName: 'Noor' });
  const guest = await server.signUp({ displayName: 'Milo' });
  const venue = await addVenue(host, BERLIN, 'Kellerlicht');
  const listParty = (title: string, from: string, to: string, fields?: Partial<PartyInput>) =>
    host.call('POST /parties', {
      body: {
        clientId: randomUUID(),
        venueId: venue.id,
        title,
        startsAt: berlinTime(from),
        endsAt: berlinTime(to),
        status: 'published',
        ...fields,
      },
    });
  const party = await listParty('Basement Heat', '11T23:00', '12T04:00');
  await rsvp(guest, party);
  return { host, guest, venue, party, listParty, chatPath: `/chats/${party.conversationId}` };
}

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export const bubble = (page: Page, text: string) =>
  page
    .getByTestId('timeline')
    .getByRole('button')
    .filter({ has: page.getByText(text, { exact: true }) });

export async function write(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await button(page, 'Send').click();
}
