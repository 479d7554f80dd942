import { server } from '../../../test/fake-server';

process.env.EXPO_PUBLIC_DEV_KEY = 'secret';

it.each([
  ['development', true, 'secret'],
  ['release', false, undefined],
])("sends the demo's key in development alone: %s", async (_, isDev, sent) => {
  const build = jest.replaceProperty(globalThis as any, '__DEV__', isDev);
  const answer = jest.spyOn(server, 'answer');
  let http: any;
  jest.isolateModules(() => (http = require('./http')));
  build.restore();

  await http.sendHttp({ url: '/health' });

  expect(answer.mock.lastCall![0].headers['x-dev-key']).toBe(sent);
});
