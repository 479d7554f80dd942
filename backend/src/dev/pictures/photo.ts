import sharp from 'sharp';
import type { Occupancy, Vibe } from '@nightlife/contract/enums';
import { seededRandom } from '../random';
import { drawCrowd } from './crowd';
import { bokeh, confetti } from './lights';
import { drawBar } from './rooms/bar';
import { drawClub } from './rooms/club';
import { drawDisco } from './rooms/disco';
import { drawRooftop } from './rooms/rooftop';
import { BLACK, PALETTES, type Palette, type Stage } from './stage';
import { Canvas, HEIGHT, mix, rect, tag, WIDTH } from './svg';

const ROOMS = { club: drawClub, disco: drawDisco, bar: drawBar, rooftop: drawRooftop };

/** What stays the same in every picture of one venue. */
export interface Look {
  room: keyof typeof ROOMS;
  palette: keyof typeof PALETTES;
}

export interface PhotoOptions extends Look {
  seed: string;
  occupancy: Occupancy;
  vibe: Vibe;
}

/** The background is drawn small and enlarged, which is both quicker and a depth of field. */
const SOFT_SCALE = 0.6;

/** A JPEG of a room that is as full and as lively as the tags say. */
export async function drawPhoto({ seed, room, palette, ...tags }: PhotoOptions): Promise<Buffer> {
  const random = seededRandom(seed);
  const colors = tags.vibe === 'lame' ? washedOut(PALETTES[palette]) : PALETTES[palette];
  const stage: Stage = { canvas: new Canvas(), random, palette: colors, ...tags };
  const { canvas } = stage;

  const { soft, crisp } = ROOMS[room](stage);
  const crowd = drawCrowd(stage);
  const air =
    bokeh(stage, 12) + (tags.vibe === 'wild' && random.chance(0.6) ? confetti(stage) : '');
  const vignette = rect(-200, -260, WIDTH + 400, HEIGHT + 440, {
    fill: canvas.radial([0.5, BLACK, 0], [1, BLACK, 0.8]),
  });
  // Nobody holds a phone straight.
  const tilt = random.between(-3, 3);
  const transform = `translate(400 500) rotate(${tilt}) scale(1.08) translate(-400 -500)`;
  const handheld = (content: string): string => tag('g', { transform }, content);

  const { data, info } = await sharp(
    canvas.toSvg(handheld(soft + crowd.far) + vignette, SOFT_SCALE),
  )
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const bloom = await sharp(data, { raw: info }).resize(60).linear(1, -70).blur(3).png().toBuffer();
  return sharp(data, { raw: info })
    .resize(WIDTH, HEIGHT)
    .composite([
      {
        input: await sharp(bloom).resize(WIDTH, HEIGHT, { kernel: 'linear' }).raw().toBuffer(),
        raw: { width: WIDTH, height: HEIGHT, channels: 3 },
        blend: 'screen',
      },
      { input: canvas.toSvg(handheld(crisp + crowd.near + air)) },
    ])
    .jpeg({ quality: 92, chromaSubsampling: '4:4:4' })
    .toBuffer();
}

function washedOut({ main, accent, hot }: Palette): Palette {
  return { main: mix(main, '#4b5163', 0.65), accent: mix(accent, '#4b5163', 0.65), hot };
}
