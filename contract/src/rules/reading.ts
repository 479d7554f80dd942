import { OCCUPANCIES, type Occupancy, type Vibe } from '../enums';
import { HOUR_MS, LIVE_WINDOW_MS, MINUTE_MS } from '../limits';
import type { Genre } from './music';
import type { Queue } from './queue';

export const TRENDS = ['filling', 'steady', 'emptying'] as const;
export type Trend = (typeof TRENDS)[number];

const HALF_LIFE_MS = HOUR_MS;
const UNVERIFIED_WEIGHT = 0.5;
/** Counted as one more voice for "empty", so that a crowd that agrees outranks a lone poster. */
const DOUBT = 1;
/** The trend compares the posts this close to the latest one with those before them. */
const TREND_SPAN_MS = 30 * MINUTE_MS;
/** In levels of occupancy. */
const TREND_THRESHOLD = 0.5;
/** A queue or a trend changes quickly, so it is not shown for as long as the rest. */
const FLEETING_MS = 90 * MINUTE_MS;
const AGE_STEP_MS = 15 * MINUTE_MS;

/** What one post says about its venue. */
export interface Statement {
  /** The same for all the posts that count as one person's. */
  voice: string;
  taggedAtMs: number;
  locationVerified: boolean;
  occupancy: Occupancy;
  vibe: Vibe;
  music: string | null;
  genres: readonly Genre[];
  queue: Queue | null;
}

/** What a venue's crowd says: each person's latest post of the last three hours. */
export interface Reading {
  occupancy: Occupancy | null;
  vibe: Vibe | null;
  /** The first of `genres`, or the tag as typed where it names no genre. */
  music: string | null;
  genres: Genre[];
  queue: Queue | null;
  trend: Trend | null;
  peopleCount: number;
  /** How many of them gave this very occupancy. */
  agreeCount: number;
  latestAt: string | null;
  /** The weighted mean occupancy, from 0 (empty) to 3. */
  level: number;
  /** What their word is worth at `latestAt`. A fresh, verified post weighs 1. */
  weight: number;
  /** The people by the quarter hour in which they posted, counting back from `latestAt`. */
  peopleByAge: number[];
}

export const NO_READING: Reading = {
  occupancy: null,
  vibe: null,
  music: null,
  genres: [],
  queue: null,
  trend: null,
  peopleCount: 0,
  agreeCount: 0,
  latestAt: null,
  level: 0,
  weight: 0,
  peopleByAge: [],
};

interface Vote {
  said: Statement;
  level: number;
  /** Measured from the latest post, so that a reading changes only when a post comes or goes. */
  ageMs: number;
  weight: number;
}

const decay = (ageMs: number): number => 0.5 ** (ageMs / HALF_LIFE_MS);
const rounded = (value: number): number => Math.round(value * 1000) / 1000;
const weightOf = (votes: Vote[]): number => votes.reduce((sum, vote) => sum + vote.weight, 0);

function meanLevel(votes: Vote[]): number {
  return votes.reduce((sum, vote) => sum + vote.weight * vote.level, 0) / weightOf(votes);
}

function latestOfEachVoice(votes: Vote[]): Vote[] {
  const heard = new Set<string>();
  return votes.filter(({ said }) => !heard.has(said.voice) && heard.add(said.voice));
}

/** The weighted median, which one stray voice cannot move. A tie goes the way of the latest post. */
function medianLevel(votes: Vote[]): number {
  const half = weightOf(votes) / 2;
  let level = votes[0]!.level;
  while (weightOf(votes.filter((vote) => vote.level > level)) > half) level++;
  while (weightOf(votes.filter((vote) => vote.level < level)) > half) level--;
  return level;
}

/** The choices with the most weight behind them, the latest first. */
function favourites<Choice>(votes: Vote[], choicesOf: (vote: Vote) => readonly Choice[]): Choice[] {
  const weights = new Map<Choice, number>();
  for (const vote of votes) {
    for (const choice of choicesOf(vote)) {
      weights.set(choice, (weights.get(choice) ?? 0) + vote.weight);
    }
  }
  const most = Math.max(...weights.values());
  return [...weights.keys()].filter((choice) => weights.get(choice) === most);
}

