// Each folder holds a browser's storage as that release's app left it, offline with a ticket, a
// queued post and a queued message, and a backup of the server that it was signed in to.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { textsOf } from '../backend/test/support/partying';
import { wholeFeed } from '../backend/test/support/posting';
import { BERLIN } from './support/feed';
import { expect, test } from './support/test';

const RELEASES = join(import.meta.dirname, 'stored-devices');

interface Storage {
  localStorage: { name: string; value: string }[];
  photos: { key: string; base64: string }[];
}

async function fillStorage(stored: Storage) {
  for (const { name, value } of stored.localStorage) localStorage.setItem(name, value);
  const opening = indexedDB.open('keyval-store');
  opening.onupgradeneeded = () => {
    const store = opening.result.createObjectStore('keyval');
    for (const { key, base64 } of stored.photos) {
      store.put(Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0)).buffer, key);
    }
  };
  await new Promise((resolve) => (opening.onsuccess = resolve));
}

for (const release of readdirSync(RELEASES)) {
  test.describe(`a device last used with ${release}`, () => {
    test.use({ serverOptions: { backup: join(RELEASES, release, 'backup.tar') } });

    test('opens whole with no signal, and then sends its queue', async ({ server, openDevice }) => {
      test.slow();
      const device = JSON.parse(readFileSync(join(RELEASES, release, 'device.json'), 'utf8'));
      const { paths } = device;
      await server.setClock(device.capturedAt);
      const person = await server.signIn(device.email);
      const phone = await openDevice({ person, at: BERLIN, path: '/api/health' });
      const { page } = phone;
      await page.evaluate(fillStorage, device);
      await page.clock.setSystemTime(device.capturedAt);
      await phone.goOffline();

      const shows: Record<string, string[]> = {
        '/': ['From the basement', 'First in'],
        '/parties': ['Afterglow'],
        '/chats': ['Afterglow'],
        '/me': ['Milo'],
        '/radar': ['Noor', 'Kellerlicht'],
        [paths.chat]: ['Doors at ten', 'On my way'],
        [paths.party]: ['Afterglow', 'Noor'],
        [paths.venue]: ['Kellerlicht'],
        [paths.post]: ['Filling up'],
        [paths.friend]: ['Noor'],
        [paths.order]: ['Early bird'],
      };
      for (const [path, texts] of Object.entries(shows)) {
        await page.goto(path);
        for (const text of texts) {
          const found = page.getByText(text).filter({ visible: true });
          await expect.soft(found, `${text} on ${path}`).not.toHaveCount(0);
        }
      }
      await expect(page.getByRole('img', { name: /QR code/ })).toBeVisible();

      await phone.goOnline();
      await phone.relaunch();
      const conversationId = paths.chat.split('/').at(-1);
      await expect
        .poll(() => textsOf(person, { conversationId }))
        .toEqual(['Doors at ten', 'On my way']);
      const queued = async () =>
        (await wholeFeed(person, { scope: 'global' })).filter(
          ({ caption }) => caption === 'From the basement',
        );
      await expect.poll(queued).toMatchObject([{ locationVerified: true, named: true }]);
    });
  });
}
