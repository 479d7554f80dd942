import { parseDegrees } from '@nightlife/contract/rules/degrees';
import { z } from 'zod';
import type { Point } from '@nightlife/contract/rules/distance';
import { centreOf } from './centre';
import { Fields } from './fields';
import { VenueFileError, type RawRecord } from './records';

const degrees = (axis: 'lat' | 'lng'): z.ZodType<number> =>
  z.unknown().transform((value) => parseDegrees(value, axis));
const corner = z.object({ lat: degrees('lat'), lon: degrees('lng') });
// Overpass writes null for the corners that fall outside the query's box.
const outline = z.array(corner.nullable());
const member = corner.partial().extend({
  type: z.string(),
  ref: z.number(),
  geometry: outline.optional(),
});
const element = corner.partial().extend({
  type: z.string(),
  id: z.number(),
  tags: z.record(z.string(), z.unknown()).optional(),
  center: corner.optional(),
  bounds: z
    .object({ minlat: z.number(), minlon: z.number(), maxlat: z.number(), maxlon: z.number() })
    .optional(),
  geometry: outline.optional(),
  nodes: z.array(z.number()).optional(),
  members: z.array(member).optional(),
});
const overpassFile = z.object({ remark: z.string().optional(), elements: z.array(element) });

type Shape = Omit<z.infer<typeof element>, 'id'>;
type ShapesById = Map<string, Shape>;

export function readOverpass(json: unknown): RawRecord[] {
  const { remark, elements } = overpassFile.parse(json);
  if (remark?.includes('error')) {
    throw new VenueFileError(`Overpass did not finish the query (${remark}). Run it again.`);
  }
  const shapes: ShapesById = new Map(elements.map((each) => [`${each.type}/${each.id}`, each]));

  // Elements without tags are only the corners and edges of others.
  return elements
    .filter(({ type, tags = {} }) => type !== 'count' && Object.keys(tags).length > 0)
    .map((each) => {
      const osmId = `${each.type}/${each.id}`;
      return {
        location: osmId,
        osmId,
        fields: new Fields(Object.entries(each.tags ?? {})),
        position: centreOf(pointsOf(each, shapes)),
      };
    });
}

function pointsOf(shape: Shape | null | undefined, shapes: ShapesById): Point[] {
  if (!shape) return [];
  const { lat, lon } = shape.center ?? shape;
  if (lat !== undefined && lon !== undefined) return [{ lat, lng: lon }];
  if (shape.bounds) {
    const { minlat, minlon, maxlat, maxlon } = shape.bounds;
    return [
      { lat: minlat, lng: minlon },
      { lat: maxlat, lng: maxlon },
    ];
  }
  if (shape.geometry) {
    return shape.geometry.flatMap((each) => (each ? [{ lat: each.lat, lng: each.lon }] : []));
  }
  if (shape.nodes) {
    return shape.nodes.flatMap((id) => ownPoint(shapes.get(`node/${id}`)));
  }
  return (shape.members ?? []).flatMap((each) => {
    const listed = shapes.get(`${each.type}/${each.ref}`);
    // Members of members are left out, since relations can contain each other.
    return pointsOf({ ...listed, ...each, members: undefined }, shapes);
  });
}

function ownPoint({ lat, lon }: Partial<Shape> = {}): Point[] {
  return lat !== undefined && lon !== undefined ? [{ lat, lng: lon }] : [];
}
