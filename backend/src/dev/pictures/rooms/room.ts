import { BLACK, FLOOR_Y, HORIZON_Y, type Stage } from '../stage';
import { HEIGHT, line, mix, rect, times, WIDTH } from '../svg';

/** What stands behind the crowd. `soft` is drawn out of focus and glows; `crisp` is in focus. */
export interface Room {
  soft: string;
  crisp: string;
}

export function backWall({ canvas, palette }: Stage): string {
  const fill = canvas.vertical(
    [0, mix(BLACK, palette.accent, 0.07)],
    [0.6, mix(BLACK, palette.main, 0.2)],
    [1, BLACK],
  );
  return rect(0, 0, WIDTH, HEIGHT, { fill });
}

/** A polished floor with the room's lights smeared across it. */
export function floor({ canvas, random, palette }: Stage): string {
  const fill = canvas.vertical([0, mix(BLACK, palette.main, 0.3)], [1, BLACK]);
  const startShare = (FLOOR_Y - HORIZON_Y) / (HEIGHT - HORIZON_Y);
  const boards = times(25, (index) => {
    const spread = (index - 12) * 130;
    return line(
      [WIDTH / 2 + spread * startShare, FLOOR_Y],
      [WIDTH / 2 + spread, HEIGHT],
      BLACK,
      2,
      0.35,
    );
  });
  const reflections = times(9, (index) => {
    const color = random.pick([palette.main, palette.accent, mix(palette.main, palette.hot, 0.6)]);
    return canvas.glow(
      [index * 90 + random.between(0, 80), FLOOR_Y + 110],
      random.between(24, 70),
      150,
      color,
      0.5,
    );
  });
  return rect(0, FLOOR_Y, WIDTH, HEIGHT - FLOOR_Y, { fill }) + reflections + boards;
}
