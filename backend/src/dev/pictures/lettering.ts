import { tag } from './svg';

// Letters are strokes on a grid 4 wide and 6 high, so that flyers need no font on the machine.
const LETTERS: Record<string, string> = {
  A: 'M0 6V2a2 2 0 0 1 4 0V6M0 3.8H4',
  B: 'M0 3H2.3a1.5 1.5 0 0 0 0-3H0V6H2.5a1.5 1.5 0 0 0 0-3',
  C: 'M4 1.6A2 1.8 0 0 0 0 2V4a2 1.8 0 0 0 4 .4',
  D: 'M0 0V6H1.6Q4 6 4 3.6V2.4Q4 0 1.6 0Z',
  E: 'M3.8 0H0V6H3.8M0 3H3',
  F: 'M3.8 0H0V6M0 3H3',
  G: 'M4 1.6A2 1.8 0 0 0 0 2V4a2 2 0 0 0 4 0V3.4H2.3',
  H: 'M0 0V6M4 0V6M0 3H4',
  I: 'M2 0V6M.6 0H3.4M.6 6H3.4',
  J: 'M4 0V4a2 2 0 0 1-4 0',
  K: 'M0 0V6M3.8 0L0 3.6M1.4 2.4L4 6',
  L: 'M0 0V6H3.8',
  M: 'M0 6V0L2 3.4L4 0V6',
  N: 'M0 6V0L4 6V0',
  O: 'M0 2a2 2 0 0 1 4 0V4a2 2 0 0 1-4 0Z',
  P: 'M0 6V0H2.2a1.8 1.8 0 0 1 0 3.6H0',
  Q: 'M0 2a2 2 0 0 1 4 0V4a2 2 0 0 1-4 0ZM2.5 4.5L4 6',
  R: 'M0 6V0H2.2a1.7 1.7 0 0 1 0 3.4H0M2 3.4L4 6',
  S: 'M3.8 1.1C3.2-.5 .2-.4 .2 1.5C.2 3.4 3.9 2.5 3.9 4.5C3.9 6.4 .6 6.5 0 4.8',
  T: 'M0 0H4M2 0V6',
  U: 'M0 0V4a2 2 0 0 0 4 0V0',
  V: 'M0 0L2 6L4 0',
  W: 'M0 0V6L2 2.6L4 6V0',
  X: 'M0 0L4 6M4 0L0 6',
  Y: 'M0 0L2 3.2L4 0M2 3.2V6',
  Z: 'M0 0H4L0 6H4',
};
const ADVANCE = 5.7;

/** One word, centred on 0, 0, with `unit` pixels to a step of the grid. */
export function word(text: string, unit: number, stroke: Record<string, string | number>): string {
  const left = -(text.length * ADVANCE - (ADVANCE - 4)) / 2;
  const letters = [...text.toUpperCase()].map((letter, index) =>
    tag('path', { d: LETTERS[letter] ?? '', transform: `translate(${left + index * ADVANCE} -3)` }),
  );
  const width = Number(stroke['stroke-width']) / unit;
  return tag('g', { ...stroke, 'stroke-width': width, transform: `scale(${unit})` }, ...letters);
}

export const unitToFit = (text: string, width: number): number => width / (text.length * ADVANCE);
