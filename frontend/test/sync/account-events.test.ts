import { expect } from 'vitest';
import { upload } from '../../../backend/test/support/posting';
import { useServer as serverForFile } from '../../../backend/test/support/server';
import { useMe } from '../../src/queries/me';
import { openApp } from './app';
import { proveEvents } from './carried';
import { network } from './network';

const server = serverForFile();
network.server = server;

export const proven = proveEvents({
  async 'me.changed'(carried) {
    const me = await server.signUp();
    const laptop = await server.signIn(me.email);
    const app = await openApp(me, () => ({ me: useMe().data }));
    const isFresh = async () => expect(app.screens.me).toEqual(await laptop.call('GET /me'));

    const body = { displayName: 'New Name', avatarKey: await upload(laptop) };
    await carried(() => laptop.call('PUT /me', { body }), isFresh);
    await carried(
      () => laptop.call('PUT /me/notifications', { body: { friends: false } }),
      isFresh,
    );
    await carried(
      () => laptop.call('PUT /me/privacy', { body: { listedAsGoing: false } }),
      isFresh,
    );
  },
});
