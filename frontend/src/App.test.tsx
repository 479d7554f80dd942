import { act, fireEvent, screen } from '@testing-library/react-native';
import { addEventListener, getLinkingURL } from 'expo-linking';
import { DeviceEventEmitter, Platform } from 'react-native';
import { server, SIGN_IN_CODE } from '../test/fake-server';
import { ada, listOf } from '../test/fixtures';
import { launch, settle } from '../test/render';
import { App } from './App';
// A first compile of the lazy screens can outlast a test's time limit, which imports do not have.
import './navigation/later-screens';
import './screens/partygoer/SignInScreen';
import { usePendingLink } from './store/slices/links';

beforeEach(() => server.on('GET /blocks', listOf([])));

async function press(name: string) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await settle();
}

async function openLink(url: string) {
  act(() => jest.mocked(addEventListener).mock.calls.forEach(([, listener]) => listener({ url })));
  await settle();
}

it.each(['nightlife://settings/blocked', 'exp://192.168.1.7:8081/--/settings/blocked'])(
  'opens %s from a cold start, and Back leads to its tab',
  async (url) => {
    jest.mocked(getLinkingURL).mockReturnValueOnce(url);
    await launch(<App />);

    expect(await screen.findByText('You have blocked nobody')).toBeOnTheScreen();
    await press('Back');

    expect(await screen.findByRole('tab', { name: 'Profile' })).toBeSelected();
  },
);

it("goes back a screen on Android's back button", async () => {
  jest.mocked(getLinkingURL).mockReturnValueOnce('nightlife://settings/blocked');
  await launch(<App />);
  await screen.findByText('You have blocked nobody');

  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await settle();

  expect(screen.queryByText('You have blocked nobody') === null).toBe(Platform.OS === 'android');
});

it("returns from the code to the email on Android's back button", async () => {
  await launch(<App />, null);
  fireEvent.changeText(await screen.findByLabelText('Email'), ada.email);
  await press('Email me a code');
  await screen.findByLabelText('Code');

  act(() => DeviceEventEmitter.emit('hardwareBackPress'));

  expect(screen.getByLabelText(Platform.OS === 'android' ? 'Email' : 'Code')).toBeOnTheScreen();
});

it('keeps a link through the return from a sign-in issuer, which Android reports as one', async () => {
  await launch(<App />, null);
  await openLink('nightlife://settings/blocked');
  await openLink('nightlife://social-sign-in#code=abc');

  expect(usePendingLink.getState().path).toBe('/settings/blocked');
  act(() => usePendingLink.setState({ path: null }));
});

it('keeps a link that arrives on the sign-in screen until someone has signed in', async () => {
  await launch(<App />, null);
  await openLink('nightlife://settings/blocked');

  fireEvent.changeText(await screen.findByLabelText('Email'), ada.email);
  await press('Email me a code');
  fireEvent.changeText(await screen.findByLabelText('Code'), SIGN_IN_CODE);

  expect(await screen.findByText('You have blocked nobody')).toBeOnTheScreen();
});

it('stays on the Feed for a link that leads nowhere', async () => {
  await launch(<App />);
  await openLink('nightlife://no/such/place');

  expect(await screen.findByRole('tab', { name: 'Feed' })).toBeSelected();
});
