import type { Occupancy, Vibe } from '@nightlife/contract/enums';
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
}

const moment = (minutesAgo: number, spot: SpotName, occupancy: Occupancy, vibe: Vibe): Moment => ({
  minutesAgo,
  spot,
  occupancy,
  vibe,
});

/** The last hours in one city, newest first. The club fills up as the night goes on. */
export const NIGHT: Moment[] = [
  moment(2, 'club', 'packed', 'wild'),
  moment(7, 'rooftop', 'busy', 'lively'),
  moment(13, 'bar', 'quiet', 'chill'),
  moment(19, 'disco', 'packed', 'lively'),
  moment(28, 'basement', 'busy', 'wild'),
  moment(36, 'club', 'packed', 'lively'),
  { ...moment(52, 'bar', 'busy', 'chill'), by: 'maya' },
  moment(68, 'club', 'busy', 'wild'),
  { ...moment(100, 'club', 'busy', 'lively'), by: 'leo' },
  moment(118, 'disco', 'empty', 'lame'),
  moment(132, 'club', 'quiet', 'chill'),
  moment(164, 'club', 'quiet', 'chill'),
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
