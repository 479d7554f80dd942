import { expect, it } from 'vitest';
import { plainDigits } from './digits';
import { cleanLine, cleanText, hasStackedMarks, isolate } from './text';

it.each([
  '👨‍👩‍👧‍👦',
  '🏴󠁧󠁢󠁳󠁣󠁴󠁿',
  '1️⃣',
  'می\u200cخواهم',
  'נועה',
  '<b>hi</b>',
  "100%_ '; --",
  'one\n\ntwo\nthree',
])('keeps %s as typed', (text) => expect(cleanText(text)).toBe(text));

it.each([
  [`a${'\n'.repeat(150)}b`, 'a\n\nb'],
  [`a${'\r\n \u200b\u200d'.repeat(150)}\nb`, 'a\n\nb'],
  [`a${'\u2028'.repeat(150)}b`, 'a\n\nb'],
  ['Ana\u202e', 'Ana'],
  ['\u2067Ana\u0007', 'Ana'],
  ['\u200b\u200b', ''],
  ['\u3164\u3164', ''],
  ['\u200d\ufe0f\u200c', ''],
])('cleans %j', (typed, stored) => expect(cleanText(typed)).toBe(stored));

it('puts a name on one line', () => expect(cleanLine(' Kit \n\n Kat\tClub')).toBe('Kit Kat Club'));

it('isolates only what could reorder its neighbours', () => {
  expect(isolate('Ana\u202e')).toBe('Ana');
  expect(isolate('נועה')).toBe('\u2068נועה\u2069');
  expect(isolate('\u2069נועה')).toBe('\u2068נועה\u2069');
});

it('tells a stack of marks from accents', () => {
  expect(hasStackedMarks(`a${'\u0301'.repeat(64)}`)).toBe(true);
  expect(hasStackedMarks('Nguyễn'.normalize('NFD'))).toBe(false);
});

it('reads the digits of every script that Node knows', () => {
  const written = Intl.supportedValuesOf('numberingSystem')
    .map((numberingSystem) =>
      (9876543210).toLocaleString('en', { numberingSystem, useGrouping: false }),
    )
    .filter((digits) => /^\p{Nd}+$/u.test(digits));
  expect(written.length).toBeGreaterThan(50);
  expect(new Set(written.map(plainDigits))).toEqual(new Set(['9876543210']));
});
