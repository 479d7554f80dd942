import { beam, lamp } from '../lights';
import { BLACK, ENERGY, FLOOR_Y, type Stage } from '../stage';
import { line, mix, oval, rect, tag, times, WIDTH, type Point } from '../svg';
import { floor, type Room } from './room';

const NIGHT = '#070a26';
const BULB = '#ffb347';

export function drawRooftop(stage: Stage): Room {
  const { canvas, random, palette, vibe } = stage;
  const sky = canvas.vertical(
    [0, NIGHT],
    [0.4, mix(NIGHT, palette.accent, 0.42)],
    [0.72, palette.main],
    [0.95, mix(palette.main, palette.hot, 0.7)],
  );
  const stars = times(40, () =>
    oval([random.between(0, WIDTH), random.between(0, 260)], 1.3, 1.3, {
      fill: palette.hot,
      'fill-opacity': random.between(0.2, 0.9),
    }),
  );
  const searchlights = times(Math.round(ENERGY[vibe] * 4), (index) =>
    beam(stage, [120 + index * 190, 620], random.between(-28, 28), 60, palette.accent),
  );
  return {
    soft: [
      rect(0, 0, WIDTH, FLOOR_Y, { fill: sky }),
      stars,
      searchlights,
      skyline(stage, 260, mix(NIGHT, palette.main, 0.5)),
      skyline(stage, 170, mix(NIGHT, palette.main, 0.16)),
      canvas.glow([WIDTH / 2, 620], 620, 110, mix(palette.main, palette.hot, 0.4), 0.85),
      floor(stage),
      line([0, 612], [WIDTH, 612], BLACK, 5),
      times(11, (index) => line([index * 80, 612], [index * 80, FLOOR_Y], BLACK, 4)),
    ].join(''),
    crisp: times(3, (index) =>
      festoon(
        stage,
        20 + index * 85 + random.between(-50, 50),
        20 + index * 85 + random.between(-50, 50),
        6 - index * 1.4,
      ),
    ),
  };
}

function skyline({ random, palette }: Stage, tallest: number, fill: string): string {
  return times(14, (index) => {
    const [x, columns] = [index * 60 - random.between(0, 30), random.integer(4, 6)];
    const top = 590 - random.between(0.35, 1) ** 2 * tallest;
    const windows = times(columns * Math.floor((FLOOR_Y - top) / 15 - 1), (cell) =>
      random.chance(0.24)
        ? rect(x + 5 + (cell % columns) * 10, top + 9 + Math.floor(cell / columns) * 15, 5, 7, {
            fill: random.pick([BULB, palette.hot]),
            'fill-opacity': random.between(0.3, 1),
          })
        : '',
    );
    const mast = random.chance(0.2) ? line([x + 25, top], [x + 25, top - 44], fill, 3) : '';
    return rect(x, top, columns * 10 + 6, FLOOR_Y - top, { fill }) + mast + windows;
  });
}

function festoon(stage: Stage, leftY: number, rightY: number, bulbSize: number): string {
  const sag = 70;
  const along = (share: number): Point => [
    share * WIDTH,
    leftY + (rightY - leftY) * share + 4 * sag * share * (1 - share) + bulbSize * 1.6,
  ];
  const d = `M0 ${leftY}Q${WIDTH / 2} ${(leftY + rightY) / 2 + sag * 2} ${WIDTH} ${rightY}`;
  const bulbs = Math.round(48 / bulbSize);
  return (
    tag('path', { d, fill: 'none', stroke: BLACK, 'stroke-width': 2 }) +
    times(bulbs, (index) => lamp(stage, along((index + 0.5) / bulbs), bulbSize, BULB))
  );
}
