const DEGREES = /^'?([-+]?) ?(\d+(?:\.\d*)?(?:E[-+]?\d+)?|\.\d+) ?°? ?([NSEW]?)$/;

/**
 * Reads decimal degrees as people and spreadsheets write them: `13,4`, `−13.4`, `(13.4)`,
 * `13.4° W`. No coordinate reaches a thousand, so a comma is always the decimal mark. Anything
 * else gives NaN.
 */
export function parseDegrees(value: unknown, axis: 'lat' | 'lng'): number {
  if (typeof value !== 'string') return typeof value === 'number' ? value : NaN;
  const text = value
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
