import fc from 'fast-check';
import { expect, it } from 'vitest';
import { searchMatcher, searchTerms } from './search';

const finds = (query: string, name: string) => searchMatcher(query)(searchTerms(name));

it.each([
  ['aydin', 'Aydın'],
  ['AYDIN', 'aydın'],
  ['istanbul', 'İSTANBUL'],
  ['O’Hara', "O'Hara"],
  ['O´Hara', 'OHara'],
  ['hara', 'OʼHara'],
  ['lena', 'Anna-Lena'],
  ['lena-anna', 'Anna Lena'],
  ["Molly Malone's", 'Molly Malones'],
  ["malone's molly", 'Molly Malones'],
  ['malones', 'Molly Malone’s'],
  ['so 36', 'SO36'],
  ['so36', 'S.O. 36'],
  ['٣٦', 'SO36'],
  ['kitkat', 'Kit Kat Club'],
  ['club kitkat', 'Kit Kat Club'],
  ['kit kat', 'KitKatClub'],
  ['lukasz soren', 'Łukasz Søren'],
  ['strasse', 'STRAẞE'],
  ['οδος', 'ΟΔΌΣ'],
  ['محمد', 'مُحَمَّد'],
  ['میخواهم', 'می\u200cخواهم'],
  ['居酒屋', '新宿居酒屋'],
  ['ｂａｒ', 'Bar'],
  ['❤', 'I ❤️ techno'],
  ['!!!', '!!!'],
  ['donaudampfschifffahrtsbar', 'Die Donaudampfschifffahrtsbar'],
])('%s finds %s', (query, name) => expect(finds(query, name)).toBe(true));

it.each([
  ['ana', 'Banana Bar'],
  ['molly bloom', 'Molly Malones'],
  ['%', 'Bar'],
  ['so 37', 'SO36'],
  ['किला', 'काला'],
])('%s does not find %s', (query, name) => expect(finds(query, name)).toBe(false));

it('finds any text by itself, and by its words in another order', () => {
  fc.assert(
    fc.property(fc.array(fc.string({ unit: 'grapheme' }), { maxLength: 5 }), (words) => {
      expect(finds([...words].reverse().join(' '), words.join(' '))).toBe(true);
    }),
    { seed: 1, numRuns: 500 },
  );
});
