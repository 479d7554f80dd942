import { drawFigure } from '../crowd';
import { lamp, neon } from '../lights';
import { BLACK, FLOOR_Y, type Stage } from '../stage';
import { line, mix, oval, rect, tag, times, WIDTH } from '../svg';
import { backWall, floor, type Room } from './room';

const GLASS = ['#6b2a05', '#a8560c', '#0d3b22', '#2a0d08', '#d9a45a', '#5c0b1c', '#10304a'];
const COUNTER_Y = 610;
const SHELF_GAP = 92;

export function drawBar(stage: Stage): Room {
  const { canvas, random, palette } = stage;
  const left = random.between(-130, -10);
  const dark = mix(BLACK, palette.main, 0.07);
  const counter = canvas.vertical(
    [0, mix(BLACK, palette.accent, 0.75)],
    [0.5, mix(BLACK, palette.accent, 0.18)],
    [1, BLACK],
  );
  const pendantGap = random.between(190, 270);

  return {
    soft: [
      backWall(stage),
      canvas.glow([WIDTH / 2, 400], 640, 420, palette.main, 0.5),
      times(4, (index) => alcove(stage, left + index * 250, index === 2 && random.chance(0.7))),
      floor(stage),
      drawFigure({ ...stage, vibe: 'chill' }, [random.between(180, 620), 505], 30, dark),
      rect(0, COUNTER_Y, WIDTH, FLOOR_Y + 50 - COUNTER_Y, { fill: counter }),
      times(40, (index) =>
        line([index * 20, COUNTER_Y], [index * 20, FLOOR_Y + 50], BLACK, 4, 0.45),
      ),
      rect(0, COUNTER_Y - 10, WIDTH, 14, { fill: dark }),
      line([0, COUNTER_Y - 10], [WIDTH, COUNTER_Y - 10], palette.hot, 2, 0.8),
      times(7, (index) => stool(left + 130 + index * 135)),
    ].join(''),
    crisp: times(4, (index) =>
      pendant(stage, left + 190 + index * pendantGap, random.between(70, 150)),
    ),
  };
}

function alcove(stage: Stage, x: number, hasSign: boolean): string {
  const { canvas, palette } = stage;
  const arch = `M${x} 570V270a110 110 0 0 1 220 0V570Z`;
  if (hasSign) {
    const glass = `M${x + 50} 300h120l-60 78zm60 78v78m-38 0h76M${x + 112} 336l42 -72`;
    return (
      tag('path', { d: arch, fill: BLACK, 'fill-opacity': 0.75 }) +
      canvas.glow([x + 110, 360], 190, 220, palette.accent, 0.6) +
      neon((tube) => tag('path', { d: glass, ...tube }), palette.accent)
    );
  }
  const backlight = canvas.vertical(
    [0, palette.main, 0],
    [0.7, palette.main, 0.85],
    [1, palette.hot],
  );
  const shelves = times(4, (index) => {
    const y = 290 + index * SHELF_GAP;
    const bottles = times(8, (slot) => bottle(stage, x + 19 + slot * 26, y));
    return (
      rect(x, y - SHELF_GAP, 220, SHELF_GAP, { fill: backlight }) +
      bottles +
      rect(x, y, 220, 7, { fill: BLACK })
    );
  });
  return (
    shelves +
    tag('path', {
      d: arch,
      fill: 'none',
      stroke: mix(palette.main, palette.hot, 0.4),
      'stroke-width': 3,
    })
  );
}

function bottle({ random, palette }: Stage, x: number, y: number): string {
  if (random.chance(0.08)) return '';
  const [half, body, neck] = [
    random.between(7, 11),
    random.between(30, 46),
    random.between(12, 22),
  ];
  const d = `M${x - half} ${y}v${-body}q0 -7 ${half - 3} -11v${-neck}h6v${neck}q${half - 3} 4 ${half - 3} 11v${body}z`;
  return (
    tag('path', { d, fill: random.pick(GLASS), 'fill-opacity': 0.92 }) +
    rect(x - half + 1, y - body * 0.7, half * 2 - 2, body * 0.4, {
      fill: palette.hot,
      'fill-opacity': random.between(0, 0.55),
    })
  );
}

function stool(x: number): string {
  return (
    oval([x, 668], 30, 9, { fill: BLACK }) +
    line([x - 16, 670], [x - 26, 775], BLACK, 5) +
    line([x + 16, 670], [x + 26, 775], BLACK, 5) +
    line([x - 22, 738], [x + 22, 738], BLACK, 4)
  );
}

function pendant(stage: Stage, x: number, y: number): string {
  return (
    lamp(stage, [x, y + 6], 13, '#ff9d3c') +
    line([x, 0], [x, y - 30], BLACK, 3) +
    tag('path', { d: `M${x - 44} ${y}a44 38 0 0 1 88 0z`, fill: BLACK }) +
    line([x - 44, y], [x + 44, y], '#ffd79a', 2)
  );
}
