import { excerptOf } from './excerpt';
import { partsOf } from './message-parts';
import { completeMention, cursorAfterEdit, typedMention } from './typed-mention';

const linksIn = (text: string) =>
  partsOf(text).flatMap((part) => (part.kind === 'link' ? part.url.href : []));

it.each([
  ['map (https://example.com/a_(b)) ok', ['https://example.com/a_(b)']],
  [
    'see www.example.com, or HTTP://example.org/x.',
    ['https://www.example.com/', 'http://example.org/x'],
  ],
  ['javascript:alert(1) ftp://example.com file:///etc/hosts ada@example.com', []],
  ['ask @dj.club', []],
  ['12.50 each... ok', []],
  ['ra.co/events', ['https://ra.co/events']],
  ['http://10.0.0.1:8080', ['http://10.0.0.1:8080/']],
  ['https://example.com/@ada?to=@rex', ['https://example.com/@ada?to=@rex']],
])('finds the web links in %j, and loses none of its text', (text, links) => {
  expect(linksIn(text)).toEqual(links);
  expect(
    partsOf(text)
      .map((part) => part.text)
      .join(''),
  ).toBe(text);
});

it.each([
  ['hi @n', 'hi @no', 'no', 'hi @noor '],
  ['hi @ where are you', 'hi @Ł where are you', 'Ł', 'hi @noor where are you'],
  ['@n', '@', '', '@noor '],
])('completes the mention when %j becomes %j', (before, after, typed, completed) => {
  const cursor = cursorAfterEdit(before, after);
  expect(typedMention(after, cursor)).toBe(typed);
  expect(completeMention(after, cursor, 'noor')).toBe(completed);
});

it.each(['ada@exa', '@noor is', 'example.com/@no'])('suggests nobody after %j', (text) => {
  expect(typedMention(text, text.length)).toBeUndefined();
});

it('shows a hit from just before its match, whatever the case and accents', () => {
  const words = excerptOf('one two three four five six seven eight at the CAFÉ, upstairs', 'cafe');

  expect(words.map(({ text }) => text).join('')).toBe(
    '… five six seven eight at the CAFÉ, upstairs ',
  );
  expect(words.filter(({ isMatch }) => isMatch)).toMatchObject([{ text: 'CAFÉ, ' }]);
});
