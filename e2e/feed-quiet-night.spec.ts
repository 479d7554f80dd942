import { rsvp, throwParty } from '../backend/test/support/partying';
import { addVenue, befriend, north } from '../backend/test/support/posting';
import { BERLIN } from './support/feed';
import { expect, test } from './support/test';

test('a quiet night leads to a party, and five taps send it to three friends', async ({
  server,
  openDevice,
}) => {
  const names = ['Ada', 'Ben', 'Cem'];
  const [me, host] = [await server.signUp({ displayName: 'Maya' }), await server.signUp()];
  const friends = await Promise.all(names.map((displayName) => server.signUp({ displayName })));
  for (const friend of friends) await befriend(me, friend);
  const { id: venueId } = await addVenue(host, north(BERLIN, 400), 'Neon Cellar');
  const clock = { now: () => new Date() };
  await rsvp(me, await throwParty(clock, host, { venueId, title: 'Deep End' }));
  await throwParty(clock, host, { venueId, title: 'Open Decks' });

  const { page } = await openDevice({ person: me, at: BERLIN });
  const section = (name: string) => page.getByRole('region', { name });
  await expect(page.getByRole('button', { name: 'Take a photo' })).toBeInViewport();
  await expect(section('Parties tonight')).toContainText('Open Decks');
  await expect(section('Places nearby')).toContainText(/Neon Cellar.*400 m/);
  await section('Your party').getByText('Deep End').click();

  await page.getByRole('button', { name: 'Share', exact: true }).click();
  for (const name of names) await page.getByRole('dialog').getByRole('checkbox', { name }).click();
  await page.getByRole('button', { name: 'Send to 3 friends' }).click();
  for (const friend of friends) {
    await expect
      .poll(async () => (await friend.call('GET /conversations')).items)
      .toMatchObject([{ unreadCount: 1 }]);
  }

  const { page: friend } = await openDevice({ person: friends[0], path: '/chats' });
  await friend.getByRole('button', { name: 'Maya Shared a party', exact: true }).click();
  await friend.getByText('Deep End', { exact: true }).filter({ visible: true }).click();
  await expect(friend.getByRole('heading', { name: 'Deep End' })).toBeVisible();
});
