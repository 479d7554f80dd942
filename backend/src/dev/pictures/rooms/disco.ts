import { beam, lamp, mirrorBall, smoke } from '../lights';
import { BLACK, ENERGY, FLOOR_Y, type Stage } from '../stage';
import { mix, oval, polygon, rect, times, towards, WIDTH, type Point } from '../svg';
import { backWall, floor, type Room } from './room';

export function drawDisco(stage: Stage): Room {
  const { canvas, random, palette, vibe } = stage;
  const ball: Point = [random.between(260, 540), random.between(190, 260)];
  const tint = (): string =>
    mix(random.pick([palette.main, palette.accent]), palette.hot, random.between(0.2, 0.9));

  const curtain = times(58, (index) =>
    rect(index * 14, 0, random.between(3, 9), FLOOR_Y, {
      fill: canvas.vertical(
        [0, BLACK, 0],
        [0.8, index % 3 ? palette.main : palette.hot],
        [1, palette.main, 0.4],
      ),
      'fill-opacity': random.between(0.05, 0.4),
    }),
  );
  const rays = times(Math.round(26 + 50 * ENERGY[vibe]), () => {
    const [bearing, length] = [random.between(0, 360), random.between(380, 900)];
    const corners = [
      ball,
      towards(ball, bearing, length),
      towards(ball, bearing + random.between(0.4, 1.5), length),
    ];
    return polygon(corners, { fill: tint(), 'fill-opacity': random.between(0.1, 0.4) });
  });
  const specks = times(130, () => {
    const size = random.between(2, 6);
    const at = towards(ball, random.between(0, 360), random.between(130, 760));
    return oval(at, size * 1.4, size, { fill: tint(), 'fill-opacity': random.between(0.3, 0.95) });
  });
  const spots = [40, WIDTH - 40].map((x, index) => {
    const color = index ? palette.accent : palette.main;
    return beam(stage, [x, 60], index ? 212 : 148, 150, color) + lamp(stage, [x, 60], 10, color);
  });

  return {
    soft: [
      backWall(stage),
      canvas.glow([WIDTH / 2, 560], 640, 300, palette.main, 0.95),
      curtain,
      floor(stage),
      canvas.glow(ball, 420, 420, palette.accent, 0.75),
      rays,
      ...spots,
      smoke(stage, 570, 0.26),
      specks,
      canvas.glow(ball, 190, 190, palette.hot, 0.8),
    ].join(''),
    crisp: mirrorBall(stage, ball, random.between(72, 104)),
  };
}
