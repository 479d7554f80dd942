import { waitFor } from '@testing-library/react-native';
import { storedText } from '../../test/fake-device';
import { server } from '../../test/fake-server';
import { listOf } from '../../test/fixtures';
import { anOrder } from '../../test/order-fixtures';
import { renderElement } from '../../test/render';
import { queryClient } from './query-client';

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
