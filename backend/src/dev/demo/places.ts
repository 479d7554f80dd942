import type { Point } from '@nightlife/contract/rules/distance';
import type { Look } from '../pictures/photo';

/** One of the invented venues that every night has, under a different name in each city. */
export interface Spot {
  names: string[];
  category: string;
  street: string;
  room: Look['room'];
  palettes: Look['palette'][];
  music: string[];
  openingHours: string;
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
    music: ['Techno', 'Techno', 'House'],
    openingHours: '24/7',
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
    openingHours: 'Mo-Su 16:00-03:00',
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
    openingHours: 'Mo-Su 21:00-05:00',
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
    openingHours: 'Su-Th 17:00-02:00; Fr-Sa 17:00-04:00',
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
    openingHours: 'Doors as announced',
    distanceM: 950,
  },
  warehouse: {
    names: ['Cold Store', 'Unit Nine', 'Dry Dock', 'Iron Works', 'Pump House', 'Freight Lift'],
    category: 'nightclub',
    street: 'Canal Road',
    room: 'club',
    palettes: ['ice', 'acid', 'ice', 'ultraviolet', 'ember', 'ice'],
    music: ['Melodic techno', 'Techno', 'Dub techno'],
    openingHours: 'Mo-Su 22:00-10:00',
    distanceM: 1100,
  },
  hangar: {
    names: ['Runway Two', 'Far Field', 'Last Stop', 'Outer Ring', 'Water Tower', 'Signal Box'],
    category: 'nightclub',
    street: 'Airfield Way',
    room: 'club',
    palettes: ['ember', 'ultraviolet', 'magenta', 'acid', 'acid', 'ember'],
    music: ['Hard techno'],
    openingHours: 'Mo-Su 23:00-12:00',
    distanceM: 3600,
  },
  pub: {
    names: [
      'The Tin Whistle',
      'The Night Bus',
      'Two Crows',
      'The Long Pour',
      'Old Wick',
      'The Snug',
    ],
    category: 'pub',
    street: 'Market Corner',
    room: 'bar',
    palettes: ['ember', 'amber', 'ember', 'amber', 'ember', 'ember'],
    music: ['Live band'],
    openingHours: 'Tu-Su 18:00-01:00',
    distanceM: 520,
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
