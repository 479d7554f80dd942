import type { Point } from '@nightlife/contract/rules/distance';
import type { Look } from '../pictures/photo';

/** One of the five invented venues that every night has, under a different name in each city. */
export interface Spot {
  names: string[];
  category: string;
  street: string;
  room: Look['room'];
  palettes: Look['palette'][];
  music: string[];
  /** From the centre of the night. The first spot is near enough to post at. */
  distanceM: number;
}

export const SPOTS = {
  club: {
    names: ['Halogen', 'Low Orbit', 'Third Rail', 'Voltage Yard', 'Afterglow Hall', 'Night Signal'],
    category: 'nightclub',
    street: 'Turbine Yard',
    room: 'club',
    palettes: ['magenta', 'ice', 'ultraviolet', 'ember', 'magenta', 'magenta'],
    music: ['Techno', 'House'],
    distanceM: 130,
  },
  rooftop: {
    names: [
      'Cloud Eleven',
      'The Aerial',
      'Moon Deck',
      'Lagoon Terrace',
      'High Noon Roof',
      'Skylark',
    ],
    category: 'bar',
    street: 'Observatory Row',
    room: 'rooftop',
    palettes: ['miami', 'amber', 'ultraviolet', 'ember', 'miami', 'amber'],
    music: ['Afrobeats', 'Latin'],
    distanceM: 650,
  },
  disco: {
    names: [
      'Velvet Static',
      'Sequin Social',
      'Studio Mirage',
      'Glitter Depot',
      'The Prism',
      'Roxy Nova',
    ],
    category: 'nightclub',
    street: 'Mirror Lane',
    room: 'disco',
    palettes: ['ultraviolet', 'magenta', 'amber', 'miami', 'ultraviolet', 'ice'],
    music: ['Disco', 'Pop'],
    distanceM: 800,
  },
  bar: {
    names: [
      'Copper Moth',
      'The Quiet Fox',
      'Juniper Room',
      'Palm & Ember',
      'Last Olive',
      'Amber Hour',
    ],
    category: 'bar',
    street: 'Lantern Street',
    room: 'bar',
    palettes: ['amber', 'acid', 'amber', 'ember', 'amber', 'amber'],
    music: ['Jazz', 'Soul'],
    distanceM: 380,
  },
  basement: {
    names: [
      'Sublevel Four',
      'The Boiler Pit',
      'Echo Vault',
      'Bass Bunker',
      'Cellar Door',
      'Deep End',
    ],
    category: 'music_venue',
    street: 'Viaduct Arches',
    room: 'club',
    palettes: ['acid', 'ember', 'acid', 'ice', 'ice', 'acid'],
    music: ['Hip-hop', 'Drum and bass'],
    distanceM: 950,
  },
} satisfies Record<string, Spot>;
export type SpotName = keyof typeof SPOTS;

/** Each takes the venue names at its own place in the list. The first is where the leads live. */
export const CITIES: Point[] = [
  { lat: 52.52, lng: 13.405 }, // Berlin
  { lat: 51.5085, lng: -0.1257 }, // London
  { lat: 40.7143, lng: -74.006 }, // New York
  { lat: 6.4541, lng: 3.3947 }, // Lagos
];
