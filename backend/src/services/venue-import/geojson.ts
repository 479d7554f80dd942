import { parseDegrees } from '@nightlife/contract/rules/degrees';
import { z } from 'zod';
import type { Point } from '@nightlife/contract/rules/distance';
import { centreOf } from './centre';
import { Fields, readOsmId } from './fields';
import { VenueFileError, type RawRecord } from './records';

const simpleGeometry = z.object({ coordinates: z.array(z.unknown()).optional() });
const feature = z.object({
  id: z.unknown().optional(),
  properties: z.record(z.string(), z.unknown()).nullish(),
  geometry: simpleGeometry.extend({ geometries: z.array(simpleGeometry).optional() }).nullish(),
});
const featureCollection = z.object({
  crs: z.object({ properties: z.object({ name: z.string() }) }).nullish(),
  features: z.array(feature),
});

/** A MultiPolygon nests deepest: polygons, rings, positions, numbers. */
const MAX_NESTING = 4;

export function readGeoJson(json: unknown): RawRecord[] {
  const { crs, features } = featureCollection.parse(json);
  if (crs && !/CRS:?84|4326|4258/.test(crs.properties.name)) {
    throw new VenueFileError(
      `The coordinates are in ${crs.properties.name}. Export the file in WGS 84 (EPSG:4326).`,
    );
  }
  return features.map(({ id, properties, geometry }, index) => {
    const entries = Object.entries(properties ?? {});
    // osmtogeojson can nest the tags, and then its own `type` is the kind of element.
    const tags = properties?.tags;
    const fields = new Fields([
      ...(tags && typeof tags === 'object' ? Object.entries(tags) : entries),
      ['id', id],
    ]);
    const parts = geometry?.geometries ?? [geometry];
    const osmId = readOsmId(fields);
    return {
      location: osmId ?? `feature ${index + 1}`,
      osmId,
      fields,
      position: centreOf(parts.flatMap((part) => pointsOf(part?.coordinates, MAX_NESTING))),
    };
  });
}

function pointsOf(coordinates: unknown, depth: number): Point[] {
  if (!Array.isArray(coordinates) || coordinates.length === 0 || depth === 0) return [];
  if (Array.isArray(coordinates[0]))
    return coordinates.flatMap((each) => pointsOf(each, depth - 1));
  return [{ lat: parseDegrees(coordinates[1], 'lat'), lng: parseDegrees(coordinates[0], 'lng') }];
}
