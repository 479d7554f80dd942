import { plainDigits } from './digits';
import type { Point } from './distance';

const DEGREES = /^'?([-+]?) ?(\d+(?:\.\d*)?(?:E[-+]?\d+)?|\.\d+) ?°? ?([NSEW]?)$/;

/** U+066B is the Arabic decimal mark, and U+060C the Arabic comma. */
function plainNumbers(text: string): string {
  return plainDigits(text).replaceAll('\u066b', '.').replaceAll('\u060c', ',');
}

/**
 * Reads decimal degrees as people and spreadsheets write them: `13,4`, `−13.4`, `(13.4)`,
 * `13.4° W`. No coordinate reaches a thousand, so a comma is always the decimal mark. Anything
 * else gives NaN.
 */
export function parseDegrees(value: unknown, axis: 'lat' | 'lng'): number {
  if (typeof value !== 'string') return typeof value === 'number' ? value : NaN;
  const text = plainNumbers(value)
    .normalize('NFKC')
    .trim()
    .toUpperCase()
    .replace(',', '.')
    .replace(/[−–]/, '-')
    .replace(/^\((.*)\)$|^(.*)-$/, '-$1$2');
  const [, sign, digits, side = ''] = DEGREES.exec(text) ?? [];
  if (!digits || (sign && side) || !(axis === 'lat' ? 'NS' : 'EW').includes(side)) return NaN;
  return Number(digits) * (sign === '-' || side === 'S' || side === 'W' ? -1 : 1);
}

/** With fewer than three decimals, a coordinate can be half a kilometre out. */
const EXACT = String.raw`[-+−–]?\d{1,3}[.,]\d{3,} ?°? ?[NSEW]?`;
const PAIR = new RegExp(String.raw`^\(?(${EXACT})[\s,;]+(${EXACT})\)?$`, 'i');

/** Reads a position as maps apps copy it: `52.5111, 13.4430` or `40.7223° N, 73.9874° W`. */
export function parseCoordinates(text: string): Point | null {
  const [, north, east] = PAIR.exec(plainNumbers(text).trim()) ?? [];
  const [lat, lng] = [parseDegrees(north, 'lat'), parseDegrees(east, 'lng')];
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
}
