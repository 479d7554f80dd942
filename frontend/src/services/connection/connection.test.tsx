import { act, waitFor } from '@testing-library/react-native';
import { setAppState } from '../../../test/app-state';
import { server } from '../../../test/fake-server';
import { ada, tokensOf } from '../../../test/fixtures';
import { renderElement, settle } from '../../../test/render';
import { useConnection } from '../../store/slices/connection';

const status = () => useConnection.getState().status;

describe('in the background, where no timer runs', () => {
  beforeEach(async () => {
    await renderElement(<></>);
    await waitFor(() => expect(status()).toBe('live'));
    act(() => setAppState('background'));
    jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] });
  });
  afterEach(() => jest.useRealTimers());

  it('renews the token of the open socket each time that the server asks', async () => {
    for (let round = 0; round < 2; round++) {
      server.expireTokens();
      act(() => server.emit('token.expiring', {}));
      await settle();
    }
    const renewals = server.heard.filter(({ name }) => name === 'token.renew');
    expect(renewals.map(({ payload }) => payload.token)).toEqual(
      [1, 2].map((generation) => tokensOf(ada, generation).accessToken),
    );
  });

  it('replaces a socket that drops, but not in a loop', async () => {
    server.expireTokens();
    act(() => server.dropSockets());
    await settle();
    expect(status()).toBe('live');

    const opened = jest.spyOn(server, 'openSocket');
    for (let drop = 0; drop < 10; drop++) {
      act(() => server.dropSockets());
      await settle();
    }
    expect(opened).toHaveBeenCalledTimes(1);
  });
});