/** Takes every post, since someone who says "quiet" and later "packed" has seen it fill. */
function trendOf(posts: Vote[]): Trend | null {
  const lately = latestOfEachVoice(posts.filter(({ ageMs }) => ageMs < TREND_SPAN_MS));
  const before = latestOfEachVoice(posts.filter(({ ageMs }) => ageMs >= TREND_SPAN_MS));
  if (before.length === 0) return null;
  const change = meanLevel(lately) - meanLevel(before);
  if (Math.abs(change) < TREND_THRESHOLD) return 'steady';
  // One voice against a crowd is no trend.
  if (lately.length === 1 && weightOf(before) > 2 * weightOf(lately)) return 'steady';
  return change > 0 ? 'filling' : 'emptying';
}

/** What a venue's crowd says. Takes its posts, the latest first. */
export function readingOf(statements: readonly Statement[], nowMs: number): Reading {
  const live = statements.filter(({ taggedAtMs }) => taggedAtMs > nowMs - LIVE_WINDOW_MS);
  const [latest] = live;
  if (!latest) return NO_READING;

  const posts = live.map((said): Vote => {
    const ageMs = latest.taggedAtMs - said.taggedAtMs;
    const weight = (said.locationVerified ? 1 : UNVERIFIED_WEIGHT) * decay(ageMs);
    return { said, level: OCCUPANCIES.indexOf(said.occupancy), ageMs, weight };
  });
  const votes = latestOfEachVoice(posts);
  const level = medianLevel(votes);
  const genres = favourites(votes, ({ said }) => said.genres);
  const queues = favourites(votes, ({ said, ageMs }) =>
    said.queue && ageMs < FLEETING_MS ? [said.queue] : [],
  );
  const reading: Reading = {
    occupancy: OCCUPANCIES[level]!,
    vibe: favourites(votes, ({ said }) => [said.vibe])[0]!,
    music: genres[0] ?? votes.find(({ said }) => said.music)?.said.music ?? null,
    genres,
    queue: queues[0] ?? null,
    trend: trendOf(posts),
    peopleCount: votes.length,
    agreeCount: votes.filter((vote) => vote.level === level).length,
    latestAt: new Date(latest.taggedAtMs).toISOString(),
    level: rounded(meanLevel(votes)),
    weight: rounded(weightOf(votes)),
    peopleByAge: Array.from(
      { length: Math.floor(votes.at(-1)!.ageMs / AGE_STEP_MS) + 1 },
      (_, step) => votes.filter(({ ageMs }) => Math.floor(ageMs / AGE_STEP_MS) === step).length,
    ),
  };
  return ageReading(reading, nowMs);
}

/** What is left of a reading at a later time. It is the same object while nothing has changed. */
export function ageReading<Held extends Reading>(reading: Held, nowMs: number): Held {
  if (!reading.latestAt) return reading;
  const ageMs = nowMs - Date.parse(reading.latestAt);
  if (ageMs >= LIVE_WINDOW_MS) return { ...reading, ...NO_READING };

  let aged = reading;
  if (ageMs >= FLEETING_MS && (aged.queue || aged.trend)) {
    aged = { ...aged, queue: null, trend: null };
  }
  const stepsLeft = Math.ceil((LIVE_WINDOW_MS - ageMs) / AGE_STEP_MS);
  if (stepsLeft >= aged.peopleByAge.length) return aged;
  const peopleByAge = aged.peopleByAge.slice(0, stepsLeft);
  const peopleCount = peopleByAge.reduce((sum, people) => sum + people, 0);
  return { ...aged, peopleByAge, peopleCount, agreeCount: Math.min(aged.agreeCount, peopleCount) };
}

/** How full a venue is said to be, lessened by doubt where few say so or they said it long ago. */
export function heatOf({ level, weight, latestAt }: Reading, nowMs: number): number {
  if (!latestAt) return 0;
  const weightNow = weight * decay(Math.max(0, nowMs - Date.parse(latestAt)));
  return (level * weightNow) / (weightNow + DOUBT);
}

/** Whether a venue belongs in Hot right now. */
export function isHot({ occupancy }: Pick<Reading, 'occupancy'>): boolean {
  return occupancy !== null && occupancy !== 'empty';
}
