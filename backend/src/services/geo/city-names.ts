import { foldText } from '@nightlife/contract/rules/search';
import { gazetteer } from './gazetteer';

/** A city's names, folded and with their words run together. */
export interface FoldedNames {
  index: number;
  name: string;
  /** Each has a comma on both sides. */
  others: string;
}

/** In the folded text every name follows a comma, so one pass finds those that start alike. */
const SEPARATORS: Record<string, string> = { ',': ',', '\t': '\t,', '\n': ',\n,' };
const NOT_LETTERS = /[^\p{L}\p{M}\p{Cs}\d]/gu;

/** Folds each distinct character once, since `foldText` is slow over three million of them. */
function foldAll(text: string): string {
  const foldedByCode = new Array<string | undefined>(2 ** 16);
  const codes = new Uint16Array(text.length * 2);
  let length = 0;
  for (let at = 0; at < text.length; at++) {
    const folded = (foldedByCode[text.charCodeAt(at)] ??=
      SEPARATORS[text[at]!] ?? foldText(text[at]!).replace(NOT_LETTERS, ''));
    for (let each = 0; each < folded.length; each++) codes[length++] = folded.charCodeAt(each);
  }
  return Buffer.from(codes.buffer, 0, length * 2).toString('utf16le');
}

let prepared: { text: string; lineStarts: number[] } | undefined;

/** Made on the first search, which a server that only places venues never makes. */
function foldedLines(): NonNullable<typeof prepared> {
  if (prepared) return prepared;
  const text = foldAll(`,${gazetteer().names.toString()}`);
  const lineStarts = [0];
  for (let at = 0; (at = text.indexOf('\n', at) + 1) > 0;) lineStarts.push(at);
  prepared = { text, lineStarts };
  return prepared;
}

/** The cities that have these letters in a name. A comma before them asks for a name's start. */
export function* namesHolding(letters: string): Generator<FoldedNames> {
  const { text, lineStarts } = foldedLines();
  for (let index = 0, at; (at = text.indexOf(letters, lineStarts[index])) >= 0; index++) {
    while (lineStarts[index + 1]! <= at) index++;
    const tab = text.indexOf('\t', lineStarts[index]);
    const name = text.slice(lineStarts[index], tab).replaceAll(',', '');
    yield { index, name, others: text.slice(tab + 1, lineStarts[index + 1]) };
  }
}
