import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { storedText } from '../../test/fake-device';
import { server } from '../../test/fake-server';
import { ada, listOf } from '../../test/fixtures';
import { anOrder } from '../../test/order-fixtures';
import { renderElement } from '../../test/render';
import { queryClient } from './query-client';
import { describeSavedQuery, pagesShape } from './saved-queries';

it('saves the tickets and the newest data within what Android can read back', async () => {
  server.on('GET /orders', listOf([anOrder()]));
  await renderElement(<></>);
  await waitFor(async () => expect(await storedText()).toContain('secret-code'));

  // Each is 300 kB in UTF-8, though a third of that in characters.
  for (let index = 0; index < 20; index++) {
    const text = `chat-${index}:${'夜'.repeat(100_000)}`;
    queryClient.setQueryData(['long', index], text, { updatedAt: Date.now() + index * 1000 });
  }

  await waitFor(async () => expect((await storedText()).includes('chat-19:')).toBe(true));
  const stored = await storedText();
  expect(stored.match(/chat-\d+/g)).toEqual(['chat-19', 'chat-18', 'chat-17']);
  expect(stored.includes('secret-code')).toBe(true);
  expect(Buffer.byteLength(stored)).toBeLessThan(1_100_000);
});

const saved = (name: string, data: unknown, version?: number) => ({
  queryKey: [name],
  queryHash: JSON.stringify([name]),
  state: { data, dataUpdatedAt: 1, status: 'success' },
  version,
});

async function launchWith(json: string) {
  await AsyncStorage.setItem(`account:${ada.id}:cache`, json);
  await renderElement(<></>);
}

it('upgrades, keeps or drops each saved query by itself', async () => {
  describeSavedQuery(['upgraded'], { version: 2, upgrade: (old: string) => ({ name: old }) });
  describeSavedQuery(['outdated'], { version: 2 });
  describeSavedQuery(['misshapen'], { shape: pagesShape({ id: 'string' }) });
  const queries = [
    saved('kept', 'ticket'),
    saved('upgraded', 'Ada'),
    saved('outdated', 'post'),
    saved('from a later release', 'post', 2),
    saved('misshapen', { pages: [{ items: [{ id: 7 }] }], pageParams: [null] }),
    saved('damaged', { pages: [null], pageParams: [null] }),
  ];
  await launchWith(JSON.stringify({ buster: '1', clientState: { queries: [null, ...queries] } }));

  const restored = queries.flatMap(({ queryKey }) => queryClient.getQueryData(queryKey) ?? []);
  expect(restored).toEqual(['ticket', { name: 'Ada' }]);
  await waitFor(async () => {
    const { clientState } = JSON.parse((await AsyncStorage.getItem(`account:${ada.id}:cache`))!);
    expect(clientState.queries).toContainEqual(
      expect.objectContaining({ queryKey: ['upgraded'], version: 2 }),
    );
  });
});

it.each(['{"clientState":', 'null', '{"clientState":{"queries":7}}'])(
  'saves afresh over the damaged cache %s',
  async (json) => {
    await launchWith(json);
    await waitFor(async () => expect(await storedText()).toContain(ada.email));
  },
);
