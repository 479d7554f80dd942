import type { Random } from '../random';
import { oval, polygon, rect, tag, times, towards, type Point } from './svg';

// A person is drawn in head heights, with the top of the head at 0, 0. Shapes take the fill of
// their group, so that one outline can be painted twice: once as rim light and once as shadow.

type Pose = 'down' | 'drink' | 'texting' | 'fist' | 'open' | 'point' | 'filming';

export interface Person {
  outline: string;
  /** The centres of lit phone screens. */
  screens: Point[];
}

const path = (d: string): string => tag('path', { d });

const HEAD = path(
  'M0 0C.27 0 .39 .2 .38 .44C.44 .44 .42 .64 .35 .66C.32 .8 .25 .88 .21 .93L.23 1.3H-.23L-.21 .93C-.25 .88 -.32 .8 -.35 .66C-.42 .64 -.44 .44 -.38 .44C-.39 .2 -.27 0 0 0Z',
);
const TORSO = path(
  'M-.2 1.05C-.3 1.26 -.62 1.27 -.82 1.42C-.98 1.56 -.84 2.1 -.74 2.5L-.62 3.1L-.74 3.9H.74L.62 3.1L.74 2.5C.84 2.1 .98 1.56 .82 1.42C.62 1.27 .3 1.26 .2 1.05Z',
);
const LONG_HAIR = path(
  'M0 -.06C.4 -.06 .47 .3 .47 .6C.47 .9 .62 1.1 .55 1.5H-.55C-.62 1.1 -.47 .9 -.47 .6C-.47 .3 -.4 -.06 0 -.06Z',
);
const HAIR = [
  '',
  path('M-.4 .42C-.48 .05 -.25 -.1 .05 -.12C.3 -.16 .47 .05 .4 .42Z'),
  LONG_HAIR,
  LONG_HAIR,
  path(
    'M0 -.05C.42 -.05 .52 .4 .5 .8Q.42 .98 .2 .95H-.2Q-.42 .98 -.5 .8C-.52 .4 -.42 -.05 0 -.05Z',
  ),
  oval([0.04, -0.08], 0.19, 0.17),
  path('M.2 .08C.6 -.1 .7 .4 .62 .7C.58 .9 .62 1 .56 1.12C.42 .9 .5 .5 .34 .34Z'),
  times(12, (index) => oval(towards([0, 0.32], index * 22 - 121, 0.36), 0.19, 0.19)),
  path('M-.41 .36C-.42 -.16 .38 -.16 .41 .24L.78 .32L.76 .38Z'),
];

export function drawPerson(random: Random, energy: number): Person {
  const arms = [-1, 1].map((side) => drawArm(random, side, choosePose(random, energy)));
  const headTilt = random.between(-1, 1) * (8 + 10 * energy);
  const head = tag('g', { transform: `rotate(${headTilt} 0 1.1)` }, HEAD, random.pick(HAIR));
  const legs = [-1, 1].map((side) => {
    const knee: Point = [side * random.between(0.26, 0.52), 5.4];
    const ankle: Point = [side * random.between(0.2, 0.62), 7.15];
    const foot = oval([ankle[0] + side * 0.1, 7.25], 0.27, 0.12);
    return limb([side * 0.35, 3.8], knee, 0.4, 0.25) + limb(knee, ankle, 0.26, 0.14) + foot;
  });
  return {
    outline: [head, TORSO, ...legs, ...arms.map(({ outline }) => outline)].join(''),
    screens: arms.flatMap(({ screens }) => screens),
  };
}

function choosePose(random: Random, energy: number): Pose {
  if (energy === 0) return random.pick(['down', 'down', 'texting']);
  if (!random.chance(energy ** 1.5 * 0.52)) return random.pick(['down', 'down', 'drink']);
  return random.pick(['fist', 'open', 'open', 'open', 'point', 'point', 'filming']);
}

/** Bearings of the upper arm and the forearm, for the arm on the right of the picture. */
function armBearings(random: Random, pose: Pose): [number, number] {
  if (pose === 'down') return [random.between(166, 174), random.between(176, 192)];
  if (pose === 'drink') return [random.between(160, 170), random.between(20, 50)];
  if (pose === 'texting') return [170, -45];
  const upper = random.between(12, 52);
  return [upper, upper - random.between(14, 30) - upper * 0.45];
}

function drawArm(random: Random, side: number, pose: Pose): Person {
  const [upper, lower] = armBearings(random, pose);
  const shoulder: Point = [side * 0.68, 1.62];
  const elbow = towards(shoulder, side * upper, 1.3);
  const wrist = towards(elbow, side * lower, pose === 'drink' ? 0.75 : 1.12);
  const palm = towards(wrist, side * lower, 0.2);
  const hasPhone = pose === 'filming' || pose === 'texting';
  return {
    outline:
      limb(shoulder, elbow, 0.26, 0.17) +
      limb(elbow, wrist, 0.18, 0.1) +
      limb(wrist, palm, 0.1, 0.155) +
      drawGesture(pose, palm, side * lower, side),
    screens: hasPhone ? [[palm[0], palm[1] - 0.3]] : [],
  };
}

function drawGesture(pose: Pose, palm: Point, bearing: number, side: number): string {
  const finger = (spread: number, length: number): string =>
    limb(
      towards(palm, bearing + spread * 2.2, 0.11),
      towards(palm, bearing + spread, length),
      0.048,
      0.033,
    );
  const thumb = finger(-side * 58, 0.34);
  const [x, y] = palm;
  switch (pose) {
    case 'open':
      return finger(-21, 0.45) + finger(-7, 0.51) + finger(7, 0.51) + finger(22, 0.44) + thumb;
    case 'point':
      return finger(-side * 10, 0.52) + finger(side * 8, 0.2) + finger(side * 30, 0.19) + thumb;
    case 'fist':
      return times(4, (index) => finger(index * 20 - 30, 0.19));
    case 'drink':
      return polygon([
        [x - 0.17, y - 0.42],
        [x + 0.17, y - 0.42],
        [x + 0.12, y + 0.12],
        [x - 0.12, y + 0.12],
      ]);
    case 'filming':
      return rect(x - 0.18, y - 0.63, 0.36, 0.66, { rx: 0.05 });
    default:
      return '';
  }
}

/** A tapered stroke with round ends. */
function limb(from: Point, to: Point, fromRadius: number, toRadius: number): string {
  const across = (Math.atan2(to[1] - from[1], to[0] - from[0]) * 180) / Math.PI;
  const at = (point: Point, radius: number): string =>
    towards(point, across, radius)
      .map((value) => value.toFixed(2))
      .join(' ');
  const cap = (point: Point, radius: number): string =>
    `${at(point, radius)}A${Math.abs(radius)} ${Math.abs(radius)} 0 0 1 ${at(point, -radius)}`;
  return path(`M${cap(to, toRadius)}L${cap(from, -fromRadius)}Z`);
}
