export const WIDTH = 800;
export const HEIGHT = 1000;

export type Point = [x: number, y: number];
type Attributes = Record<string, string | number>;
type Stop = [offset: number, color: string, opacity?: number];

const short = (value: string | number): string | number =>
  typeof value === 'number' ? Number(value.toFixed(3)) : value;

export function tag(name: string, attributes: Attributes, ...children: string[]): string {
  const list = Object.entries(attributes).map(([key, value]) => `${key}="${short(value)}"`);
  return `<${name} ${list.join(' ')}>${children.join('')}</${name}>`;
}

export const rect = (
  x: number,
  y: number,
  width: number,
  height: number,
  rest: Attributes = {},
): string => tag('rect', { x, y, width, height, ...rest });

export const oval = ([cx, cy]: Point, rx: number, ry: number, rest: Attributes = {}): string =>
  tag('ellipse', { cx, cy, rx, ry, ...rest });

export const polygon = (points: Point[], rest: Attributes = {}): string =>
  tag('polygon', { points: points.flat().map(short).join(' '), ...rest });

export const line = (
  [x1, y1]: Point,
  [x2, y2]: Point,
  stroke: string,
  width: number,
  opacity = 1,
): string =>
  tag('line', { x1, y1, x2, y2, stroke, 'stroke-width': width, 'stroke-opacity': opacity });

export const times = (count: number, draw: (index: number) => string): string =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');

/** The point at a distance and bearing, in degrees clockwise from straight up. */
export function towards([x, y]: Point, degrees: number, distance: number): Point {
  const radians = (degrees * Math.PI) / 180;
  return [x + Math.sin(radians) * distance, y - Math.cos(radians) * distance];
}

export function mix(from: string, to: string, share: number): string {
  const channel = (at: number): string => {
    const read = (color: string): number => parseInt(color.slice(at, at + 2), 16);
    const value = Math.round(read(from) + (read(to) - read(from)) * share);
    return value.toString(16).padStart(2, '0');
  };
  return `#${[1, 3, 5].map(channel).join('')}`;
}

/** Collects the gradients of one drawing. Gradients stand in for blur filters, which are slow. */
export class Canvas {
  private readonly gradients = new Map<string, { id: string; markup: string }>();

  vertical(...stops: Stop[]): string {
    return this.gradient('linearGradient', { x2: 0, y2: 1 }, stops);
  }

  radial(...stops: Stop[]): string {
    return this.gradient('radialGradient', {}, stops);
  }

  /** A soft pool of light. */
  glow(centre: Point, rx: number, ry: number, color: string, strength: number): string {
    const fill = this.radial([0, color], [0.25, color, 0.58], [0.6, color, 0.16], [1, color, 0]);
    return oval(centre, rx, ry, { fill, 'fill-opacity': strength });
  }

  toSvg(content: string, scale = 1): Buffer {
    const defs = [...this.gradients.values()].map(({ markup }) => markup);
    const size = { width: WIDTH * scale, height: HEIGHT * scale };
    const root = { xmlns: 'http://www.w3.org/2000/svg', viewBox: `0 0 ${WIDTH} ${HEIGHT}` };
    return Buffer.from(tag('svg', { ...root, ...size }, tag('defs', {}, ...defs), content));
  }

  private gradient(kind: string, attributes: Attributes, stops: Stop[]): string {
    const key = kind + stops.join();
    const id = this.gradients.get(key)?.id ?? `g${this.gradients.size}`;
    const markup = stops.map(([offset, color, opacity = 1]) =>
      tag('stop', { offset, 'stop-color': color, 'stop-opacity': opacity }),
    );
    this.gradients.set(key, { id, markup: tag(kind, { id, ...attributes }, ...markup) });
    return `url(#${id})`;
  }
}
