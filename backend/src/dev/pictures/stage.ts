import type { Occupancy, Vibe } from '@nightlife/contract/enums';
import type { Random } from '../random';
import type { Canvas } from './svg';

export const BLACK = '#040208';
export const WHITE = '#ffffff';

/** The camera's eye level, and where the back wall meets the floor. */
export const HORIZON_Y = 540;
export const FLOOR_Y = 680;

export interface Palette {
  main: string;
  accent: string;
  /** The colour of a lamp seen head-on. */
  hot: string;
}

export const PALETTES = {
  magenta: { main: '#ff1f7d', accent: '#6a2bff', hot: '#ffd9ec' },
  ultraviolet: { main: '#7b2bff', accent: '#12d4ff', hot: '#e6dcff' },
  ember: { main: '#ff2d1a', accent: '#ff9a1f', hot: '#ffe6c2' },
  ice: { main: '#1668ff', accent: '#22f0e0', hot: '#dcf6ff' },
  acid: { main: '#00c98d', accent: '#2a5bff', hot: '#e2ffe9' },
  amber: { main: '#ff8a1c', accent: '#ff2f6d', hot: '#fff0cf' },
  miami: { main: '#ff3d9a', accent: '#14dcff', hot: '#ffe9f6' },
} satisfies Record<string, Palette>;

/** All that the parts of one picture share. */
export interface Stage {
  canvas: Canvas;
  random: Random;
  palette: Palette;
  occupancy: Occupancy;
  vibe: Vibe;
}

/** From 0 to 1: how hard the lights and the people are working. */
export const ENERGY: Record<Vibe, number> = { lame: 0, chill: 0.15, lively: 0.55, wild: 1 };
