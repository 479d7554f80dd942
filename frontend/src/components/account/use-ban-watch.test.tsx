import { act, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { refusal, server } from '../../../test/fake-server';
import { ada } from '../../../test/fixtures';
import { emit, renderElement, settle } from '../../../test/render';
import { useConnection } from '../../store/slices/connection';
import { useSession } from '../../store/slices/session';
import { useBanWatch } from './use-ban-watch';

function Watching() {
  useBanWatch();
  return null;
}

async function comeToFront() {
  act(() => jest.mocked(AppState.addEventListener).mock.calls.forEach(([, on]) => on('active')));
  await settle();
}

it('lets someone back in, live, once their ban is lifted', async () => {
  await renderElement(<Watching />);
  server.on('GET /me', () => Promise.reject(refusal(403, 'Banned.', { banned: true })));
  await emit('account.closed', { reason: 'banned' });
  server.acceptsSockets = false;
  act(() => server.dropSockets());
  await comeToFront();
  expect(useSession.getState().status).toBe('banned');
  expect(useConnection.getState().status).not.toBe('live');

  server.on('GET /me', ada);
  server.acceptsSockets = true;
  await comeToFront();
  await waitFor(() => expect(useConnection.getState().status).toBe('live'));
  expect(useSession.getState()).toEqual({ status: 'signed_in', userId: ada.id });
});
