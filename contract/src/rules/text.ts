const LINE_BREAK = /\r\n?|[\v\f\u0085\u2028\u2029]/g;
const CONTROL = /(?![\n\t])\p{Cc}/gu;
/** Embeddings and overrides turn round all that follows them, to the end of the paragraph. */
const OVERRIDE = /[\u202a-\u202e]/g;
const ISOLATE = /[\u2066-\u2069]/g;
/** Spaces and letters that draw nothing. The joiners, which emoji and Persian need, are not here. */
const FILLER = /[\u00ad\u115f\u1160\u200b\u2060-\u2064\u2800\u3164\ufeff\uffa0]/g;
const EMPTY_LINES = /\n(?:(?:[^\S\n]|[\u200c-\u200f])*\n){2,}/g;
const VISIBLE = /[^\s\p{Cf}\p{M}]/u;
const RIGHT_TO_LEFT = /[\u0590-\u08ff\u200f\ufb1d-\ufdff\ufe70-\ufefc\ud802\ud803\ud83a\ud83b]/;
const STACKED_MARKS = /\p{M}{4}/u;

/** Stored text as it is drawn: it cannot turn its neighbours round, or push them off the screen. */
export function tameText(text: string): string {
  return text.replace(OVERRIDE, '').replace(LINE_BREAK, '\n').replace(EMPTY_LINES, '\n\n');
}

/** What people type, as it is stored. Text that would draw nothing comes back empty. */
export function cleanText(text: string): string {
  const plain = text.replace(LINE_BREAK, '\n').replace(CONTROL, '');
  const cleaned = tameText(plain.replace(ISOLATE, '').replace(FILLER, '')).trim();
  return VISIBLE.test(cleaned) ? cleaned : '';
}

/** `cleanText` for a name or a title, where a line break becomes a space. */
export function cleanLine(text: string): string {
  return cleanText(text)
    .split(/[\n\t]/)
    .map((part) => part.trim())
    .filter(Boolean)
    .join(' ');
}

/** Someone's words, ready to stand inside a line of ours: each side keeps its own direction. */
export function isolate(text: string): string {
  const tame = tameText(text).replace(ISOLATE, '');
  return RIGHT_TO_LEFT.test(tame) ? `\u2068${tame}\u2069` : tame;
}

/** Whether it can paint outside its own lines. */
export function hasStackedMarks(text: string): boolean {
  return STACKED_MARKS.test(text);
}
