import { WHITE, type Stage } from './stage';
import {
  HEIGHT,
  line,
  mix,
  oval,
  polygon,
  rect,
  tag,
  times,
  towards,
  WIDTH,
  type Point,
} from './svg';

export function lamp({ canvas, palette }: Stage, at: Point, size: number, color: string): string {
  return (
    canvas.glow(at, size * 9, size * 9, color, 0.75) +
    canvas.glow(at, size * 3, size * 3, palette.hot, 1) +
    oval(at, size, size, { fill: WHITE })
  );
}

/** A cone of light in haze: nested wedges, so that its edge is soft. */
export function beam(
  stage: Stage,
  from: Point,
  bearing: number,
  width: number,
  color: string,
): string {
  const { canvas, palette } = stage;
  const fill = canvas.vertical(
    [0, palette.hot],
    [0.16, mix(color, palette.hot, 0.4), 0.8],
    [0.55, color, 0.42],
    [1, color, 0],
  );
  const wedges = [1, 0.78, 0.5].map((share) =>
    polygon(
      [
        [-4, 0],
        [4, 0],
        [width * share, 860],
        [-width * share, 860],
      ],
      { fill, 'fill-opacity': 0.3 },
    ),
  );
  return tag(
    'g',
    { transform: `translate(${from.join(' ')}) rotate(${bearing - 180})` },
    ...wedges,
  );
}

export function laserFan(stage: Stage, from: Point, bearing: number, color: string): string {
  const rays = stage.random.integer(9, 14);
  const step = stage.random.between(5, 8);
  const end = (index: number): Point => towards(from, bearing + (index - rays / 2) * step, 1100);
  return (
    polygon([from, end(0), end(rays / 2), end(rays - 1)], { fill: color, 'fill-opacity': 0.07 }) +
    times(
      rays,
      (index) =>
        line(from, end(index), color, 7, 0.2) +
        line(from, end(index), mix(color, WHITE, 0.35), 2, 0.9),
    ) +
    lamp(stage, from, 5, color)
  );
}

export function smoke(
  { canvas, random, palette }: Stage,
  centreY: number,
  strength: number,
): string {
  return times(9, () => {
    const at: Point = [random.between(0, WIDTH), centreY + random.between(-150, 90)];
    const color = mix(
      random.pick([palette.main, palette.accent]),
      palette.hot,
      random.between(0, 0.4),
    );
    return canvas.glow(at, random.between(140, 300), random.between(50, 130), color, strength);
  });
}

export function bokeh({ canvas, random, palette }: Stage, count: number): string {
  return times(count, () => {
    const color = random.pick([palette.main, palette.accent, palette.hot]);
    const radius = random.between(7, 34);
    const fill = canvas.radial([0, color, 0.7], [0.86, color], [1, color, 0]);
    const at: Point = [random.between(0, WIDTH), random.between(0, HEIGHT * 0.62)];
    return oval(at, radius, radius, { fill, 'fill-opacity': random.between(0.06, 0.26) });
  });
}

export function confetti({ random, palette }: Stage): string {
  return times(190, () => {
    const size = 2.5 + random.between(0, 1) ** 4 * 11;
    const at = `${random.between(0, WIDTH)} ${random.between(0, HEIGHT * 0.75)}`;
    return rect(0, 0, size, size * random.between(0.3, 0.8), {
      fill: random.pick([palette.hot, WHITE, mix(palette.accent, WHITE, 0.4)]),
      'fill-opacity': random.between(0.4, 1),
      transform: `translate(${at}) rotate(${random.between(0, 180)}) skewX(20)`,
    });
  });
}

/** A glowing glass tube along the outline that `draw` gives. */
export function neon(
  draw: (attributes: Record<string, string | number>) => string,
  color: string,
): string {
  const tube = (stroke: string, width: number, opacity: number): string =>
    draw({
      fill: 'none',
      stroke,
      'stroke-width': width,
      'stroke-opacity': opacity,
      'stroke-linejoin': 'round',
      'stroke-linecap': 'round',
    });
  return tube(color, 26, 0.12) + tube(color, 13, 0.35) + tube(color, 7, 1) + tube(WHITE, 3, 0.9);
}

export function mirrorBall(stage: Stage, centre: Point, radius: number): string {
  const { canvas, random, palette } = stage;
  const [cx, cy] = centre;
  const onSphere = (row: number, column: number): Point => {
    const [lat, lng] = [(row / 16 - 0.5) * Math.PI, (column / 16 - 0.5) * Math.PI];
    return [cx + radius * Math.cos(lat) * Math.sin(lng), cy + radius * Math.sin(lat)];
  };
  const facets = times(256, (index) => {
    const [row, column] = [Math.floor(index / 16), index % 16];
    const light = Math.max(0, 1 - Math.hypot(row - 6, column - 6) / 11) * random.between(0.3, 1.3);
    const tint = random.pick([palette.main, palette.accent]);
    const fill =
      light > 0.5 ? mix(tint, WHITE, Math.min(1, light)) : mix('#0b0714', tint, light * 1.5 + 0.1);
    const corners = [
      onSphere(row, column),
      onSphere(row, column + 0.9),
      onSphere(row + 0.9, column + 0.9),
      onSphere(row + 0.9, column),
    ];
    return polygon(corners, { fill });
  });
  return (
    line([cx, 0], centre, '#0b0714', 3) +
    oval(centre, radius, radius, { fill: '#0b0714' }) +
    facets +
    canvas.glow([cx - radius * 0.35, cy - radius * 0.3], radius * 1.3, radius * 0.08, WHITE, 1) +
    canvas.glow([cx - radius * 0.35, cy - radius * 0.3], radius * 0.08, radius * 1.1, WHITE, 1)
  );
}
