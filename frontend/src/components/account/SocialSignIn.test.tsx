import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';
import { createHash } from 'node:crypto';
import { server } from '../../../test/fake-server';
import { ada, tokensOf } from '../../../test/fixtures';
import { renderElement, settle } from '../../../test/render';
import { request } from '../../services/api/request';
import { useSession } from '../../store/slices/session';
import { SocialSignIn } from './SocialSignIn';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => {
  const { createHash, randomUUID } = require('node:crypto');
  return {
    randomUUID,
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    CryptoEncoding: { BASE64: 'base64' },
    digestStringAsync: async (algorithm: string, text: string, { encoding }: any) =>
      createHash(algorithm).update(text).digest(encoding),
  };
});

const RETURN_LINK = 'nightlife://social-sign-in';

async function visitEndsWith(result: object) {
  jest.mocked(openAuthSessionAsync).mockResolvedValue(result as any);
  fireEvent.press(await screen.findByRole('button', { name: 'Continue with Acme' }));
  await waitFor(() => expect(openAuthSessionAsync).toHaveBeenCalled());
  await settle();
}

beforeEach(async () => {
  const config = await request('GET /config');
  server.on('GET /config', { ...config, issuers: [{ id: 'acme', name: 'Acme' }] });
  server.on('POST /auth/social/start', { url: 'https://acme.test/authorize?state=sealed' });
  server.on('POST /auth/social', tokensOf(ada) as any);
  await renderElement(<SocialSignIn />, { user: null });
});

it("signs in with the browser's answer, and the secret behind the challenge", async () => {
  await visitEndsWith({ type: 'success', url: `${RETURN_LINK}#code=abc&state=sealed` });

  await waitFor(() => expect(useSession.getState().userId).toBe(ada.id));
  expect(openAuthSessionAsync).toHaveBeenCalledWith(
    'https://acme.test/authorize?state=sealed',
    RETURN_LINK,
  );
  const { answer, codeVerifier } = server.calls('POST /auth/social')[0]!.body;
  expect(answer).toBe('code=abc&state=sealed');
  expect(server.calls('POST /auth/social/start')[0]!.body).toMatchObject({
    returnTo: RETURN_LINK,
    codeChallenge: createHash('sha256').update(codeVerifier).digest('base64url'),
  });
});

it.each([
  ['is closed on iOS', { type: 'cancel' }],
  ['is closed on Android', { type: 'dismiss' }],
  ['brings a no', { type: 'success', url: `${RETURN_LINK}#error=access_denied&state=sealed` }],
  [
    'brings a no in other words',
    { type: 'success', url: `${RETURN_LINK}#error=user_cancelled_authorize` },
  ],
])('stays ready for another try when the browser %s', async (_, result) => {
  await visitEndsWith(result);

  expect(server.calls('POST /auth/social')).toEqual([]);
  expect(screen.queryByRole('alert')).toBeNull();
  expect(screen.getByRole('button', { name: 'Continue with Acme' })).toBeEnabled();
});

it('says so when the visit took too long', async () => {
  await visitEndsWith({ type: 'success', url: `${RETURN_LINK}#error=social_expired` });
  expect(await screen.findByText(/took too long/)).toBeOnTheScreen();
});
