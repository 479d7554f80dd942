import type { Occupancy } from '@nightlife/contract/enums';
import { drawPerson } from './person';
import { BLACK, ENERGY, HORIZON_Y, WHITE, type Stage } from './stage';
import { HEIGHT, mix, rect, tag, WIDTH, type Point } from './svg';

/** Rows from the back wall to the camera: a head's height in pixels, and how many people. */
type Row = [headSize: number, people: number];

const ROWS: Record<Occupancy, Row[]> = {
  empty: [[27, 1]],
  quiet: [
    [21, 3],
    [30, 2],
    [44, 2],
  ],
  busy: [
    [19, 13],
    [27, 9],
    [40, 6],
    [62, 4],
    [104, 2],
  ],
  packed: [
    [17, 26],
    [24, 20],
    [35, 14],
    [52, 10],
    [80, 6],
    [132, 4],
  ],
};

/** Rows with smaller heads than this stand in the haze, out of focus. */
const FOCUS_HEAD_SIZE = 26;

export function drawCrowd(stage: Stage): { far: string; near: string } {
  const rows = ROWS[stage.occupancy];
  const draw = (chosen: Row[]): string => chosen.map((row) => drawRow(stage, row)).join('');
  return {
    far: draw(rows.filter(([size]) => size < FOCUS_HEAD_SIZE)),
    near: draw(rows.filter(([size]) => size >= FOCUS_HEAD_SIZE)),
  };
}

function drawRow(stage: Stage, [headSize, people]: Row): string {
  const { canvas, random, palette, occupancy } = stage;
  const isDense = occupancy === 'packed' || occupancy === 'busy';
  const haze = (isDense ? 0.3 : 0.14) * (17 / headSize) ** 1.5;
  const headY = HORIZON_Y + 20 + headSize * 1.55;
  const figures = random.shuffle([...Array(people).keys()]).map((index) => {
    const x = ((index + random.between(0.15, 0.85)) / people) * WIDTH;
    const top: Point = [x, headY + random.between(-0.3, 0.3) * headSize];
    const shadow = isDense
      ? ''
      : canvas.glow([x, top[1] + headSize * 7.3], headSize * 2.4, headSize * 0.7, BLACK, 1);
    return shadow + drawFigure(stage, top, headSize, mix(BLACK, palette.main, haze));
  });
  // Light caught in the air behind a row is what parts it from the row before.
  const air = canvas.glow(
    [random.between(250, 550), headY + headSize * 0.6],
    620,
    headSize * 2.6,
    palette.main,
    isDense ? 0.24 * (17 / headSize) ** 0.35 : 0,
  );
  const dark = canvas.vertical([0, BLACK, 0], [0.45, BLACK, 0.85], [1, BLACK]);
  const legsY = headY + headSize * 2;
  const underfoot =
    occupancy === 'packed' && headSize < 40
      ? rect(0, legsY, WIDTH, HEIGHT - legsY, { fill: dark })
      : '';
  return underfoot + air + figures.join('');
}

export function drawFigure(stage: Stage, [x, y]: Point, headSize: number, fill: string): string {
  const { canvas, random, palette, vibe } = stage;
  const energy = ENERGY[vibe];
  // Arms right at the lens would hide the room.
  const { outline, screens } = drawPerson(random, headSize > 100 ? Math.min(energy, 0.6) : energy);
  const lean = random.between(-1, 1) * (2 + 5 * energy);
  const shape = `rotate(${lean}) scale(${headSize * random.between(0.9, 1.04) * random.pick([-1, 1])} ${headSize})`;
  const paint = (color: string, dx: number, dy: number, ...extra: string[]): string =>
    tag(
      'g',
      { fill: color, transform: `translate(${x + dx} ${y + dy}) ${shape}` },
      outline,
      ...extra,
    );

  const rim = 0.7 + headSize / 60;
  const rimColor = mix(random.pick([palette.main, palette.main, palette.accent]), palette.hot, 0.3);
  const lit = screens.map(
    ([sx, sy]) =>
      canvas.glow([sx, sy], 0.9, 0.9, palette.hot, 0.3) +
      rect(sx - 0.15, sy - 0.29, 0.3, 0.58, {
        rx: 0.03,
        fill: canvas.vertical([0, WHITE], [0.5, rimColor], [1, fill]),
      }),
  );
  return paint(rimColor, ((WIDTH / 2 - x) / WIDTH) * rim * 2, -rim) + paint(fill, 0, 0, ...lit);
}
