import { drawFigure } from '../crowd';
import { beam, lamp, laserFan, neon, smoke } from '../lights';
import { BLACK, ENERGY, FLOOR_Y, type Stage } from '../stage';
import { line, mix, oval, polygon, rect, times, WIDTH, type Point } from '../svg';
import { backWall, floor, type Room } from './room';

export function drawClub(stage: Stage): Room {
  const { canvas, random, palette, vibe } = stage;
  const x = WIDTH / 2 + random.between(-70, 70);
  const trussY = random.between(70, 150);
  const lamps = 4 + 2 * Math.round(ENERGY[vibe] * 1.6);
  const sweep = random.pick([-46, -30, 34, 56]);
  const lampAt = (index: number): Point => [((index + 0.5) / lamps) * WIDTH, trussY + 44];
  const lampColor = (index: number): string =>
    Math.min(index, lamps - 1 - index) % 2 ? palette.accent : palette.main;
  const beams = times(lamps, (index) => {
    const bearing = 180 + (index / (lamps - 1) - 0.5) * sweep + random.between(-5, 5);
    return beam(stage, lampAt(index), bearing, random.between(55, 100), lampColor(index));
  });
  const lasers =
    vibe === 'wild'
      ? laserFan(stage, [x - 230, 520], 28, palette.accent) +
        laserFan(stage, [x + 230, 520], -28, palette.accent)
      : '';

  return {
    soft: [
      backWall(stage),
      floor(stage),
      canvas.glow([x, 450], 600, 400, palette.main, 0.85),
      random.pick([equaliser, rings, triangles])(stage, x),
      canvas.glow([x, 470], 230, 150, palette.hot, 0.75),
      truss(trussY),
      drawFigure(stage, [x, 425], 30, mix(BLACK, palette.main, 0.1)),
      booth(stage, x),
      beams,
      lasers,
      smoke(stage, 540, 0.16 + ENERGY[vibe] * 0.14),
      times(lamps, (index) => lamp(stage, lampAt(index), 8, lampColor(index))),
    ].join(''),
    crisp: '',
  };
}

function truss(y: number): string {
  const braces = times(27, (index) =>
    line(
      [index * 30, y + (index % 2) * 28],
      [index * 30 + 30, y + ((index + 1) % 2) * 28],
      BLACK,
      3,
    ),
  );
  return line([0, y], [WIDTH, y], BLACK, 6) + line([0, y + 28], [WIDTH, y + 28], BLACK, 6) + braces;
}

function booth({ palette }: Stage, x: number): string {
  const fill = mix(BLACK, palette.main, 0.1);
  const speakers = [-1, 1].map(
    (side) =>
      rect(x + side * 330 - 45, 400, 90, FLOOR_Y - 400, { fill }) +
      times(3, (index) =>
        oval([x + side * 330, 445 + index * 80], 30, 30, {
          fill: BLACK,
          stroke: palette.main,
          'stroke-opacity': 0.4,
          'stroke-width': 2,
        }),
      ),
  );
  return [
    ...speakers,
    rect(x - 150, 525, 300, FLOOR_Y - 525, { fill }),
    rect(x - 115, 513, 65, 14, { fill }),
    rect(x + 55, 490, 52, 36, { fill }),
    line([x - 150, 532], [x + 150, 532], mix(palette.accent, palette.hot, 0.5), 4),
  ].join('');
}

function equaliser({ random, palette }: Stage, x: number): string {
  return times(19, (column) => {
    const height = Math.round(random.between(5, 10) + 7 * Math.cos((column - 9) / 6));
    return times(height, (row) =>
      rect(x - 263 + column * 28, 520 - row * 17, 22, 12, {
        fill: mix(palette.hot, palette.accent, row / height),
        'fill-opacity': 0.85,
      }),
    );
  });
}

function rings({ palette }: Stage, x: number): string {
  return times(3, (index) =>
    neon(
      (tube) => oval([x, 440], 95 + index * 58, 95 + index * 58, tube),
      index % 2 ? palette.accent : palette.main,
    ),
  );
}

function triangles({ palette }: Stage, x: number): string {
  return times(3, (index) => {
    const size = 130 + index * 75;
    const corners: Point[] = [
      [x, 470 - size],
      [x + size, 470 + size * 0.6],
      [x - size, 470 + size * 0.6],
    ];
    return neon((tube) => polygon(corners, tube), index % 2 ? palette.main : palette.accent);
  });
}
