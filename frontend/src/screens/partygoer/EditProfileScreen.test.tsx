import { fireEvent, screen } from '@testing-library/react-native';
import { server } from '../../../test/fake-server';
import { ada } from '../../../test/fixtures';
import { emit, renderScreen, settle } from '../../../test/render';
import { EditProfileScreen } from './EditProfileScreen';

it("sends only what was edited here, so another device's edit stays", async () => {
  const elsewhere = { ...ada, username: 'from_laptop', version: 2 };
  server.on('PUT /me', { ...elsewhere, displayName: 'Ada L', version: 3 });
  await renderScreen(EditProfileScreen);
  fireEvent.changeText(await screen.findByLabelText('Display name'), 'Ada L');
  await emit('me.changed', elsewhere);

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await settle();

  await screen.findByText('Profile saved');
  expect(server.calls('PUT /me').map(({ body }) => body)).toEqual([{ displayName: 'Ada L' }]);
});
