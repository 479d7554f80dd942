import { LOCAL_RADIUS_M } from '@nightlife/contract/limits';
import type { Point } from '@nightlife/contract/rules/distance';
import { inArray, sql, type Column, type SQL } from 'drizzle-orm';
import { cellsWithin, distanceSql, type PointRef } from '../geo/grid';

type Located = Record<'lat' | 'lng' | 'cell', Column>;

/** CASE hides the test from the planner, whose guess at it would talk it out of the index. */
export function isLocalSql(centre: PointRef, place: Located): SQL {
  return sql`case when ${distanceSql(centre, place)} <= ${LOCAL_RADIUS_M} then true else false end`;
}

/** `isLocalSql`, narrowed first by the table's index on `cell`. */
export function withinLocalRadius(centre: Point, place: Located): SQL {
  const cells = inArray(place.cell, cellsWithin(centre, LOCAL_RADIUS_M));
  return sql`(${cells} and ${isLocalSql(centre, place)})`;
}
