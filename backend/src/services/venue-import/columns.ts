import { FIELD_WORDS, FILLER_WORDS, OTHER_THINGS, VENUE_WORDS } from './column-words';
import { fieldKey, wordsOf } from './fields';
import { VenueFileError, type Columns, type FieldName, type Reading } from './records';

const FIELD_NAMES = Object.keys(FIELD_WORDS) as FieldName[];

/** The operator's own choice of a header for some fields. */
export type Picks = Partial<Record<FieldName, string>>;

export function readPicks(options: string[]): Picks {
  const picks: Picks = {};
  for (const option of options) {
    const [, name = '', header] = /^([^=]+)=(.+)$/s.exec(option) ?? [];
    const field = FIELD_NAMES.find((each) => FIELD_WORDS[each].known.includes(fieldKey(name)));
    if (!field || !header) {
      throw new VenueFileError(
        `Give --column as FIELD=HEADER, where FIELD is one of: ${FIELD_NAMES.join(', ')}.`,
      );
    }
    picks[field] = header.trim();
  }
  return picks;
}

/** Headers such as "Trading name": the field's word, beside words that name no other thing. */
function describedColumns(labels: string[], field: FieldName): { label: string; rank: number }[] {
  const { words } = FIELD_WORDS[field];
  return labels.flatMap((label) => {
    const all = wordsOf(label);
    const rest = all.filter((word) => !words.includes(word) && !FILLER_WORDS.has(word));
    const isOsmTag = /\w:\w/.test(label) || label.startsWith('@');
    if (isOsmTag || !all.some((word) => words.includes(word))) return [];
    if (rest.some((word) => OTHER_THINGS.has(word))) return [];
    const ranks = rest.map((word) => VENUE_WORDS.indexOf(word));
    return { label, rank: ranks.includes(-1) ? Infinity : Math.max(-1, ...ranks) };
  });
}

function chooseFor(labels: string[], field: FieldName): { used: string[]; candidates?: string[] } {
  const { known, lastResort = [], takesUnknownWords } = FIELD_WORDS[field];
  const named = (keys: string[]): string[] =>
    keys.flatMap((key) => labels.filter((label) => fieldKey(label) === key));
  if (named(known).length > 0) return { used: named(known) };

  const described = describedColumns(labels, field);
  const bestRank = Math.min(...described.map(({ rank }) => rank));
  const best = described.filter(({ rank }) => rank === bestRank).map(({ label }) => label);
  if (bestRank === Infinity && (named(lastResort).length > 0 || !takesUnknownWords)) {
    return { used: named(lastResort).slice(0, 1) };
  }
  return best.length > 1 ? { used: [], candidates: best } : { used: best };
}

export function chooseColumns(labels: string[], picks: Picks): Reading {
  const find = (header: string): string | undefined =>
    labels.find((label) => label === header) ??
    labels.find((label) => fieldKey(label) === fieldKey(header));
  const picked = Object.values(picks).map(find);
  const free = labels.filter((label) => !picked.includes(label));

  const [columns, undecided]: [Columns, Columns] = [{}, {}];
  for (const field of FIELD_NAMES) {
    const header = picks[field];
    const { used, candidates } = header
      ? { used: labels.filter((label) => label === find(header)), candidates: undefined }
      : chooseFor(free, field);
    if (used.length > 0) columns[field] = [...new Set(used)];
    if (candidates) undecided[field] = candidates;
  }
  return { columns, undecided };
}

export function describeChoice(field: string, candidates: string[]): string {
  return `The ${field} could be any of: ${candidates.join(', ')}. Choose with --column "${field}=${candidates[0]}".`;
}

const LABELS_TO_SHOW = 30;

/** Refuses the file unless it has a column for each of `required`, and each that was picked. */
export function requireColumns(labels: string[], picks: Picks, required: FieldName[]): Reading {
  const reading = chooseColumns(labels, picks);
  const missing = FIELD_NAMES.filter(
    (field) => (required.includes(field) || picks[field]) && !reading.columns[field],
  );
  if (missing.length === 0) return reading;

  for (const field of missing) {
    const candidates = reading.undecided[field];
    if (candidates) throw new VenueFileError(describeChoice(field, candidates));
  }
  const wanted = missing.map((field) => (picks[field] ? `${field}=${picks[field]}` : field));
  const present = labels.filter(Boolean).slice(0, LABELS_TO_SHOW).join(', ').slice(0, 1000);
  throw new VenueFileError(
    `No column was found for: ${wanted.join(', ')}. The file has: ${present}. ` +
      `It needs a header that names each; point one out with --column "${missing[0]}=HEADER".`,
  );
}
