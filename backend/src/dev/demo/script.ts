import type { Occupancy, Vibe } from '@nightlife/contract/enums';
import type { Queue } from '@nightlife/contract/rules/queue';
import type { Lead } from './cast';
import type { SpotName } from './places';

export interface Moment {
  spot: SpotName;
  minutesAgo: number;
  occupancy: Occupancy;
  vibe: Vibe;
  /** Left out, someone from the crowd posts it. */
  by?: Lead;
  caption?: string;
  queue?: Queue;
  named?: false;
  hasPosition?: false;
}

const moment = (minutesAgo: number, spot: SpotName, occupancy: Occupancy, vibe: Vibe): Moment => ({
  minutesAgo,
  spot,
  occupancy,
  vibe,
});

/**
 * The last hours in one city, newest first. The club and the warehouse fill up, the bar empties,
 * and the disco's last word is from someone whom its crowd does not agree with.
 */
export const NIGHT: Moment[] = [
  { ...moment(2, 'club', 'packed', 'wild'), queue: 'long' },
  moment(7, 'rooftop', 'busy', 'lively'),
  { ...moment(10, 'warehouse', 'busy', 'wild'), queue: 'short' },
  moment(13, 'bar', 'quiet', 'chill'),
  { ...moment(16, 'basement', 'busy', 'wild'), queue: 'none' },
  { ...moment(18, 'disco', 'quiet', 'lame'), hasPosition: false },
  { ...moment(21, 'disco', 'packed', 'lively'), queue: 'short' },
  { ...moment(25, 'warehouse', 'busy', 'wild'), named: false },
  moment(31, 'hangar', 'quiet', 'chill'),
  moment(34, 'disco', 'packed', 'lively'),
  { ...moment(36, 'club', 'packed', 'lively'), queue: 'long' },
  { ...moment(52, 'bar', 'busy', 'chill'), by: 'maya' },
  moment(68, 'club', 'busy', 'wild'),
  moment(84, 'warehouse', 'quiet', 'chill'),
  { ...moment(100, 'club', 'busy', 'lively'), by: 'leo' },
  moment(132, 'club', 'quiet', 'chill'),
];

const NIGHT_MINUTES = 24 * 60;

/** The least that makes a night usual: three people, in two weeks. */
function usualNight(spot: SpotName, occupancy: Occupancy, nightsAgo: number, by?: Lead): Moment[] {
  const weekBefore = moment((nightsAgo + 7) * NIGHT_MINUTES, spot, occupancy, 'wild');
  const lastWeek = moment(nightsAgo * NIGHT_MINUTES, spot, occupancy, 'lively');
  return [{ ...lastWeek, by }, lastWeek, weekBefore];
}

/** Earlier weeks, on tonight's weekday and on tomorrow's. */
export const HISTORY: Moment[] = [
  ...usualNight('warehouse', 'packed', 7, 'leo'),
  ...usualNight('club', 'packed', 7, 'maya'),
  ...usualNight('pub', 'busy', 6, 'maya'),
];

/** A shorter night that leads with another venue in each city, so that Global is varied. */
export function awayNight(edition: number): Moment[] {
  const latest = NIGHT.slice(0, 5);
  return [...latest.slice(edition + 1), ...latest.slice(0, edition + 1)].map((each, index) => ({
    ...each,
    minutesAgo: 1 + edition * 4 + index * 17,
  }));
}

export const CAPTIONS: Record<Occupancy, string[]> = {
  packed: [
    'Wall to wall and the headliner is not even on yet 🔥',
    'That drop!! Get here before they close the door',
    'Queue was 20 minutes. Worth every one',
    'Nobody is leaving this floor tonight',
    'Cannot hear myself think. Perfect',
  ],
  busy: [
    'Filling up fast, still room to dance',
    'No queue right now, come through',
    'Good crowd, better playlist',
    'This is the sweet spot. One more hour and it is rammed',
    'Came for one drink. Staying',
  ],
  quiet: [
    'Got a table straight away',
    'Easy start. You can actually talk in here',
    'Warming up nicely',
  ],
  empty: ['Just me and the lighting guy', 'Way too early. Back in two hours'],
};
