import { countGraphemes } from 'unicode-segmenter/grapheme';

/** The longest standard emoji takes 35 bytes; only stacked combining marks go far past that. */
const MAX_BYTES_PER_GRAPHEME = 40;

export function textLength(text: string): number {
  return countGraphemes(text.trim());
}

export function fitsLength(text: string, maxGraphemes: number): boolean {
  const bytes = new TextEncoder().encode(text.trim()).length;
  return bytes <= maxGraphemes * MAX_BYTES_PER_GRAPHEME && textLength(text) <= maxGraphemes;
}
