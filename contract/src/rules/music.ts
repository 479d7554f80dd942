export const GENRES = [
  'house',
  'techno',
  'hip_hop',
  'afrobeats',
  'latin',
  'pop',
  'rock',
  'live',
  'disco',
  'trance',
  'drum_and_bass',
  'jazz',
  'reggae',
] as const;
export type Genre = (typeof GENRES)[number];

/** Whole words only, so that "warehouse" is not house and "popular" is not pop. */
const WORDS: Record<Genre, RegExp> = {
  house: /\b(deep|tech|afro|acid)?house\b/,
  techno: /\b(hard|dub)?te(ch|kk?)no\b|\bschranz\b/,
  hip_hop: /\b(hip ?hop|rap|trap|drill|grime|r ?(n|and) ?b)\b/,
  afrobeats: /\b(afro ?beats?|amapiano|afro(?! house))\b/,
  latin: /\b(latin[oa]?|regg?[au]eton|salsa|bachata|cumbia|merengue|dembow)\b/,
  pop: /\b((k|j|synth|hyper)?pop|charts|top ?40)\b/,
  rock: /\b((hard)?rock|punk|metal|grunge|indie(?! (pop|dance)))\b/,
  live: /\b(live|band|acoustic)\b/,
  disco: /\b(disco|italo|funk)\b/,
  trance: /\b((psy)?trance|goa)\b/,
  drum_and_bass: /\b(drum ?(n|and) ?bass|d ?(n|and) ?b|jungle)\b/,
  jazz: /\b(jazz|swing|bebop)\b/,
  reggae: /\b(reggae|dancehall|ska)\b/,
};

/** The genres that a music tag names, in the order written: "melodic techno" is techno. */
export function genresOf(music: string | null | undefined): Genre[] {
  if (!music) return [];
  const words = music
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/&/g, ' and ')
    .replace(/[^a-z0-9]+/g, ' ');
  return GENRES.filter((genre) => WORDS[genre].test(words)).sort(
    (a, b) => words.search(WORDS[a]) - words.search(WORDS[b]),
  );
}
