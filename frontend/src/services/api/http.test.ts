import { server } from '../../../test/fake-server';
import { BERLIN } from '../../../test/fixtures';
import { keepDevKeyFrom } from './dev-key';
import { request } from './request';

it("sends the key from the demo's link to the demo's routes alone", async () => {
  const answer = jest.spyOn(server, 'answer');
  server.on('GET /dev/mail', { code: '123456' });
  const readMail = () => request('GET /dev/mail', { query: { to: 'ada@example.com' } });

  await readMail();
  keepDevKeyFrom('exp://192.168.1.20:8081/--/?devKey=se-cr_et');
  keepDevKeyFrom('nightlife://chats');
  await readMail();
  await request('GET /health');

  const sent = answer.mock.calls.map(([{ headers }]) => headers['x-dev-key']);
  expect(sent).toEqual([undefined, 'se-cr_et', undefined]);
});

it('puts a position in the body, and the rest of the query in the URL', async () => {
  const answer = jest.spyOn(server, 'answer');
  await request('GET /feed', { query: { scope: 'local', ...BERLIN } });

  const { method, url, params, data } = answer.mock.lastCall![0];
  expect([method, url, params, JSON.parse(data)]).toEqual([
    'post',
    '/feed/near',
    { scope: 'local' },
    BERLIN,
  ]);
});
