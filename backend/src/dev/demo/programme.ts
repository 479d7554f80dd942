import type { Reaction } from '@nightlife/contract/rules/chat';
import type { PartyInput } from '@nightlife/contract/schemas/party';
import type { Look } from '../pictures/photo';
import type { SpotName } from './places';

export interface Billing extends Pick<PartyInput, 'description' | 'ticketTypes' | 'tablePackages'> {
  spot: SpotName;
  /** Nights from tonight. */
  inNights: number;
  startsAt: string;
  /** Taken in turn, night by night. */
  titles: string[];
  palette: Look['palette'];
  guests: number;
}

export const HEADLINE: Billing = {
  spot: 'club',
  inNights: 0,
  startsAt: '22:00',
  titles: ['Basement Frequency', 'Lights Out', 'All Night Long', 'Signal And Noise'],
  description:
    'Two rooms, one very large sound system. Residents open, and our guest plays from one until the lights come on. Cloakroom is free. Bring ID.',
  palette: 'magenta',
  guests: 11,
  ticketTypes: [
    { name: 'Early bird', priceMinor: 1200, quantity: 4 },
    { name: 'General admission', priceMinor: 1800, quantity: 300 },
  ],
  tablePackages: [
    {
      name: 'Booth by the decks',
      priceMinor: 15_000,
      minSpendMinor: 30_000,
      capacity: 6,
      quantity: 4,
    },
  ],
};

export const REST_OF_WEEK: Billing[] = [
  {
    spot: 'rooftop',
    inNights: 0,
    startsAt: '20:00',
    titles: ['Golden Hour', 'Above The City', 'Sundown Social'],
    description:
      'Afrobeats and amapiano under the string lights. Free with a ticket, and heated when it needs to be.',
    palette: 'amber',
    guests: 6,
    ticketTypes: [{ name: 'Guest list', priceMinor: 0, quantity: 120 }],
  },
  {
    spot: 'disco',
    inNights: 1,
    startsAt: '23:00',
    titles: ['Velvet Disco Club', 'Mirror Mirror', 'Glitter Riot'],
    description: 'Twelve-inch disco, nothing after 1984. Dress for the mirror ball.',
    palette: 'ultraviolet',
    guests: 8,
    ticketTypes: [{ name: 'Entry', priceMinor: 1500, quantity: 200 }],
  },
  {
    spot: 'basement',
    inNights: 3,
    startsAt: '23:30',
    titles: ['Neon Jungle', 'Deep Water', 'Low End Theory'],
    description: 'Jungle and drum and bass in the arches. Pay at the door.',
    palette: 'acid',
    guests: 4,
  },
];

export interface Line {
  minutesAgo: number;
  /** A number is that guest in the list of those going. */
  speaker: 'host' | 'performer' | 'leo' | 'maya' | number;
  body: string;
  isAnnouncement?: boolean;
  /** The `minutesAgo` of the line that it replies to. */
  answers?: number;
  /** One from each of the first guests. */
  reactions?: Reaction[];
}

/** Every party's chat starts with this, so that none greets a newcomer with silence. */
export const OPENING: Line[] = [
  { minutesAgo: 150, speaker: 'host', body: 'Welcome, everyone! Ask me anything about the night.' },
  { minutesAgo: 131, speaker: 3, body: 'Do you take cards at the bar?' },
  { minutesAgo: 126, speaker: 'host', body: 'Cards and cash. Just bring your ID.' },
];

/** The size of tonight's big party's chat, which extras and their small talk make up. */
export const FULL_HOUSE = { members: 315, messages: 500 };

/** How that chat goes on, amid the small talk. */
export const CHATTER: Line[] = [
  {
    minutesAgo: 95,
    speaker: 'host',
    body: 'Set times: residents from 22:00, our guest from 01:00, back to back from 04:00.',
    isAnnouncement: true,
    reactions: ['🔥', '🔥', '🔥', '🙌'],
  },
  { minutesAgo: 81, speaker: 0, body: 'Anyone meeting for a drink first?' },
  {
    minutesAgo: 79,
    speaker: 'leo',
    body: 'A few of us are at the cocktail place round the corner. Come say hi',
  },
  { minutesAgo: 78, speaker: 0, body: 'On my way 🏃' },
  { minutesAgo: 62, speaker: 'maya', body: 'Is there a step-free way in?' },
  {
    minutesAgo: 50,
    speaker: 'host',
    body: 'Yes, by the side door. Ring and we will fetch you.',
    answers: 62,
  },
  { minutesAgo: 44, speaker: 1, body: 'Is there a dress code?' },
  {
    minutesAgo: 42,
    speaker: 'host',
    body: 'Come as you are. Just wear shoes you can dance in.',
    answers: 44,
  },
  { minutesAgo: 30, speaker: 'leo', body: '@maya_okafor we are upstairs' },
  {
    minutesAgo: 21,
    speaker: 'host',
    body: 'Ticket holders: use the left-hand door and skip the queue. Guest set starts at 1.',
    isAnnouncement: true,
  },
  {
    minutesAgo: 12,
    speaker: 'performer',
    body: 'Bringing three unreleased tracks tonight. You will hear them first 🎧',
    reactions: ['🔥', '🔥', '❤️'],
  },
  { minutesAgo: 11, speaker: 2, body: 'See you front left!', reactions: ['👍'] },
];
