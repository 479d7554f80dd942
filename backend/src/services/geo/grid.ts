import {
  distanceM,
  EARTH_RADIUS_M,
  toRadians,
  type Point,
} from '@nightlife/contract/rules/distance';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

const CELL_DEGREES = 0.25;
const ROWS = 180 / CELL_DEGREES;
const COLUMNS = 360 / CELL_DEGREES;

/** Keeps rounding from losing a place that lies exactly on a circle's rim. */
const MARGIN_M = 1;

function rowOf(lat: number): number {
  return Math.min(ROWS - 1, Math.max(0, Math.floor((lat + 90) / CELL_DEGREES)));
}

function columnOf(lng: number): number {
  return Math.floor((lng + 180) / CELL_DEGREES);
}

function cellAt(row: number, column: number): number {
  return row * COLUMNS + ((column + COLUMNS) % COLUMNS);
}

function toDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

/** The square of the world's 0.25° grid that holds a point. */
export function cellOf({ lat, lng }: Point): number {
  return cellAt(rowOf(lat), columnOf(lng));
}

/** How many degrees a circle reaches from its centre. */
function reachOf(centre: Point, radiusM: number): [latReach: number, lngReach: number] {
  const arc = (radiusM + MARGIN_M) / EARTH_RADIUS_M;
  const latReach = toDegrees(arc);
  const holdsPole = Math.abs(centre.lat) + latReach >= 90;
  const lngReach = holdsPole
    ? 180
    : toDegrees(Math.asin(Math.min(1, Math.sin(arc) / Math.cos(toRadians(centre.lat)))));
  return [latReach, lngReach];
}

export class Circle {
  private readonly latReach: number;
  private readonly lngReach: number;

  constructor(
    readonly centre: Point,
    readonly radiusM: number,
  ) {
    [this.latReach, this.lngReach] = reachOf(centre, radiusM);
  }

  /** Exact, but most points outside are turned away without trigonometry. */
  holds(lat: number, lng: number): boolean {
    if (Math.abs(lat - this.centre.lat) > this.latReach) return false;
    const lngGap = Math.abs(lng - this.centre.lng);
    if (lngGap > this.lngReach && 360 - lngGap > this.lngReach) return false;
    return distanceM(this.centre, { lat, lng }) <= this.radiusM;
  }
}

/** Every cell that a circle touches, across the 180th meridian and around the poles too. */
export function cellsWithin(centre: Point, radiusM: number): number[] {
  const [latReach, lngReach] = reachOf(centre, radiusM);
  const first = columnOf(centre.lng - lngReach);
  const last = Math.min(columnOf(centre.lng + lngReach), first + COLUMNS - 1);
  const cells: number[] = [];
  for (let row = rowOf(centre.lat - latReach); row <= rowOf(centre.lat + latReach); row++) {
    for (let column = first; column <= last; column++) cells.push(cellAt(row, column));
  }
  return cells;
}

/** A point, or the columns or placeholders that hold one. */
export type PointRef = Record<keyof Point, number | SQLWrapper>;

/** `distanceM` for the database: the great-circle distance from a point to a row's place. */
export function distanceSql(from: PointRef, to: PointRef): SQL<number> {
  const haversine = sql`sin(radians(${to.lat} - ${from.lat}) / 2) ^ 2
    + cos(radians(${from.lat})) * cos(radians(${to.lat}))
    * sin(radians(${to.lng} - ${from.lng}) / 2) ^ 2`;
  return sql<number>`(${2 * EARTH_RADIUS_M} * asin(least(1, sqrt(${haversine}))))`;
}
