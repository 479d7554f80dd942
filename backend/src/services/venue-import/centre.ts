import type { Point } from '@nightlife/contract/rules/distance';

/** The middle of the points' bounding box, which is also what Overpass calls `center`. */
export function centreOf(points: Point[]): Point | undefined {
  const [first] = points;
  if (!first || points.length === 1) return first;
  // Measured from the first point, so that an outline across the 180th meridian stays in one piece.
  const eastward = points.map(({ lng }) => wrap(lng - first.lng));
  const lng = first.lng + middle(eastward);
  return {
    lat: middle(points.map(({ lat }) => lat)),
    lng: Math.abs(first.lng) <= 180 ? wrap(lng) : lng,
  };
}

function wrap(degrees: number): number {
  return degrees - 360 * Math.round(degrees / 360);
}

function middle(values: number[]): number {
  return (values.reduce((a, b) => Math.min(a, b)) + values.reduce((a, b) => Math.max(a, b))) / 2;
}
