import { readAppLink } from './app-link';

const FALLBACK = 'S.browser_fallback_url=https%3A%2F%2Fbank.test%2Fweb%3Fid%3D1';

it.each([
  ['bank://pay?id=1', 'bank://pay?id=1', undefined],
  ['intent://pay?id=1#Intent;scheme=bank;package=test.bank;end', 'bank://pay?id=1', undefined],
  [
    `intent://pay#top#Intent;${FALLBACK};scheme=bank;end;`,
    'bank://pay#top',
    'https://bank.test/web?id=1',
  ],
  ['intent:bank://pay#Intent;package=test.bank;end', 'bank://pay', undefined],
  [`intent:#Intent;package=test.bank;${FALLBACK};end`, null, 'https://bank.test/web?id=1'],
  ['intent:///data#Intent;scheme=file;S.browser_fallback_url=javascript:x%;end', null, undefined],
])('reads %s', (link, url, fallbackUrl) => {
  expect(readAppLink(link)).toEqual({ url, fallbackUrl });
});
