import sharp from 'sharp';
import { seededRandom } from '../random';
import { drawCrowd } from './crowd';
import { unitToFit, word } from './lettering';
import { neon } from './lights';
import { drawPerson } from './person';
import { BLACK, PALETTES, type Stage } from './stage';
import {
  Canvas,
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

const CENTRE: Point = [WIDTH / 2, 380];

function stageFor(seed: string, palette: keyof typeof PALETTES): Stage {
  const random = seededRandom(seed);
  return {
    canvas: new Canvas(),
    random,
    palette: PALETTES[palette],
    occupancy: 'packed',
    vibe: 'wild',
  };
}

/** A poster: the title in neon over a bold motif, with a crowd along the foot. */
export function drawFlyer(title: string, palette: keyof typeof PALETTES): Promise<Buffer> {
  const stage = stageFor(title, palette);
  const { canvas, random } = stage;
  const { main, accent } = stage.palette;
  const words = title.split(' ');
  const unit = Math.min(21, ...words.map((each) => unitToFit(each, 600)));
  const lettering = words.map((each, index) => {
    const y = CENTRE[1] + (index - (words.length - 1) / 2) * unit * 8.6;
    const tubes = neon(
      (tube) => word(each, unit, { ...tube, 'stroke-width': Number(tube['stroke-width']) * 2.6 }),
      main,
    );
    return tag('g', { transform: `translate(${CENTRE[0]} ${y}) skewX(-8)` }, tubes);
  });
  const content = [
    rect(0, 0, WIDTH, HEIGHT, {
      fill: canvas.vertical([0, mix(BLACK, accent, 0.25)], [0.8, mix(BLACK, main, 0.7)]),
    }),
    random.pick([sunburst, tunnel, ripples])(stage),
    canvas.glow(CENTRE, 620, 460, BLACK, 1),
    ...lettering,
    tag('g', { transform: 'translate(0 220)' }, drawCrowd(stage).near),
  ];
  return sharp(canvas.toSvg(content.join('')))
    .jpeg({ quality: 92 })
    .toBuffer();
}

/** A head and shoulders against coloured light. */
export function drawAvatar(seed: string): Promise<Buffer> {
  const palettes = Object.keys(PALETTES) as (keyof typeof PALETTES)[];
  const { canvas, random, palette } = stageFor(seed, seededRandom(`${seed} colour`).pick(palettes));
  const content =
    rect(0, 0, WIDTH, HEIGHT, { fill: canvas.vertical([0, palette.accent], [0.8, palette.main]) }) +
    canvas.glow([400, 420], 460, 460, palette.hot, 0.9) +
    tag(
      'g',
      { fill: mix(BLACK, palette.main, 0.12), transform: 'translate(400 260) scale(370)' },
      drawPerson(random, 0).outline,
    );
  return sharp(canvas.toSvg(content, 0.4)).resize(320, 320).jpeg().toBuffer();
}

function sunburst({ palette }: Stage): string {
  return times(24, (index) =>
    polygon([CENTRE, towards(CENTRE, index * 15, 900), towards(CENTRE, index * 15 + 7.5, 900)], {
      fill: index % 2 ? palette.main : palette.accent,
      'fill-opacity': 0.75,
    }),
  );
}

function tunnel({ palette }: Stage): string {
  return times(16, (index) => {
    const corner = (turn: number): Point =>
      towards(CENTRE, index * 5 + turn * 90, 250 * 1.1 ** index);
    const color = mix(palette.main, palette.accent, index / 15);
    return times(4, (side) => line(corner(side), corner(side + 1), color, 5 + index));
  });
}

function ripples({ palette }: Stage): string {
  return times(12, (index) =>
    oval(CENTRE, 200 + index * 42, 200 + index * 42, {
      fill: 'none',
      stroke: mix(palette.accent, palette.main, index / 11),
      'stroke-width': 4 + index * 2.4,
    }),
  );
}
